// The flags of the tables command.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  ANSWERS,
  type Corrections,
  QUESTION_IDS,
  type QuestionId,
  withColumn,
} from '@/exchange/tables/reading/corrections';
import { EXPORT_TABLES, IMPORT_TABLES } from '@/exchange/tables/register';
import { UNIT_NAMES } from '@/exchange/tables/sheet/units';
import { BLANK_PROJECT, type ProjectFields } from '@/records/kinds/project';
import { sameName } from '@/util/names';
import { parseTypedNumber } from '@/util/typedNumber';

export interface TablesArguments {
  /** Of the scratch project. */
  settings: ProjectFields;
  fileNames: string[];
  corrections: Corrections;
  out?: string;
}

const TABLE_NAMES = EXPORT_TABLES.map(({ name }) => name);
const MEANING_NAMES = [...new Set(IMPORT_TABLES.flatMap(({ meanings }) => meanings.map(({ name }) => name)))];

export function flagFor(id: QuestionId): string {
  return `--${id} ${id === 'declination' ? 'DEGREES_EAST' : id === 'file-zone' ? '1..60' : Object.keys(ANSWERS[id]).join('|')}`;
}

export const USAGE = `Usage: npm run -s tables -- [--crs wgs84|utm|gk] [--zone 1..60 --hemisphere N|S] [--out FOLDER] FILE...
To correct the reading of the last file:
  --as ${TABLE_NAMES.join('|')}
  --column "HEADING=name", or "HEADING=none"
  --unit "HEADING=${UNIT_NAMES.join('|')}"
To answer a question:
  ${QUESTION_IDS.map(flagFor).join('\n  ')}`;

function oneOf<T extends string>(flag: string, given: string, choices: readonly T[]): T {
  const choice = choices.find((each) => sameName(each, given));
  if (choice) return choice;
  throw new Error(
    `--${flag} takes ${flag.endsWith('zone') ? '1 to 60' : choices.join(', ')}, and not "${given}".\n${USAGE.split('\n')[0]}`,
  );
}

function answerTo(id: QuestionId, given: string): string {
  if (id !== 'declination') return oneOf(id, given, Object.keys(ANSWERS[id]));
  const degrees = parseTypedNumber(given) ?? NaN;
  if (Math.abs(degrees) <= 180) return String(degrees);
  throw new Error('--declination takes degrees from -180 to 180, east positive.');
}

function headingAnd<T extends string>(flag: string, given: string, choices: readonly T[]): [string, T] {
  const at = given.lastIndexOf('=');
  if (at < 1) throw new Error(`--${flag} takes "HEADING=${choices[0]}", and not "${given}".`);
  return [given.slice(0, at), oneOf(flag, given.slice(at + 1) || 'none', choices)];
}

function scratchSettings({
  crs = 'utm',
  zone,
  hemisphere,
}: Record<string, string | undefined>): ProjectFields {
  const system = oneOf('crs', crs, ['WGS84', 'UTM', 'GK']);
  if (system !== 'GK' && !zone !== !hemisphere) throw new Error('Give --zone and --hemisphere together.');
  if (system === 'WGS84' && zone)
    throw new Error('A WGS 84 project has no zone. Use --file-zone and --file-hemisphere.');
  return {
    ...BLANK_PROJECT,
    name: 'Scratch',
    crs: system,
    zone: zone ? Number(oneOf('zone', zone, Object.keys(ANSWERS['file-zone']))) : null,
    hemisphere:
      hemisphere && system === 'UTM'
        ? oneOf('hemisphere', hemisphere.replace(/o[ru]th$/i, ''), ['N', 'S'] as const)
        : null,
  };
}

function checkKeepsInputs(out: string, fileNames: readonly string[]): void {
  const real = (name: string): string => (fs.existsSync(name) ? fs.realpathSync(name) : path.resolve(name));
  const input = fileNames.find((name) =>
    TABLE_NAMES.some((table) => real(path.join(out, `${table}.csv`)) === real(name)),
  );
  if (input) throw new Error(`--out would write over ${input}. Name another folder.`);
}

/** Null for --help. Throws for a flag that is wrong. */
export function parseTablesArguments(typed: string[]): TablesArguments | null {
  const [text, list] = [{ type: 'string' }, { type: 'string', multiple: true }] as const;
  const { values, positionals } = parseArgs({
    // The parser takes a negative number for a flag.
    args: typed
      .join('\0')
      .replace(/--declination\0/g, '--declination=')
      .split('\0')
      .filter(Boolean),
    options: {
      ...Object.fromEntries(
        ['crs', 'zone', 'hemisphere', 'out', 'as', ...QUESTION_IDS].map((flag) => [flag, text]),
      ),
      column: list,
      unit: list,
      help: { type: 'boolean', short: 'h' },
    },
    allowPositionals: true,
  });
  if (values.help) return null;
  if (positionals.length === 0) throw new Error(USAGE);
  const flags = values as Record<string, string | undefined>;
  if (flags.out) checkKeepsInputs(flags.out, positionals);

  let corrections: Corrections = {
    table: flags.as && oneOf('as', flags.as, TABLE_NAMES),
    answers: Object.fromEntries(
      QUESTION_IDS.flatMap((id) => (flags[id] ? [[id, answerTo(id, flags[id])]] : [])),
    ),
  };
  for (const given of values.column ?? []) {
    const [heading, name] = headingAnd('column', given, [...MEANING_NAMES, 'none']);
    corrections = withColumn(corrections, { heading, meaning: name === 'none' ? null : name });
  }
  for (const given of values.unit ?? []) {
    const [heading, unit] = headingAnd('unit', given, UNIT_NAMES);
    corrections = withColumn(corrections, { heading, unit });
  }
  return { settings: scratchSettings(flags), fileNames: positionals, corrections, out: flags.out };
}
