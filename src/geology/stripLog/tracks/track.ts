// A track is one column of the strip log.
import type { stripInks } from '@/assets/theme';
import type { DepthScale } from '../depthScale';
import type { Pen } from '../drawing';
import type { Entry, StripContent } from '../stripContent';

export type Inks = Record<keyof typeof stripInks.screen, string>;

export interface Column {
  left: number;
  width: number;
}

export interface Canvas {
  pen: Pen;
  inks: Inks;
  /** Of the lettering. Symbols and lines are sized from it. */
  size: number;
}

export interface TrackCanvas extends Canvas, Column {
  scale: DepthScale;
  content: StripContent;
}

export interface Track {
  /** The longest that fits is used. */
  headings: string[];
  /** Written under the heading. */
  range?: string;
  /** It holds words, which the depth lines would strike through. */
  worded?: boolean;
  /** What a tap can open. A track with none is left out, and the others take its room. */
  entries: readonly Entry[];
  draw(canvas: TrackCanvas): void;
}

/** Space between bars, where they are tall enough to spare it. */
export function barHeight({ top, bottom }: { top: number; bottom: number }, size: number): number {
  return bottom - top - (bottom - top > size / 2 ? size / 12 : 0);
}
