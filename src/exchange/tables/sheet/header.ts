// Finds a file's header and delimiter: the line that reads best as column names. What is above it is a title.
import Papa from 'papaparse';

import { FileRefusal } from '../refusal';
import { wordsOf } from './words';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
const MAX_HEAD_CHARACTERS = 20_000;
/** The lines looked at after one that would do, in case that was the last of a title. */
const LINES_BEYOND = 12;
const NUMBER = /^[+-]?[\d.,\s]+$/;

export interface Header {
  delimiter: string;
  /** Where the header starts in the text, and on which line. */
  offset: number;
  line: number;
  headings: string[];
}

/** Headings made of known words count most, so that a header in any language is still found. */
function scoreOf(headings: readonly string[]): number {
  const named = headings.filter(Boolean);
  const numbers = named.filter((heading) => NUMBER.test(heading)).length;
  if (named.length < 2 || numbers > named.length / 3) return 0;
  const known = named.map(wordsOf).filter(({ terms, unknown }) => terms.length > unknown.length).length;
  return numbers > 0 && known < 3 ? 0 : known + named.length / 4 - numbers;
}

export function findHeader(text: string): Header {
  const head = text.slice(0, MAX_HEAD_CHARACTERS);
  let [best, bestScore, offset, rowsBeyond]: [Header | null, number, number, number] = [null, 0, 0, 0];
  for (const [index, lineText] of head.split('\n', MAX_TITLE_LINES).entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => lineText.includes(candidate))) {
      const [cells] = Papa.parse<string[]>(head.slice(offset), { delimiter, newline: '\n', preview: 1 }).data;
      const headings = cells.map((cell) =>
        cell
          .replace(/\s+/g, ' ')
          .trim()
          .replace(/^"(.*)"$/, '$1'),
      );
      const score = scoreOf(headings);
      if (score > bestScore)
        [best, bestScore, rowsBeyond] = [{ delimiter, offset, line: index + 1, headings }, score, 0];
    }
    if (bestScore >= 3 && ++rowsBeyond > LINES_BEYOND) break;
    offset += lineText.length + 1;
  }
  if (best) return best;
  throw new FileRefusal(
    'No header was found. The file needs a row of column names, such as hole_id, from_m, to_m, rqd, ' +
      'between commas, semicolons or tabs.',
  );
}
