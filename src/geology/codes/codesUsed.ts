import type { CodeField } from '@/records/kinds/code';
import { type Coded, codesOf } from '@/records/kinds/rockCodes';
import { groupBy } from '@/util/groupBy';
import { nameKey } from '@/util/names';

/** Each code of a field once, whatever its case, in the order of first use. */
export function codesUsed(field: CodeField, records: readonly Coded[]): string[] {
  const codes = records.flatMap((record) => codesOf(record, field));
  return Array.from(groupBy(codes, nameKey).values(), ([code]) => code);
}
