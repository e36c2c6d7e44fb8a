/** The version of everything that the app stores or archives. See docs/formats.md before raising it. */
export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  constructor(format: number) {
    super(
      `This was saved by a newer version of the app (format ${format}; this one reads ${FORMAT_VERSION}). Update the app to open it. Nothing was changed.`,
    );
  }
}

/** JSON in plain ASCII. A write cut inside a multi-byte letter would make the whole file unreadable on iOS. */
export function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
