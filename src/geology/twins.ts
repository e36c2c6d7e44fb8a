// Twins are different points, holes or samples with one name, as a merge or a restore can leave.
// What tells them apart comes from the records alone, so it is the same on every device.
import { UNIQUELY_NAMED_KINDS } from '@/records/definitions';
import type { AnyRecord, Hole, Point, RecordSource, Sample } from '@/records/register';
import { namesakes, sameName } from '@/util/names';

type Named = Point | Hole | Sample;
type Source = Pick<RecordSource, 'get' | 'all'>;

/** Whose a twin is: "tablet-2", with the start of its id where that is not enough. Null if it has no twin. */
function originOf(record: Named, source: Source): string | null {
  const all: readonly Named[] = source.all(record.kind);
  const twins = namesakes(all, record.name).filter(({ id }) => id !== record.id);
  if (twins.length === 0) return null;
  const loggerOf = ({ createdBy }: Named): string =>
    source.get('device', createdBy)?.name ?? 'another device';
  const logger = loggerOf(record);
  const ambiguous =
    twins.some((twin) => sameName(loggerOf(twin), logger)) ||
    namesakes(all, `${record.name} (${logger})`).length > 0;
  return ambiguous ? `${logger} ${record.id.slice(0, 6)}` : logger;
}

/** A name that no other record of its kind has: its own, or for a twin "P-001 (tablet-2)". */
export function distinctName(record: Named, source: Source): string {
  const origin = originOf(record, source);
  return origin ? `${record.name} (${origin})` : record.name;
}

/** The flag of a twin, for lists and tables. Null for any other record. */
export function twinFlag(record: AnyRecord, source: Source): string | null {
  const origin =
    UNIQUELY_NAMED_KINDS.includes(record.kind) && !record.deleted && originOf(record as Named, source);
  return origin ? `Another ${record.kind} has this name. This one is from ${origin}` : null;
}
