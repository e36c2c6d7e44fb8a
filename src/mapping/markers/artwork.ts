// What the bundled icons and glyphs hold. `npm run map-art` draws them into src/assets/map.

/** A marker's icon is this wide at icon-size 1, inside a margin for its casing. */
export const ICON_SHAPE_PX = 32;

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
