import { z } from 'zod';

import { projectSchema } from '@/records/kinds/project';
import { fieldsOf, KINDS } from '@/records/register';

import { exportStateOf } from './exportLog';
import type { OpenProject } from './openProject';

/** What the projects list shows, kept beside the records so that listing opens no project. */
export const projectSummarySchema = z.object({
  settings: projectSchema,
  pointCount: z.number(),
  holeCount: z.number(),
  lastEditAt: z.string(),
  unexportedCount: z.number(),
  backedUp: z.boolean(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export async function summariseProject(project: OpenProject): Promise<ProjectSummary> {
  let lastEditAt = '';
  for (const kind of KINDS) {
    for (const { updatedAt } of project.everLogged(kind)) if (updatedAt > lastEditAt) lastEditAt = updatedAt;
  }
  return {
    settings: fieldsOf(project.settings),
    pointCount: project.all('point').length,
    holeCount: project.all('hole').length,
    lastEditAt,
    ...(await exportStateOf(project)),
  };
}
