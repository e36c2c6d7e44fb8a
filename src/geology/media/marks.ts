// Drawing on a sketch or photo. Distances are in the picture's pixels.
import type { Mark, Spot } from '@/records/kinds/media';
import { clamp, distanceToSegment } from '@/util/arithmetic';

/** The height of lettering, in hundredths of the picture's width. */
export const TEXT_EM = 4.5;

/** A letter is about 0.6 of its height wide. */
const halfLength = (words: string, width: number): number => (words.length * 0.3 * TEXT_EM * width) / 100;

/** Where to centre words that were put at `x`, so that the picture's edge does not cut them. */
export function wordsMiddle(words: string, x: number, width: number): number {
  const half = Math.min(halfLength(words, width), width / 2);
  return clamp(x, half, width - half);
}

/** The line that a mark covers. */
function traceOf({ tool, text, spots }: Mark, width: number): Spot[] {
  if (tool !== 'text') return spots;
  return spots.flatMap(([x, y]) =>
    [-1, 1].map((side): Spot => [wordsMiddle(text, x, width) + side * halfLength(text, width), y]),
  );
}

/** How near a finger has to come, as a share of the picture's width. */
const REACH = 0.04;

/** The eraser takes whole marks: any that it touches. */
export function erasedAt(marks: readonly Mark[], spot: Spot, width: number): Mark[] {
  return marks.filter((mark) =>
    traceOf(mark, width).every(
      (start, place, trace) => distanceToSegment(spot, start, trace[place + 1] ?? start) > REACH * width,
    ),
  );
}

/** The mark once the finger has moved on to `spot`. */
export function drawnTo(mark: Mark, spot: Spot): Mark {
  if (mark.tool === 'text') return { ...mark, spots: [spot] };
  return { ...mark, spots: mark.tool === 'pen' ? [...mark.spots, spot] : [mark.spots[0], spot] };
}

/** A tap makes a dot or places a text, but no arrow or scale bar. */
export function isDrawn({ tool, spots }: Mark, width: number): boolean {
  if (tool === 'pen' || tool === 'text') return true;
  return spots.length > 1 && distanceToSegment(spots[1], spots[0], spots[0]) >= REACH * width;
}

/** A mark's lines as an SVG path. `tip` is the length of an arrow's barbs and of a scale bar's ends. */
export function markPath({ tool, spots }: Mark, tip: number): string {
  if (tool === 'text' || spots.length === 0) return '';
  const line = `M${spots[0]}L${spots.join(' ')}`;
  if (tool === 'pen' || spots.length < 2) return line;
  const [start, end] = spots;
  const heading = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const off = ([x, y]: Spot, turn: number, length: number): Spot => [
    x + length * Math.cos(heading + turn),
    y + length * Math.sin(heading + turn),
  ];
  if (tool === 'arrow') return `${line}M${off(end, 2.65, tip)}L${end} ${off(end, -2.65, tip)}`;
  const cap = (spot: Spot): string =>
    `M${off(spot, Math.PI / 2, tip / 2)}L${off(spot, -Math.PI / 2, tip / 2)}`;
  return line + cap(start) + cap(end);
}
