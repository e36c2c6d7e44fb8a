import type { Hole, Point } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';

import { cellText } from '../tables/columns';
import type { ExportSource, ExportTable } from '../tables/table';

/** One point's or hole's rows of a table, so that a KMZ or a PDF gives the same figures as the CSV. */
export function siteRows(
  table: ExportTable,
  project: OpenProject,
  site: Point | Hole,
): Record<string, string>[] {
  const sites = (kind: string): (Point | Hole)[] => (kind === site.kind ? [site] : []);
  return table
    .batches({ records: project, system: project.settings, sites } as ExportSource)
    .flatMap((batch) => batch())
    .map((cells) =>
      Object.fromEntries(table.columns.map(({ name, type }) => [name, cellText(cells[name], type)])),
    );
}
