import { randomUUID } from 'node:crypto';

import { BLANK_PROJECT, type ProjectFields } from '@/records/kinds/project';
import { ProjectLibrary } from '@/storage/project/projectLibrary';

import { MemoryFiles } from './memoryFiles';

export function memoryLibrary({
  files = new MemoryFiles(),
  device = 'phone-1',
  now = () => new Date(),
} = {}) {
  return new ProjectLibrary(files, {
    deviceId: `id-${device}`,
    deviceName: () => device,
    now,
    newId: randomUUID,
  });
}

export function memoryProject(fields: Partial<ProjectFields> = {}, library = memoryLibrary()) {
  return library.create({ ...BLANK_PROJECT, name: 'Test', ...fields });
}

/** The project as it opens from what is on its disk now. */
export function reopened(project) {
  return new ProjectLibrary(project.files.copy(), project.author).open(project.id);
}
