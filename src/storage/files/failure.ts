const DISK_FULL = /ENOSPC|no space left|enough space|out of space|quota/i;

/** What to tell the user about a failure. Each platform words a full disk in its own way. */
export function failureText(cause: unknown): string {
  const { name = '', message = String(cause) } = cause as Partial<Error>;
  return DISK_FULL.test(`${name} ${message}`)
    ? 'The storage is full. Free some space and try again.'
    : message;
}
