// A day is YYYY-MM-DD in the phone's time zone.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** By hand, as date-fns is too slow for 10,000 records without a JIT. */
export function localDay(time: string | number): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

let last = { day: '', from: '', until: '' };

/** Records come in order of time, so most share the day of the one before, and need no date parsed. */
export function dayOfRecord({ createdAt }: { createdAt: string }): string {
  if (createdAt < last.from || createdAt >= last.until) {
    const midnight = (hours: number): string =>
      new Date(new Date(createdAt).setHours(hours, 0, 0, 0)).toISOString();
    last = { day: localDay(createdAt), from: midnight(0), until: midnight(24) };
  }
  return last.day;
}

export function dayLabel(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}
