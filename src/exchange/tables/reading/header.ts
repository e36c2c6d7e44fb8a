// Finds a file's header, and with it the table and the delimiter. Whatever is above it is a title.
import Papa from 'papaparse';

import { BARE_NAMES } from '../columns';
import { Refusal } from '../refusal';
import { IMPORT_TABLES } from '../register';
import { type ImportTable } from '../table';
import { chooseHeadings, isLength, type Match, matchHeadings, stemOf, unitNamed } from './headings';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
const MAX_HEAD_CHARACTERS = 20_000;

export interface Header {
  table: ImportTable;
  delimiter: string;
  /** Where the header starts in the text, and on which line. */
  offset: number;
  line: number;
  headings: string[];
  matches: Map<string, Match>;
}

function unmatched(headings: readonly string[], matches: Iterable<Match>): string[] {
  const used = new Set([...matches].map((match) => match.index));
  return headings.filter((heading, index) => heading !== '' && !used.has(index));
}

export function unusedHeadings({ headings, matches }: Header): string[] {
  return unmatched(headings, matches.values());
}

export function findHeader(text: string): Header {
  const head = text.slice(0, MAX_HEAD_CHARACTERS);
  let nearest: { table: ImportTable; found: string[] } | undefined;
  let offset = 0;
  for (const [index, lineText] of head.split('\n', MAX_TITLE_LINES).entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => lineText.includes(candidate))) {
      const [cells] = Papa.parse<string[]>(head.slice(offset), { delimiter, newline: '\n', preview: 1 }).data;
      const headings = cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
      for (const table of IMPORT_TABLES) {
        const matches = matchHeadings(headings, table.columns);
        const all = [...matches.values()].flat();
        const headingOf = (name: string): string => stemOf(matches.get(name)?.[0].heading ?? '');
        if (table.fits((name) => matches.has(name), unmatched(headings, all).map(stemOf), headingOf)) {
          return { table, delimiter, offset, line: index + 1, headings, matches: chooseHeadings(matches) };
        }
        // A bare name is no reason to take a table for collars.
        const named = table.kind === 'hole' && BARE_NAMES.includes(headingOf('hole_id'));
        if (matches.size - Number(named) > (nearest?.found.length ?? 1))
          nearest = { table, found: [...matches.keys()] };
      }
    }
    offset += lineText.length + 1;
  }
  throw new Refusal(
    nearest
      ? `The header fits no table that can be imported. It has ${nearest.found.join(', ')}; ${nearest.table.needs}.`
      : 'No header was found. The file needs a row of column names, such as hole_id, from_m, to_m, rqd, ' +
          'between commas, semicolons or tabs.',
  );
}

/** Takes a row of units under the header, such as "m, m, %". False if the row is something else. */
export function takeUnitRow({ matches }: Header, cells: readonly string[]): boolean {
  const unitAt = (index: number): string => (cells[index] ?? '').replace(/[()[\]]/g, '');
  const numeric = [...matches.values()].filter((match) => match.column.type !== 'text');
  if (numeric.some(({ index }) => /\d/.test(unitAt(index)))) return false;
  if (!numeric.some(({ index }) => unitNamed(unitAt(index)))) return false;
  for (const match of numeric) {
    const unit = unitNamed(unitAt(match.index));
    if (unit === null || match.column.type === 'number') continue;
    const contradicts = match.unit !== null && match.unit !== unit;
    if (contradicts || isLength(match.column.type) === (unit === '%' || unit === 'deg')) {
      throw new Refusal(`"${match.heading}" has ${unit} under it. Put its unit in the heading.`);
    }
    match.unit = unit;
  }
  return true;
}

/** A length without a unit is metres, unless the file speaks of feet anywhere else. */
export function checkUnits(header: Header, remarks: string): void {
  const lengths = [...header.matches.values()].filter((match) => match.column.type === 'length');
  const bare = lengths.find((match) => match.unit === null);
  if (bare && (/\b(ft|feet|foot)\b/i.test(remarks) || lengths.some((match) => match.unit === 'ft'))) {
    throw new Refusal(
      `The file mentions feet, but "${bare.heading}" has no unit. ` +
        `Name it "${bare.heading} (ft)" or "${bare.heading} (m)".`,
    );
  }
}

/** Remarks in a heading that give an angle another meaning, the columns that they bear on, and what is needed. */
const OTHER_ANGLES: [remark: RegExp, columns: RegExp, needed: string][] = [
  [/\b(mag|magn|magnetic|grid)\b/i, /^(azimuth|dip_dir)$/, 'from true north'],
  [/\b(from vert|core axis|tca\b|apparent)/i, /^dip$/, 'true dips, from the horizontal'],
  [/\b(gons?|mils|rad|radians)\b/i, /./, 'in degrees'],
];

export function checkAngles({ matches }: Header): void {
  for (const { heading, column } of matches.values()) {
    const other = OTHER_ANGLES.find(([remark, columns]) => remark.test(heading) && columns.test(column.name));
    if (other && column.type === 'angle')
      throw new Refusal(
        `The angles in "${heading}" must be ${other[2]}. Convert them, and rename the column.`,
      );
  }
}

/** What the preview says about the unit that lengths were read in. */
export function unitNotes({ matches }: Header): string[] {
  const lengths = [...matches.values()].filter((match) => isLength(match.column.type));
  const note = (start: string, applies: (match: Match) => boolean): string[] => {
    const headings = lengths.filter(applies).map((match) => match.heading);
    return headings.length > 0 ? [`${start}: ${headings.join(', ')}.`] : [];
  };
  return [
    ...note('Converted from feet', ({ unit }) => unit === 'ft'),
    ...note('No unit given, so taken as metres', ({ unit, column }) => !unit && column.type === 'length'),
    ...note(
      'No unit given, so taken as centimetres',
      ({ unit, column }) => !unit && column.type === 'thickness',
    ),
  ];
}
