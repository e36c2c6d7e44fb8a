// Where each label goes: the side of its marker that covers no other marker and no earlier label.
// Sides count eighths of a turn, clockwise from the top of the screen. Lengths are screen points, y down.
import type { XY } from '../viewport';

export const LABEL_SIZE_PX = 13;
export const LABEL_GAP_PX = 12;
const LETTER_PX = 8;
const HALF_HEIGHT_PX = 9;
const HALF_MARKER_PX = 5;
const ANCHORS = ['bottom', 'bottom-left', 'left', 'top-left', 'top', 'top-right', 'right', 'bottom-right'];
/** From the wanted side outward. */
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4];

interface Box extends XY {
  halfWidth: number;
  halfHeight: number;
}

export function sideTowards(directionDeg: number): number {
  return Math.round(directionDeg / 45) & 7;
}

/** The style's anchor that sets a text off to this side. */
export function anchorOf(side: number): string {
  return ANCHORS[side];
}

function boxOf(at: XY, letters: number, side: number): Box {
  const [east, south] = [Math.sin((side * Math.PI) / 4), -Math.cos((side * Math.PI) / 4)];
  const halfWidth = (letters * LETTER_PX) / 2 + 2;
  return {
    x: at.x + east * LABEL_GAP_PX + Math.round(east) * halfWidth,
    y: at.y + south * LABEL_GAP_PX + Math.round(south) * HALF_HEIGHT_PX,
    halfWidth,
    halfHeight: HALF_HEIGHT_PX,
  };
}

function overlap(a: Box, b: Box): boolean {
  return Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight && Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth;
}

export class LabelPlacer {
  private readonly taken: Box[];

  constructor(markers: readonly XY[]) {
    this.taken = markers.map(({ x, y }) => ({ x, y, halfWidth: HALF_MARKER_PX, halfHeight: HALF_MARKER_PX }));
  }

  /** Takes the free side nearest the wanted one. Null where no side is free. */
  claim(at: XY, letters: number, wantedSide: number): number | null {
    for (const turn of TURNS) {
      const side = (wantedSide + turn) & 7;
      const box = boxOf(at, letters, side);
      if (this.taken.some((other) => overlap(box, other))) continue;
      this.taken.push(box);
      return side;
    }
    return null;
  }
}
