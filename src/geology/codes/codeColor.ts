import { nameKey } from '@/util/names';

/** Okabe and Ito's colours, which colour-blind eyes can tell apart. */
const COLORS = ['#E69F00', '#56B4E9', '#009E73', '#F0E442', '#0072B2', '#D55E00', '#CC79A7'];

/** From the code alone, so that it is the same in every view, on every device and in the strip log. */
export function codeColor(code: string): string {
  let hash = 0;
  for (const letter of nameKey(code)) hash = (hash * 31 + letter.codePointAt(0)!) >>> 0;
  return COLORS[hash % COLORS.length];
}
