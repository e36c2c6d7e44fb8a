export interface OutgoingFile {
  /** As the user will see it. It may hold their own text, such as a project's name. */
  name: string;
  mimeType: string;
}

// Three bytes a character at most keeps a name under the usual limit of 255 bytes.
const MAX_NAME_LENGTH = 80;

/** A name that is one file on every system, whatever was typed into it. Keeps the extension. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^`{}]/g, '_').replace(/^[.\s]+/, '_');
  if (plain.length <= MAX_NAME_LENGTH) return plain;
  // The end says what the file is. No cut may leave half of a surrogate pair.
  const head = plain.slice(0, MAX_NAME_LENGTH / 2).replace(/[\ud800-\udbff]$/, '');
  const tail = plain.slice(1 - MAX_NAME_LENGTH / 2).replace(/^[\udc00-\udfff]/, '');
  return `${head}_${tail}`;
}
