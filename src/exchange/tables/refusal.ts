/** Why a row cannot be imported. The message says what to do. */
export class Refusal extends Error {}

/** Why none of a file's rows can be. */
export class FileRefusal extends Error {}

export function shortened(text: string): string {
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
}

/** A user's text inside a message: short, and on one line. */
export function quoted(text: string): string {
  return JSON.stringify(shortened(text));
}

/** "A, B, C and 4 more" */
export function someOf(items: readonly (string | number)[], most = 8): string {
  return items.slice(0, most).join(', ') + (items.length > most ? ` and ${items.length - most} more` : '');
}
