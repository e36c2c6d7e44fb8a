// Draws the map's icons and glyphs, so that markers and labels need no network, and a KMZ's icons.
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { MARKER_OUTLINES } from '@/geology/markers/markerShapes';
import {
  GLYPH_STARTS,
  glyphRange,
  ICON_SHAPE_PX,
  MAP_FONT,
  SYMBOL_ICON_SIZE,
  SYMBOL_PX,
} from '@/mapping/artwork';

import { chromiumOptions } from './support/chromium';
import { distanceFields, fieldAsPng, type Figure } from './support/distanceFields';
import { coverageOf, type Glyph, glyphFile } from './support/glyphFile';
import { kmzIcon } from './support/kmzIcon';

const FONT_FILE = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
// The size, margin and baseline that map libraries expect of a glyph.
const FONT = '24px MapFont';
const MARGIN = 3;
const BASELINE = 26;

const centred = (side: number, outline: string, strokeWidth?: number): Figure => ({
  width: side,
  height: side,
  x: side / 2,
  y: side / 2,
  path: outline,
  strokeWidth,
});

const marker = (shape: keyof typeof MARKER_OUTLINES): Figure =>
  centred(
    48,
    `M${MARKER_OUTLINES[shape]
      .flat()
      .map((unit) => (unit * ICON_SHAPE_PX) / 2)
      .join(' ')}Z`,
  );

const [strike, tick, cross, arrow] = (['strike', 'tick', 'cross', 'arrow'] as const).map(
  (part) => SYMBOL_PX[part] / SYMBOL_ICON_SIZE,
);
/** Up the icon for -1, and down it for 1. */
const arrowPath = (way: number): string =>
  `M0 0V${way * arrow}M-8 ${way * (arrow - 14)}L0 ${way * arrow}M8 ${way * (arrow - 14)}L0 ${way * arrow}`;

// A plane is drawn dipping north, and a line plunging north: the tick and the arrow point up.
const ICONS: Record<string, Figure> = {
  triangle: marker('triangle'),
  square: marker('square'),
  star: marker('star'),
  inclined: centred(112, `M-${strike} 0H${strike}M0 0V-${tick}`, 4),
  vertical: centred(112, `M-${strike} 0H${strike}M0 ${tick}V-${tick}`, 4),
  horizontal: centred(
    96,
    `M-${cross} 0H${cross}M0 ${cross}V-${cross}M${cross} 0A${cross} ${cross} 0 1 1-${cross} 0A${cross} ${cross} 0 1 1 ${cross} 0`,
    4,
  ),
  plungingLine: centred(148, arrowPath(-1), 4),
  levelLine: centred(148, arrowPath(-1) + arrowPath(1), 4),
};

function measure({ codePoints, font }: { codePoints: number[]; font: string }): Glyph[] {
  const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d')!, { font });
  return codePoints.map((codePoint) => {
    const box = pen.measureText(String.fromCodePoint(codePoint));
    const [left, top] = [Math.floor(-box.actualBoundingBoxLeft), Math.ceil(box.actualBoundingBoxAscent)];
    const [width, height] = [
      Math.ceil(box.actualBoundingBoxRight) - left,
      top + Math.ceil(box.actualBoundingBoxDescent),
    ];
    return { codePoint, left, top, width, height, advance: Math.round(box.width) };
  });
}

async function draw(root: string): Promise<void> {
  const write = (name: string, content: Buffer): void =>
    fs.writeFileSync(path.join(root, 'src/assets/map', name), content);
  const fontFile = fs.readFileSync(path.join(root, FONT_FILE));
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.evaluate(async (base64) => {
    document.fonts.add(await new FontFace('MapFont', `url(data:font/ttf;base64,${base64})`).load());
  }, fontFile.toString('base64'));

  for (const [name, figure] of Object.entries(ICONS)) {
    const [field] = await page.evaluate(distanceFields, { figures: [figure], font: FONT });
    write(`${name}.png`, Buffer.from(await page.evaluate(fieldAsPng, field), 'base64'));
  }

  // As base 64 in a module, since an export cannot read a bundled file.
  const kmzIcons = Object.entries(MARKER_OUTLINES).map(([shape, outline]) => [
    shape,
    kmzIcon(outline).toString('base64'),
  ]);
  write('kmzIcons.json', Buffer.from(`${JSON.stringify(Object.fromEntries(kmzIcons), null, 2)}\n`));

  const covers = coverageOf(fontFile);
  for (const start of GLYPH_STARTS) {
    const codePoints = Array.from({ length: 256 }, (_, index) => start + index).filter(
      (code) => code >= 32 && covers(code),
    );
    const glyphs = await page.evaluate(measure, { codePoints, font: FONT });
    const figures = glyphs.map(({ codePoint, width, height, left, top }) => ({
      letter: String.fromCodePoint(codePoint),
      width: width + 2 * MARGIN,
      height: height + 2 * MARGIN,
      x: MARGIN - left,
      y: MARGIN + top,
    }));
    const fields = await page.evaluate(distanceFields, { figures, font: FONT });
    const drawn = glyphs.map((glyph, index) => ({
      ...glyph,
      top: glyph.top - BASELINE,
      field: [...Buffer.from(fields[index].values, 'base64')],
    }));
    write(`glyphs-${glyphRange(start)}.pbf`, glyphFile(MAP_FONT, glyphRange(start), drawn));
  }
  await browser.close();
}

void draw(process.argv[2]);
