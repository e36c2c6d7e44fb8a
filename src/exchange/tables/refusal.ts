/** Why a file or a row cannot be imported. The message says what to do. */
export class Refusal extends Error {}

/** A user's text inside a message: short, and on one line. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
}
