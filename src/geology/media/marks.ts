// Drawing on a sketch or photo. Distances are in the picture's pixels.
import type { Mark, PictureSize, Spot } from '@/records/kinds/media';
import { distanceToSegment } from '@/util/arithmetic';

import { layOutWords } from './markWords';

/** The line that a mark covers. */
function traceOf(mark: Mark, picture: PictureSize): Spot[] {
  if (mark.tool !== 'text') return mark.spots;
  return layOutWords(mark.text, mark, picture).lines.flatMap(({ x, y, width }): Spot[] => [
    [x - width / 2, y],
    [x + width / 2, y],
  ]);
}

/** How near a finger has to come, as a share of the picture's width. */
const REACH = 0.04;

/** The eraser takes whole marks: any that it touches. */
export function erasedAt(marks: readonly Mark[], spot: Spot, picture: PictureSize): Mark[] {
  return marks.filter((mark) =>
    traceOf(mark, picture).every(
      (start, place, trace) =>
        distanceToSegment(spot, start, trace[place + 1] ?? start) > REACH * picture.width,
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
