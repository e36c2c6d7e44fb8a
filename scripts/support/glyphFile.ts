// Writes the protocol buffer in which map libraries take a range of glyphs.

export interface Glyph {
  codePoint: number;
  /** The ink's box and place, without the field's margin. */
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value & 127) | 128, ...varint(value >>> 7)];
}

const whole = (field: number, value: number): number[] => [field << 3, ...varint(value)];
const signed = (field: number, value: number): number[] => whole(field, (value << 1) ^ (value >> 31));
const bytes = (field: number, content: number[]): number[] => [
  (field << 3) | 2,
  ...varint(content.length),
  ...content,
];

export function glyphFile(font: string, range: string, glyphs: (Glyph & { field: number[] })[]): Buffer {
  const entries = glyphs.flatMap(({ codePoint, field, width, height, left, top, advance }) =>
    bytes(3, [
      ...whole(1, codePoint),
      ...(width > 0 && height > 0 ? bytes(2, field) : []),
      ...whole(3, width),
      ...whole(4, height),
      ...signed(5, left),
      ...signed(6, top),
      ...whole(7, advance),
    ]),
  );
  return Buffer.from(
    bytes(1, [...bytes(1, [...Buffer.from(font)]), ...bytes(2, [...Buffer.from(range)]), ...entries]),
  );
}

/** Whether a TrueType font has a letter, by its format 12 character map. A browser would borrow the rest. */
export function coverageOf(font: Buffer): (codePoint: number) => boolean {
  const cmap = font.readUInt32BE(font.indexOf('cmap') + 8);
  const table = Array.from(
    { length: font.readUInt16BE(cmap + 2) },
    (_, index) => cmap + font.readUInt32BE(cmap + 8 + index * 8),
  ).find((start) => font.readUInt16BE(start) === 12)!;
  const groups = Array.from({ length: font.readUInt32BE(table + 12) }, (_, index) => table + 16 + index * 12);
  return (codePoint) =>
    groups.some((at) => font.readUInt32BE(at) <= codePoint && codePoint <= font.readUInt32BE(at + 4));
}
