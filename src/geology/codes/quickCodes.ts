// The few codes of a field that are offered as chips.
import type { Envelope } from '@/records/envelope';
import type { CodeField, CodeFields } from '@/records/kinds/code';
import { type Coded, codesOf } from '@/records/kinds/rockCodes';
import { nameKey } from '@/util/names';

const MOST_CHIPS = 4;
/** Only the end of the log is read, so that a season's records cost no more than a day's. */
const RECENT_RECORDS = 300;

/** These stand in for recent codes, so that the first joint is as quick as the hundredth. */
const COMMONEST: Partial<Record<CodeField, string[]>> = {
  roughness: ['PR', 'PS', 'UR', 'US'],
  infill: ['CLN', 'CLY', 'CAL', 'FEO'],
};

/**
 * The listed codes that were saved last, given records in the order of logging. They come in the list's
 * order, so that a chip does not move each time that another is used.
 */
export function quickCodes(
  field: CodeField,
  records: readonly (Coded & Pick<Envelope, 'updatedAt'>)[],
  listed: readonly CodeFields[],
): string[] {
  const used = records
    .slice(-RECENT_RECORDS)
    .reverse()
    .sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt))
    .flatMap((record) => codesOf(record, field));
  const keys = new Set(listed.map(({ code }) => nameKey(code)));
  const wanted = new Set([...used, ...(COMMONEST[field] ?? [])].map(nameKey));
  const chosen = [...wanted].filter((key) => keys.has(key)).slice(0, MOST_CHIPS);
  return listed.map(({ code }) => code).filter((code) => chosen.includes(nameKey(code)));
}
