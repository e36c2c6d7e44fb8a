// What the user says about a file, in the preview or with the command's flags. It always wins over a proposal.
import { z } from 'zod';

import { CODE_FIELD_LABELS } from '@/records/kinds/code';
import { nameKey, sameName } from '@/util/names';

import type { Sheet } from '../sheet/sheet';
import { UNIT_NAMES } from '../sheet/units';

const RUN_MEASURE = {
  percent: 'Percentages',
  fraction: 'Fractions of 1',
  length: 'Lengths, in the unit of the depths',
  cm: 'Lengths in cm',
  none: 'Something else: leave it out',
};

/** The answers to each question, with their labels. Each question is also a flag of the command. */
export const ANSWERS = {
  datum: { wgs84: 'WGS 84', pulkovo: 'Pulkovo 1942' },
  'file-zone': Object.fromEntries(Array.from({ length: 60 }, (_, place) => [place + 1, String(place + 1)])),
  'file-hemisphere': { N: 'North', S: 'South' },
  'x-axis': { easting: 'Easting', northing: 'Northing' },
  north: { true: 'True', grid: 'Grid', magnetic: 'Magnetic' },
  /** Any number of degrees, east positive. */
  declination: {},
  dips: { down: 'Down', up: 'Up' },
  inclination: { horizontal: 'The horizontal', vertical: 'Straight down' },
  planes: { 'dip-direction': 'Dip direction', strike: 'Strike' },
  lengths: { m: 'Metres', ft: 'Feet' },
  recovery: RUN_MEASURE,
  solid: RUN_MEASURE,
  rqd: RUN_MEASURE,
  decimal: { point: 'Point', comma: 'Comma' },
  dates: { dmy: 'The day', mdy: 'The month' },
  field: CODE_FIELD_LABELS,
  'starter-codes': { keep: 'Keep', replace: 'Replace' },
} satisfies Record<string, Record<string, string>>;

export type QuestionId = keyof typeof ANSWERS;
export const QUESTION_IDS = Object.keys(ANSWERS) as QuestionId[];

/** The next file with the same header may be of another place, year or list. */
const NEVER_REMEMBERED: QuestionId[] = [
  'datum',
  'file-zone',
  'file-hemisphere',
  'declination',
  'dips',
  'field',
  'starter-codes',
];

const columnCorrectionSchema = z.object({
  heading: z.string(),
  /** Null for a column that is not to be used. */
  meaning: z.string().nullable().optional(),
  unit: z.enum(UNIT_NAMES).optional(),
});
export type ColumnCorrection = z.infer<typeof columnCorrectionSchema>;

const correctionsSchema = z.object({
  /** A table's name, such as "survey". */
  table: z.string().optional(),
  columns: z.array(columnCorrectionSchema).optional(),
  answers: z.partialRecord(z.enum(QUESTION_IDS), z.string()).optional(),
});
export type Corrections = z.infer<typeof correctionsSchema>;

/** A meaning is taken from any other column that was given it. A new meaning starts in its own unit. */
export function withColumn(corrections: Corrections, change: ColumnCorrection): Corrections {
  const { columns = [] } = corrections;
  const before = columns.find(({ heading }) => sameName(heading, change.heading));
  const others = columns.filter(
    (other) => other !== before && !(change.meaning && other.meaning === change.meaning),
  );
  return { ...corrections, columns: [...others, { meaning: before?.meaning, ...change }] };
}

/** Corrected readings by header, the latest last. */
export const rememberedSchema = z.array(z.tuple([z.string(), correctionsSchema])).catch([]);
export type Remembered = z.infer<typeof rememberedSchema>;

const MOST_REMEMBERED = 100;

export function headerKey({ columns }: Sheet): string {
  return JSON.stringify(columns.map(({ heading }) => nameKey(heading)).sort());
}

export function remembering(
  remembered: Remembered,
  key: string,
  { table, columns, answers = {} }: Corrections,
): Remembered {
  const lasting = QUESTION_IDS.flatMap((id) =>
    answers[id] && !NEVER_REMEMBERED.includes(id) ? [[id, answers[id]]] : [],
  );
  const others = remembered.filter(([other]) => other !== key);
  if (!table && !columns?.length && lasting.length === 0) return others;
  return [
    ...others.slice(1 - MOST_REMEMBERED),
    [key, { table, columns, answers: Object.fromEntries(lasting) }],
  ];
}
