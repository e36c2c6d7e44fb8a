import { randomUUID } from 'node:crypto';

import { BLANK_PROJECT, type ProjectFields } from '@/geology/project';
import { ProjectShelf } from '@/storage/projectShelf';

import { MemoryFiles } from './memoryFiles';

export function memoryShelf({ files = new MemoryFiles(), device = 'phone-1', now = () => new Date() } = {}) {
  return new ProjectShelf(files, {
    deviceId: `id-${device}`,
    deviceName: () => device,
    now,
    newId: randomUUID,
  });
}

export function memoryProject(fields: Partial<ProjectFields> = {}, shelf = memoryShelf()) {
  return shelf.create({ ...BLANK_PROJECT, name: 'Test', ...fields });
}

/** The project as it opens from what is on its disk now. */
export function reopened(project) {
  return new ProjectShelf(project.files.copy(), project.author).open(project.id);
}
