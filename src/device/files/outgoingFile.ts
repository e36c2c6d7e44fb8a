export interface OutgoingFile {
  /** As the user will see it. It may hold their own text, such as a project's name. */
  name: string;
  mimeType: string;
}

// Three bytes a character at most keeps a name under the usual limit of 255 bytes.
const MAX_NAME_LENGTH = 80;

/** A file name that is valid on every system, whatever was typed. Keeps the extension. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^`{}]/g, '_').replace(/^[.\s]+/, '_');
  if (plain.length <= MAX_NAME_LENGTH) return plain;
  // Keeps the end, which says what the file is, and never splits a surrogate pair.
  const head = plain.slice(0, MAX_NAME_LENGTH / 2).replace(/[\ud800-\udbff]$/, '');
  const tail = plain.slice(1 - MAX_NAME_LENGTH / 2).replace(/^[\udc00-\udfff]/, '');
  return `${head}_${tail}`;
}
