import type { Hole, Point } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';
import { counted } from '@/util/wording';

import { disputesOf } from '../archive/review';
import { exportTable } from '../tables/exportTable';
import { EXPORT_TABLES } from '../tables/register';
import { writableText } from '../writableText';
import { zipBytes, type ZipItem } from '../zip/writeZip';
import { CONVENTIONS, convergenceNote, gridNote } from './conventions';

export type Includes = (site: Point | Hole) => boolean;

function note(project: OpenProject, includes: Includes, contents: readonly string[]): string {
  const { settings } = project;
  const leftOut = [...project.all('point'), ...project.all('hole')].filter((site) => !includes(site)).length;
  const conflicts = disputesOf(project).length;
  return [
    `\ufeff${writableText(settings.name)}`,
    `Exported ${project.author.now().toISOString()} from ${project.author.deviceName()}.`,
    ...(settings.synthetic ? ['This is a sample project. Its records are synthetic.'] : []),
    ...(leftOut > 0 ? [`Hidden points and drillholes left out, with their records: ${leftOut}.`] : []),
    ...(conflicts > 0
      ? [
          `${counted(conflicts, 'record has', 'records have')} an unresolved merge conflict: see the flags columns. This device’s version is given.`,
        ]
      : []),
    '',
    ...contents,
    '',
    'lat, lon: WGS 84 (EPSG:4326), in decimal degrees.',
    `easting, northing: ${gridNote(settings)}`,
    ...convergenceNote(project.all('hole').filter(includes), settings),
    'elev_m: as typed, or as the GPS gave it. accuracy_m: the horizontal accuracy of the GPS fix.',
    '',
    ...CONVENTIONS,
    'The files are UTF-8, with commas, decimal points and ISO dates.',
    'Text that starts with = + - or @ has an apostrophe before it, so that a spreadsheet does not run it.',
    '',
  ].join('\r\n');
}

export async function tablesZip(
  project: OpenProject,
  includes: Includes,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const items: ZipItem[] = [];
  const contents: string[] = [];
  const sizes = EXPORT_TABLES.map(({ kind }) => project.all(kind).length + 1);
  const perRow = 0.6 / sizes.reduce((sum, size) => sum + size);
  let done = 0;
  for (const [index, table] of EXPORT_TABLES.entries()) {
    const share = stage(onProgress, done, (done += sizes[index] * perRow));
    const { text, rowCount } = await exportTable(table, project, { includes, onProgress: share });
    items.push({ name: `${table.name}.csv`, content: text, deflate: true });
    contents.push(`${table.name}.csv: ${counted(rowCount, 'row')}`);
  }
  items.push({ name: 'README.txt', content: note(project, includes, contents) });
  return zipBytes(items, stage(onProgress, 0.6, 1));
}
