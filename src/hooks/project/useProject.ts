// Screens read records through these hooks, and redraw when a save changes what they read.
import { createContext, useContext } from 'react';

import type { Kind, Project, Stored } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';

import { useWhileInFront } from '../useWhileInFront';

export const ProjectContext = createContext<OpenProject | null>(null);

/** The open project, for saving and for one-off reads. It causes no redraws. */
export function useProject(): OpenProject {
  const project = useContext(ProjectContext);
  if (!project) throw new Error('useProject needs an open project');
  return project;
}

/** `select` must return the same value for the same records. */
export function useFromProject<T>(select: (project: OpenProject) => T): T {
  const project = useProject();
  return useWhileInFront(project.subscribe, () => select(project));
}

export function useProjectSettings(): Project {
  return useFromProject((project) => project.settings);
}

/** Changes with every save, for results that draw on several kinds. */
export function useProjectRevision(): number {
  return useFromProject((project) => project.revision);
}

/** Changes when a merge brings or mends media files. */
export function useFilesRevision(): number {
  return useFromProject((project) => project.filesRevision);
}

export function useRecords<K extends Kind>(kind: K): readonly Stored<K>[] {
  return useFromProject((project) => project.all(kind));
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): Stored<K> | undefined {
  return useFromProject((project) => project.get(kind, id));
}

export function useChildren<K extends Kind>(kind: K, parentId: string): readonly Stored<K>[] {
  return useFromProject((project) => project.childrenOf(kind, parentId));
}
