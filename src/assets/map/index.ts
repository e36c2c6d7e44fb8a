// Drawn by `npm run map-art`. The glyphs are made from Inter, under the SIL Open Font License 1.1.
/* eslint-disable @typescript-eslint/no-require-imports -- Metro takes assets by require. */

/** Signed distance fields, which the map tints and outlines. */
export const MAP_ICONS: Record<string, number> = {
  triangle: require('./triangle.png'),
  square: require('./square.png'),
  star: require('./star.png'),
  inclined: require('./inclined.png'),
  vertical: require('./vertical.png'),
  horizontal: require('./horizontal.png'),
  plungingLine: require('./plungingLine.png'),
  levelLine: require('./levelLine.png'),
};

export const MAP_GLYPHS: Record<string, number> = {
  '0-255': require('./glyphs-0-255.pbf'),
  '256-511': require('./glyphs-256-511.pbf'),
  '512-767': require('./glyphs-512-767.pbf'),
  '768-1023': require('./glyphs-768-1023.pbf'),
  '1024-1279': require('./glyphs-1024-1279.pbf'),
  '7680-7935': require('./glyphs-7680-7935.pbf'),
  '8192-8447': require('./glyphs-8192-8447.pbf'),
};
