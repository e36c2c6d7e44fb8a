// A drawing as plain data, which the screen and the printed page both turn into SVG. Units are points,
// x runs right and y runs down. In a layer, all outlines of one style are one path, so a long log stays a few shapes.

export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface DrawnPath extends Paint {
  d: string;
}

export interface DrawnText {
  text: string;
  x: number;
  /** Of the baseline. */
  y: number;
  size: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
  bold: boolean;
}

export interface Drawing {
  width: number;
  height: number;
  /** Lowest first, and all beneath the texts. */
  paths: DrawnPath[];
  texts: DrawnText[];
}

type Lettering = Pick<DrawnText, 'size' | 'color'> & Partial<Pick<DrawnText, 'anchor' | 'bold'>>;

/** In letter heights. */
export const LINE_SPACING = 1.25;

const short = (value: number): number => Math.round(value * 100) / 100;

export class Pen {
  private readonly paths: DrawnPath[] = [];
  private readonly layer = new Map<string, DrawnPath>();
  private readonly texts: DrawnText[] = [];

  /** `steps` are relative SVG path commands, from the place given. */
  path(x: number, y: number, steps: string, paint: Paint): void {
    const style = `${paint.fill} ${paint.stroke} ${paint.strokeWidth}`;
    const d = `M${short(x)} ${short(y)}${steps}`;
    if (!this.layer.has(style)) {
      this.layer.set(style, { ...paint, d: '' });
      this.paths.push(this.layer.get(style)!);
    }
    this.layer.get(style)!.d += d;
  }

  /** What is drawn next lies on top of all before it. */
  newLayer(): void {
    this.layer.clear();
  }

  box(x: number, y: number, width: number, height: number, fill: string): void {
    this.path(x, y, `h${short(width)}v${short(height)}h${short(-width)}z`, { fill });
  }

  line(x: number, y: number, right: number, down: number, stroke: string, strokeWidth: number): void {
    this.path(x, y, `l${short(right)} ${short(down)}`, { stroke, strokeWidth });
  }

  /** Centred on `middleY`. */
  write(text: string, x: number, middleY: number, lettering: Lettering): void {
    const y = short(middleY + 0.36 * lettering.size);
    this.texts.push({ anchor: 'start', bold: false, ...lettering, text, x: short(x), y });
  }

  finish(width: number, height: number): Drawing {
    return { width, height, paths: this.paths, texts: this.texts };
  }
}

/** No font can be measured here, so this errs on the wide side for a sans-serif. */
export function textWidth(text: string, size: number): number {
  const narrow = text.replace(/[^fijlrt\s.,:;()/!-]/g, '').length;
  const wide = text.replace(/[a-ln-vx-z\d\s.,:;()/!-]/g, '').length;
  return size * (0.62 * text.length - 0.27 * narrow + 0.12 * wide);
}

/** Ends in an ellipsis where it had to be cut. */
export function cutToFit(text: string, width: number, size: number): string {
  if (textWidth(text, size) <= width) return text;
  const letters = Array.from(text).slice(0, Math.ceil((3 * width) / size));
  while (letters.length > 1 && textWidth(`${letters.join('')}…`, size) > width) letters.pop();
  return `${letters.join('')}…`;
}

/** Breaks text between its words. The last line takes all that is left, cut to fit. */
export function wrapped(text: string, width: number, size: number, mostLines: number): string[] {
  const lines: string[] = [];
  for (const word of mostLines > 0 ? text.split(/\s+/).filter(Boolean) : []) {
    const joined = `${lines.at(-1)} ${word}`;
    const joins = lines.length === mostLines || (lines.length > 0 && textWidth(joined, size) <= width);
    if (joins) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines.map((line) => cutToFit(line, width, size));
}
