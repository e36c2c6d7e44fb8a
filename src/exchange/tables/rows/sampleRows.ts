// Samples, also from a table of assays, whose grades are not kept.
import { isBelowTotalDepth } from '@/geology/intervals/intervals';
import {
  SAMPLE_STATUSES,
  SAMPLE_TYPE_LABELS,
  SAMPLE_TYPES,
  type SampleFields,
  takesDepths,
} from '@/records/kinds/sample';

import { importKey } from '../importing/staging';
import { sampleCells, samplesTable } from '../kinds/samplesTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { byText, type Row } from '../reading/row';
import { FLAGS, FROM, HOLE_ID, NAMING, NOTES, PARENT_POINT_ID, SAMPLE_ID, TO } from './commonMeanings';
import { dispatchDays } from './dispatchDays';
import { guessInterval } from './guesses';
import { flagCounter, intervalKey, isDownHoles, readInterval, siteReader } from './inHoles';
import { namesPlace } from './position/positionMeanings';

const TYPE_WORDS: [SampleFields['type'], RegExp][] = [
  ['duplicate', /dup/],
  ['standard', /^(std|crm)/],
  ['blank', /^blk/],
  ['halfCore', /half|^(hc|1\/2)/],
  ['quarterCore', /quarter|^1\/4/],
  ['chips', /^(rc|rab|chips)\b/],
  ['rock', /^(rock|grab)/],
];

function readType(row: Row): { type: SampleFields['type']; unlisted: string } {
  const word = row.word('type');
  const type =
    SAMPLE_TYPES.find((each) => SAMPLE_TYPE_LABELS[each].toLowerCase() === word) ??
    TYPE_WORDS.find(([, words]) => words.test(word))?.[0];
  if (word && !type)
    row.reading.note('Types that are not listed become Other, and their text goes in the notes.');
  return { type: type ?? 'other', unlisted: word && !type ? row.text('type') : '' };
}

/** Finds the run or domain that an exported sample is linked to. */
function linkReader(reading: Reading): (row: Row, holeId: string) => string | null {
  const idsOf = byText('linked_interval', (row) => {
    const kind = row.word('linked_interval');
    if (kind !== 'run' && kind !== 'domain') return null;
    const ids = new Map<string, string>();
    reading.staging.all(kind).forEach(({ id, fields }) => ids.set(intervalKey(fields), id));
    return ids;
  });
  return (row, holeId) => {
    const ids = idsOf(row);
    if (!ids) return null;
    const id = ids.get(
      intervalKey({
        holeId,
        fromM: row.number('linked_from_m') ?? NaN,
        toM: row.number('linked_to_m') ?? NaN,
      }),
    );
    if (!id)
      reading.note('The linked run or domain is not in the project, so the sample has no link.', row.line);
    return id ?? null;
  };
}

function sampleReader(reading: Reading): RecordReader<'sample'> {
  const { staging } = reading;
  const siteOf = siteReader(reading);
  const [typeOf, linkOf, dayOf] = [byText('type', readType), linkReader(reading), dispatchDays(reading)];
  const statusOf = byText(
    'status',
    (row) => SAMPLE_STATUSES.find((status) => status === row.word('status')) ?? null,
  );
  const twins = new Set<SampleFields>();
  return {
    kind: 'sample',
    read(row) {
      const { pointId, holeId } = siteOf(row);
      const { type, unlisted } = typeOf(row);
      const interval = takesDepths({ holeId, type }) ? readInterval(row) : null;
      const dispatchedOn = dayOf(row);
      const notes = row.text('notes');
      const sample = {
        name: row.requiredText('sample_id'),
        pointId,
        holeId,
        intervalId: holeId && linkOf(row, holeId),
        fromM: interval && interval.fromM,
        toM: interval && interval.toM,
        type,
        weightKg: row.number('weight_kg', 0),
        bagNumber: row.text('bag_no'),
        lab: row.text('lab'),
        dispatchedOn,
        status: statusOf(row) ?? (dispatchedOn ? 'dispatched' : 'collected'),
        notes: unlisted && notes ? `${unlisted}: ${notes}` : unlisted || notes,
      };
      if (row.text('flags').includes('has this name')) twins.add(sample);
      return sample;
    },
    key: ({ name }) => importKey(name),
    keyRepeats: (sample) => twins.has(sample),
    label: ({ name }) => name,
    cells: (sample) => ({
      point_id: staging.get('point', sample.pointId)?.name ?? null,
      hole_id: staging.get('hole', sample.holeId)?.name ?? null,
      ...sampleCells(sample),
    }),
    columns: samplesTable.columns,
    finish: flagCounter(
      reading,
      'sample',
      (_, hole) =>
        ({ toM }) =>
          toM !== null && isBelowTotalDepth(toM, hole!.totalDepthM),
    ),
  };
}

export const sampleRows: ImportTable = {
  exported: samplesTable,
  fileTerms: 'sample assay',
  meanings: [
    SAMPLE_ID,
    PARENT_POINT_ID,
    HOLE_ID,
    FROM,
    TO,
    meaning('type', 'Type of sample', 'sample type, type!'),
    meaning('weight_kg', 'Weight', 'weight!', { unit: 'kg', beside: 'sample' }),
    meaning('bag_no', 'Bag', 'bag', { beside: NAMING }),
    meaning('lab', 'Lab', 'lab!', { beside: 'name code' }),
    meaning('dispatch_date', 'Dispatch date', 'dispatch date, dispatch!', {
      beside: 'lab',
      confirm: ({ values }) => values.shareThat((text) => /\d/.test(text)) > 0.5,
    }),
    meaning('status', 'Status', 'status!', {
      beside: 'sample',
      confirm: ({ values }) =>
        values.shareThat((text) => SAMPLE_STATUSES.some((status) => status === text.toLowerCase())) > 0.5,
    }),
    NOTES,
    meaning('linked_interval', 'Linked to a run or domain', ''),
    meaning('linked_from_m', 'From, of the link', '', { unit: 'm' }),
    meaning('linked_to_m', 'To, of the link', '', { unit: 'm' }),
    ROW_UNITS,
    FLAGS,
  ],
  needs: 'sample_id, with point_id, or hole_id, from_m and to_m',
  guess: guessInterval,
  isComplete: (reading) =>
    reading.has('sample_id') &&
    ((reading.has('hole_id') && reading.has('from_m') && reading.has('to_m')) ||
      (reading.has('point_id') && !namesPlace(reading))),
  // A log in which only some rows were sampled is a log.
  isLikely(reading) {
    const { texts, byRow } = reading.columns.sample_id!.values;
    return texts.length > byRow.length / 2 && (!reading.has('hole_id') || isDownHoles(reading));
  },
  readers: (reading) => [sampleReader(reading)],
};
