// What the bundled icons and glyphs hold. `npm run map-art` draws them into src/assets/map.

/** A marker's icon is this wide at icon-size 1, inside a margin for its casing. */
export const ICON_SHAPE_PX = 32;

/** A structure's icon is drawn at twice the size that it has on the screen. */
export const SYMBOL_ICON_SIZE = 0.5;
/** On the screen, from the marker's centre. */
export const SYMBOL_PX = { strike: 23, tick: 15, cross: 13, arrow: 32 } as const;

type Stroke = readonly [turnDeg: number, lengthPx: number];
const TICK: Stroke = [0, SYMBOL_PX.tick];
const STRIKE: Stroke[] = [
  [90, SYMBOL_PX.strike],
  [270, SYMBOL_PX.strike],
];

/** Each icon's strokes from its centre, turned from the dip direction or the trend. The first bears the figure. */
export const STRUCTURE_ICONS = {
  inclined: [TICK, ...STRIKE],
  vertical: [TICK, [180, SYMBOL_PX.tick], ...STRIKE],
  horizontal: [0, 90, 180, 270].map((turnDeg) => [turnDeg, SYMBOL_PX.cross]),
  plungingLine: [[0, SYMBOL_PX.arrow]],
  levelLine: [
    [0, SYMBOL_PX.arrow],
    [180, SYMBOL_PX.arrow],
  ],
} satisfies Record<string, Stroke[]>;

export const MAP_FONT = 'Inter';

/** The first code point of each file of 256: Latin, Greek, Cyrillic, Vietnamese and punctuation. */
export const GLYPH_STARTS = [0, 256, 512, 768, 1024, 7680, 8192] as const;

export function glyphRange(start: number): string {
  return `${start}-${start + 255}`;
}

/** One letter from a file that is not bundled would make a phone drop all the labels near it. */
export function drawableText(text: string): string {
  return text.replace(/[^ -\u04ff\u1e00-\u1eff\u2000-\u20ff]/gu, '?');
}
