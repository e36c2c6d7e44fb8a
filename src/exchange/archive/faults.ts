// What is wrong with a record or a file, in a line for the user. Export and import check alike.
import { recordTitle } from '@/geology/recordTitle';
import { filesOf, parentIdOf } from '@/records/definitions';
import { envelopeSchema } from '@/records/envelope';
import { PROJECT_FILE } from '@/records/kinds/media';
import { type AnyRecord, RECORD_SCHEMAS } from '@/records/register';
import type { RecordIndex } from '@/storage/project/recordIndex';
import { capitalised, countText } from '@/util/wording';

const MOST_LINES_SHOWN = 20;

/** The first field that a version cannot be used with, or null. */
export function badFieldOf(version: AnyRecord): string | null {
  const envelope = envelopeSchema.safeParse(version);
  if (!envelope.success) return String(envelope.error.issues[0].path[0]);
  if (version.purged) {
    if ('name' in version && typeof version.name !== 'string') return 'name';
    return version.deleted ? null : 'deleted';
  }
  const fields = RECORD_SCHEMAS[version.kind].safeParse(version);
  if (!fields.success) return String(fields.error.issues[0].path[0]);
  return filesOf(version).every((file) => PROJECT_FILE.test(file)) ? null : 'file';
}

function withParent(title: string, record: AnyRecord, index: RecordIndex): string {
  const parent = index.find(parentIdOf(record));
  return capitalised(parent && !parent.purged ? `${title} of ${recordTitle(parent, 'm')}` : title);
}

/** "Run of hole DH-001: bad fromM". It relies on none of the version's fields. */
export function versionFault(version: AnyRecord, fault: string, index: RecordIndex): string {
  const name = 'name' in version && typeof version.name === 'string' ? ` ${version.name.slice(0, 60)}` : '';
  return `${withParent(version.kind + name, version, index)}: ${fault}`;
}

/** "Video of point P-001: damaged", for each version that lists a file with a fault. */
export function fileFaults(
  versions: readonly AnyRecord[],
  faults: ReadonlyMap<string, string>,
  index: RecordIndex,
): string[] {
  if (faults.size === 0) return [];
  return versions.flatMap((version) => {
    const fault = faults.get(filesOf(version).find((file) => faults.has(file)) ?? '');
    return fault ? `${withParent(recordTitle(version, 'm'), version, index)}: ${fault}` : [];
  });
}

/** The lines, as many as a dialog can show. */
export function faultList(lines: readonly string[]): string {
  const more = lines.length - MOST_LINES_SHOWN;
  return [...lines.slice(0, MOST_LINES_SHOWN), ...(more > 0 ? [`and ${countText(more)} more`] : [])].join(
    '\n',
  );
}
