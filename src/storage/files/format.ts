import { z } from 'zod';

/** The version of everything that the app stores or archives. See docs/formats.md before raising it. */
export const FORMAT_VERSION = 2;

/** Today's format, or an earlier one. */
export const knownFormatSchema = z.number().int().min(1).max(FORMAT_VERSION);

export class NewerFormatError extends Error {
  constructor(format: number) {
    super(
      `This was saved by a newer version of the app (format ${format}; this one reads ${FORMAT_VERSION}). Update the app to open it. Nothing was changed.`,
    );
  }
}

/** A write cut inside a multi-byte letter would make the whole file unreadable on iOS. */
function inAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function asciiJson(value: unknown): string {
  return inAscii(JSON.stringify(value));
}

/** Small enough for a phone to encode and write without holding up the screen. */
const LIST_LETTERS = 500_000;

/** The values from `start` up to `end` as a JSON array in ASCII. It ends with the value that fills it. */
export function asciiJsonList(
  values: readonly unknown[],
  start: number,
  separator: ',' | ',\n',
): { json: string; end: number } {
  const texts: string[] = [];
  let end = start;
  for (let letters = 0; letters < LIST_LETTERS && end < values.length; end++) {
    const text = JSON.stringify(values[end]);
    texts.push(text);
    letters += text.length;
  }
  return { json: inAscii(`[${texts.join(separator)}]`), end };
}

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
