// A mark's words, laid out inside its picture. Distances are in the picture's pixels.
import type { Mark, PictureSize } from '@/records/kinds/media';
import { clamp } from '@/util/arithmetic';
import { fromMetres, lengthLabel, type LengthUnit } from '@/util/units';

/** Of the picture's width. */
const FONT_SHARE = 0.045;

// In font sizes.
const LINE_HEIGHT = 1.25;
const SIDE_MARGIN = 0.25;
const ABOVE_SCALE_BAR = 0.9;

/** SVG neither wraps nor measures text. These are the widest of each class in Inter Bold, in font sizes. */
function letterWidth(letter: string): number {
  if (/[ .,:;'!ijlI]/.test(letter)) return 0.35;
  if (/[frt]/.test(letter)) return 0.43;
  if (/[mwMW@%æœÆŒжмфшщыюЖМФШЩЫЮ]/.test(letter) || letter >= '\u2000') return 1.05;
  return letter === letter.toUpperCase() ? 0.79 : 0.64;
}

const widthOf = (words: string): number => [...words].reduce((sum, letter) => sum + letterWidth(letter), 0);

/** Breaks at spaces, and inside a word only where it is longer than a line. */
function wrapped(words: string, lineWidth: number): string[] {
  const lines = [''];
  for (const word of words.match(/\s*\S+/g) ?? []) {
    for (const piece of widthOf(word.trim()) > lineWidth ? word : [word]) {
      const last = lines.length - 1;
      if (widthOf(lines[last] + piece) > lineWidth) lines.push(piece.trim());
      else lines[last] += piece;
    }
  }
  return lines;
}

export interface WordsLayout {
  fontSize: number;
  /** `x` and `y` are a line's middle. */
  lines: { words: string; x: number; y: number; width: number }[];
}

/** Centred on the mark as far as the picture's edges allow, and made smaller only if the picture is too low. */
export function layOutWords(
  words: string,
  { tool, spots }: Mark,
  { width, height }: PictureSize,
): WordsLayout {
  const linesAt = (size: number): string[] => wrapped(words, width / size - 2 * SIDE_MARGIN);
  let fontSize = FONT_SHARE * width;
  if (words === '' || spots.length === 0) return { fontSize, lines: [] };
  while (fontSize > 1 && linesAt(fontSize).length * LINE_HEIGHT * fontSize > height) fontSize *= 0.9;

  const lines = linesAt(fontSize).map((line) => ({ words: line, width: widthOf(line) * fontSize }));
  const step = LINE_HEIGHT * fontSize;
  const halfWidth = Math.max(...lines.map((line) => line.width)) / 2 + SIDE_MARGIN * fontSize;
  const halfHeight = (lines.length * step) / 2;
  const [start, end = start] = spots;
  const lift = tool === 'scale' ? ABOVE_SCALE_BAR * fontSize : 0;
  const x = clamp((start[0] + end[0]) / 2, halfWidth, width - halfWidth);
  const top = clamp((start[1] + end[1]) / 2 - lift, halfHeight, height - halfHeight) - halfHeight;
  return { fontSize, lines: lines.map((line, place) => ({ ...line, x, y: top + (place + 0.5) * step })) };
}

const SMALL_UNITS = {
  m: { below: 0.1, name: 'mm', perUnit: 1000 },
  ft: { below: 1, name: 'in', perUnit: 12 },
};

/** "0.33 m" for a hammer, "0.5 mm" for a grain. */
export function scaleBarLabel(lengthM: number | null, unit: LengthUnit): string {
  const { below, name, perUnit } = SMALL_UNITS[unit];
  if (lengthM === null || fromMetres(lengthM, unit) >= below) return lengthLabel(lengthM, unit);
  return `${Number((fromMetres(lengthM, unit) * perUnit).toPrecision(4))} ${name}`;
}
