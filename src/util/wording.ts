import { format } from 'date-fns/format';

/** "10,000" */
export function countText(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 point", "10,000 points" */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${countText(count)} ${count === 1 ? noun : plural}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "6 Jan 2027, 14:05", in the phone's time zone. */
export function momentLabel(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm');
}
