// KML descriptions are often HTML. Only their words are shown, so nothing in them is fetched or run.
import { decodeHTMLStrict } from 'entities/decode';

/** Without one of these, "<Qz> vein" and "<5 ppm" are plain text. */
const COMMON_TAG =
  /<\/?(?:html|body|div|span|font|p|br|hr|h\d|b|i|u|em|strong|su[bp]|a|img|[uo]l|table)(?:\s[^<>]*|\/)?>/i;
const UNSEEN = /<!--[^]*?(?:-->|$)|<(script|style|title)\b[^]*?(?:<\/\1\s*>|$)/gi;
/** ArcGIS writes a shape's attributes as a table of names and values. */
const BETWEEN_CELLS = /:? ?<\/t[dh]> ?(?=<t[dh]\b)/gi;
const LINE_BREAK = /<\/?(?:br|hr|p|div|h\d|li|tr|table)\b[^<>]*>/gi;
const ANY_TAG = /<[/!?]?[a-z][^<>]*>/gi;

export function plainText(text: string): string {
  if (!COMMON_TAG.test(text)) return decodeHTMLStrict(text);
  const words = text
    .replace(UNSEEN, '')
    .replace(/\s+/g, ' ')
    .replace(BETWEEN_CELLS, ': ')
    .replace(LINE_BREAK, '\n')
    .replace(ANY_TAG, '');
  const lines = decodeHTMLStrict(words).split('\n');
  return lines.flatMap((line) => line.trim() || []).join('\n');
}
