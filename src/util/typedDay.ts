import { isMatch } from 'date-fns/isMatch';

export const DAY_MASK = '9999-99-99';

/** What is wrong with a day typed as YYYY-MM-DD, if anything. */
export function dayError(text: string): string | undefined {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return 'Type year, month, day: 2026-03-09';
  return isMatch(text, 'yyyy-MM-dd') ? undefined : 'No such day. Type year, month, day';
}
