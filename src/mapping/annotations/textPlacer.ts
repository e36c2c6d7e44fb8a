// Where each text goes. Lengths are screen points, y down, and directions are degrees clockwise from the top
// of the screen. A label lies clearly nearer to its own marker than to any other, and the screen's edge does
// not cut it ("P-128" to "28"), or it is left out.
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { addTo } from '@/util/groupBy';

import type { MapSize, XY } from '../viewport';

export const LABEL_SIZE_PX = 13;
export const FIGURE_SIZE_PX = 12;
/** Of the text's size. */
const LETTER_WIDTH = 0.66;
const LINE_HEIGHT = 1.2;
const LABEL_GAP_PX = 2;
/** The empty part of a line, above and below its letters. */
const LINE_SLACK_PX = 3;
/** From a label to the edge of any marker but its own. */
const CLEARANCE_PX = 9;
const STEP_PX = 5;
const FIGURE_STEPS = 16;
const MOST_COUNTED_STEPS = 24;
const CELL_PX = 48;
/** A cell with this many markers has room for no text, so the rest need not be remembered. */
const FULL_CELL = 12;
/** In eighths of a turn from the top, the best first: a label reads best in line with its marker. */
const SIDES = [2, 6, 0, 4, 1, 3, 7, 5];
/** By side, the style's anchor that sets a text off to it. */
const ANCHORS = ['bottom', 'bottom-left', 'left', 'top-left', 'top', 'top-right', 'right', 'bottom-right'];

export interface Disc extends XY {
  radiusPx: number;
}

interface Box extends XY {
  halfWidth: number;
  halfHeight: number;
}

/** In the style's terms. The offset is from the marker, in ems. */
export interface Placing {
  anchor: string;
  offset: [number, number];
}

function heading(directionDeg: number): XY {
  return { x: Math.sin(directionDeg * RADIANS_PER_DEGREE), y: -Math.cos(directionDeg * RADIANS_PER_DEGREE) };
}

function halvesOf(text: string, sizePx: number): Omit<Box, keyof XY> {
  return { halfWidth: (text.length * LETTER_WIDTH * sizePx) / 2, halfHeight: (LINE_HEIGHT * sizePx) / 2 };
}

function gapPx(box: Box, { x, y, radiusPx }: Disc): number {
  const across = Math.max(0, Math.abs(x - box.x) - box.halfWidth);
  return Math.hypot(across, Math.max(0, Math.abs(y - box.y) - box.halfHeight)) - radiusPx;
}

function overlap(a: Box, b: Box): boolean {
  return Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight && Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth;
}

/** Markers at one place look like one, and share their label. */
function isApart(a: XY, b: XY): boolean {
  return Math.hypot(a.x - b.x, a.y - b.y) > LABEL_GAP_PX;
}

const cellOf = (px: number): number => Math.floor(px / CELL_PX);
const keyOf = (column: number, row: number): number => column * 4096 + row;

/** Things by the cell of their centre. */
class Grid<T extends XY> {
  private readonly cells = new Map<number, T[]>();

  add(item: T): void {
    addTo(this.cells, keyOf(cellOf(item.x), cellOf(item.y)), item);
  }

  countAt({ x, y }: XY): number {
    return this.cells.get(keyOf(cellOf(x), cellOf(y)))?.length ?? 0;
  }

  /** Tests at least those whose centres are within `marginPx` of the box. */
  some({ x, y, halfWidth, halfHeight }: Box, marginPx: number, test: (item: T) => boolean): boolean {
    for (
      let column = cellOf(x - halfWidth - marginPx);
      column <= cellOf(x + halfWidth + marginPx);
      column++
    ) {
      for (let row = cellOf(y - halfHeight - marginPx); row <= cellOf(y + halfHeight + marginPx); row++)
        if (this.cells.get(keyOf(column, row))?.some(test)) return true;
    }
    return false;
  }
}

export class TextPlacer {
  private readonly markers = new Grid<Disc>();
  private readonly strokes = new Grid<Disc>();
  private readonly texts = new Grid<Box>();
  private widestMarkerPx = 0;
  private widestTextPx = 0;
  private readonly screen: Box;

  /** Places count from the centre of the screen. */
  constructor(markers: readonly Disc[], { width, height }: MapSize) {
    this.screen = { x: 0, y: 0, halfWidth: width / 2, halfHeight: height / 2 };
    for (const marker of markers) {
      if (this.markers.countAt(marker) < FULL_CELL) this.markers.add(marker);
      if (marker.radiusPx > this.widestMarkerPx) this.widestMarkerPx = marker.radiusPx;
    }
  }

  /** Two or more other markers reach within this distance of it. */
  isInCluster(at: Disc, withinPx: number): boolean {
    const centre = { x: at.x, y: at.y, halfWidth: 0, halfHeight: 0 };
    let count = 0;
    return this.markers.some(
      centre,
      withinPx + this.widestMarkerPx,
      (other) => gapPx(centre, other) < withinPx && isApart(other, at) && ++count > 1,
    );
  }

  /** A tick, an arrow or a trace that leaves a marker. Texts keep off it where they can. */
  addStroke(from: Disc, directionDeg: number, lengthPx: number): void {
    const { x, y } = heading(directionDeg);
    for (let awayPx = lengthPx; awayPx > from.radiusPx; awayPx -= STEP_PX)
      this.strokes.add({ x: from.x + x * awayPx, y: from.y + y * awayPx, radiusPx: 1 });
  }

  /** A dip or a plunge goes in line with its tick or arrow, at the first free place past its end. */
  placeFigure(at: Disc, text: string, directionDeg: number, pastPx: number): Placing | null {
    const { x, y } = heading(directionDeg);
    // Digits fill less than their line.
    const halves = { ...halvesOf(text, FIGURE_SIZE_PX), halfHeight: FIGURE_SIZE_PX / 2 };
    const toEdgePx = Math.min(halves.halfWidth / Math.abs(x), halves.halfHeight / Math.abs(y));
    for (let step = 0; step < FIGURE_STEPS; step++) {
      const awayPx = pastPx + toEdgePx + 2 + step * STEP_PX;
      const box = { x: at.x + x * awayPx, y: at.y + y * awayPx, ...halves };
      // Past another marker, it would be read as that one's.
      if (this.isCut(box, at) || this.nearsOther(box, at, 0)) return null;
      if (this.coversText({ ...box, halfWidth: box.halfWidth + 2 }) || this.strokesUnder(box) > 0) continue;
      this.take(box);
      return { anchor: 'center', offset: [(x * awayPx) / FIGURE_SIZE_PX, (y * awayPx) / FIGURE_SIZE_PX] };
    }
    return null;
  }

  placeLabel(at: Disc, text: string): Placing | null {
    const halves = halvesOf(text, LABEL_SIZE_PX);
    const awayPx = at.radiusPx + LABEL_GAP_PX;
    let best: { box: Box; placing: Placing; covered: number } | undefined;
    for (const side of SIDES) {
      const { x, y } = heading(side * 45);
      const down = y * awayPx - Math.round(y) * LINE_SLACK_PX;
      const box = {
        x: at.x + x * awayPx + Math.round(x) * halves.halfWidth,
        y: at.y + down + Math.round(y) * halves.halfHeight,
        ...halves,
      };
      if (this.isCut(box, at) || this.nearsOther(box, at, CLEARANCE_PX) || this.coversText(box)) continue;
      const covered = this.strokesUnder(box);
      const offset: Placing['offset'] = [(x * awayPx) / LABEL_SIZE_PX, down / LABEL_SIZE_PX];
      if (!best || covered < best.covered)
        best = { box, covered, placing: { anchor: ANCHORS[side], offset } };
      if (covered === 0) break;
    }
    if (best) this.take(best.box);
    return best?.placing ?? null;
  }

  private take(box: Box): void {
    this.texts.add(box);
    this.widestTextPx = Math.max(this.widestTextPx, box.halfWidth);
  }

  /** Partly off the screen, or on it without its marker. */
  private isCut(box: Box, own: Disc): boolean {
    const { screen } = this;
    if (gapPx(screen, own) >= 0) return overlap(box, screen);
    return (
      Math.abs(box.x) + box.halfWidth > screen.halfWidth ||
      Math.abs(box.y) + box.halfHeight > screen.halfHeight
    );
  }

  private nearsOther(box: Box, own: Disc, clearancePx: number): boolean {
    return this.markers.some(
      box,
      this.widestMarkerPx + clearancePx,
      (other) => gapPx(box, other) < clearancePx && isApart(other, own),
    );
  }

  private coversText(box: Box): boolean {
    return this.texts.some(box, this.widestTextPx, (other) => overlap(box, other));
  }

  /** In steps along the strokes. */
  private strokesUnder(box: Box): number {
    let count = 0;
    this.strokes.some(box, 1, (stroke) => gapPx(box, stroke) < 0 && ++count >= MOST_COUNTED_STEPS);
    return count;
  }
}
