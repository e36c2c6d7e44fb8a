/** Without what XML cannot hold and spreadsheets choke on: control characters, U+FFFE and U+FFFF. */
export function writableText(text: string): string {
  return text.replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, '');
}
