// Random visibility actions, and records that arrive between them.
import fc from 'fast-check';

import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankSample } from '@/geology/samples/sampleSeries';
import { blankStructure } from '@/geology/structures/structureForm';
import { blankMedia } from '@/records/kinds/media';

import { holeFields, pointFields, runFields } from './fields';
import { groupOf } from './viewer';

export const VALUES = {
  lithology: ['GRT', 'BAS', ''],
  mineralization: ['PY', 'CPY', ''],
  alteration: ['SER', 'CHL', ''],
  weathering: ['W1', 'W3', ''],
  strength: ['R2', 'R5', ''],
  structureType: ['joint', 'vein', ''],
  sampleStatus: ['collected', 'resulted', ''],
  rqdClass: ['poor', 'good', ''],
  day: ['2026-03-02', '2026-03-03'],
  device: ['a', 'b'],
};
const one = fc.constantFrom;
const kind = one('point', 'hole', 'hole');

/** A record to save. Ids are few, so that many are edits, and some move a record to another parent. */
export const arrival = fc.record({
  type: one('save'),
  what: one('marker', 'domain', 'domain', 'domain', 'run', 'run', 'structure', 'sample', 'media'),
  kind,
  markerPlace: fc.nat(1),
  place: fc.nat(4),
  day: one(...VALUES.day),
  device: one(...VALUES.device),
  lithology: fc.shuffledSubarray(['GRT', 'BAS']),
  mineralization: fc.shuffledSubarray(['PY', 'CPY']),
  alteration: fc.shuffledSubarray(['SER', 'CHL']),
  weathering: one(null, 'W1', 'W3'),
  strength: one(null, 'R2', 'R5'),
  fromM: fc.nat(4),
  lengthM: one(1, 2),
  high: fc.boolean(),
  word: one('', 'gossan'),
});

export function changeOf(
  {
    what,
    kind,
    markerPlace,
    place,
    lithology,
    mineralization,
    alteration,
    weathering,
    strength,
    fromM,
    lengthM,
    high,
    word,
  },
  records,
  project,
) {
  const markerId = `${['domain', 'run'].includes(what) ? 'hole' : kind}${markerPlace}`;
  const inHole = markerId.startsWith('hole');
  const site = { holeId: inHole ? markerId : null, pointId: inHole ? null : markerId };
  const rock = {
    lithology: lithology[0] ?? null,
    extraLithology: lithology.slice(1),
    mineralization: mineralization[0] ?? null,
    extraMineralization: mineralization.slice(1),
    alteration: alteration[0] ?? null,
    extraAlteration: alteration.slice(1),
    weathering,
    description: word,
  };
  const toM = fromM + lengthM;
  if (what === 'marker' || !records.has(markerId)) {
    const accuracyM = high ? 3 : null;
    return {
      id: markerId,
      kind: inHole ? 'hole' : 'point',
      fields: inHole ? holeFields({ accuracyM }) : pointFields({ accuracyM, ...rock }),
    };
  }
  const parent = what === 'media' && high && records.has(`sample${place}`) ? `sample${place}` : markerId;
  const fields = {
    domain: () => ({ ...blankDomain(markerId, fromM, toM), ...rock, strength }),
    run: () => runFields(markerId, fromM, toM, { givenRqdPct: high ? 80 : 30, fractureCount: place }),
    structure: () => ({
      ...blankStructure(site, high ? 'vein' : 'joint'),
      depthM: inHole ? fromM : null,
      notes: word,
    }),
    sample: () => ({
      ...blankSample('A', site, project),
      ...(inHole && { fromM, toM }),
      status: high ? 'resulted' : 'collected',
      notes: word,
    }),
    media: () => blankMedia(parent, 'photo', ''),
  }[what]();
  return { id: `${what}${place}`, kind: what, parent, fields };
}

const groupAction = fc
  .tuple(
    one('value', 'legend', 'onlyValue', 'wholeGroup', 'both', 'without'),
    kind,
    one('lithology', 'mineralization', ...Object.keys(VALUES)),
    fc.nat(2),
    fc.boolean(),
  )
  .map(([type, kind, key, place, on]) => {
    const action = {
      type,
      kind: ['rqdClass', 'strength'].includes(key) ? 'hole' : kind,
      group: groupOf('hole', key),
      value: VALUES[key][place % VALUES[key].length],
      on,
    };
    if (type === 'legend')
      return [
        { ...action, type: 'colorBy' },
        { ...action, type: 'value', kind: undefined },
      ];
    if (type === 'without')
      return [
        { ...action, type: 'value', on: false },
        { ...action, type: 'match', mode: 'without' },
      ];
    if (type !== 'both') return [action];
    return [
      { ...action, type: 'onlyValue', value: VALUES[key][0] },
      { ...action, type: 'value', value: VALUES[key][1], on: true },
      { ...action, type: 'match', mode: on || place > 0 ? 'all' : 'any' },
    ];
  });

const patch = fc.oneof(
  ...Object.entries({
    maxAccuracyM: [5],
    hasPhotos: [true, false],
    hasStructures: [true, false],
    hasSamples: [true, false],
    text: ['gossan', 'gossan vein', 'granite gossan'],
    days: [{ min: null, max: VALUES.day[0] }],
    weightedRqdPct: [
      { min: 40, max: null },
      { min: null, max: 55 },
    ],
    recentDays: [1],
    anyRunBelowPct: [30, 50],
    anyRunAbovePerM: [1],
  }).map(([key, settings]) => one(undefined, ...settings).map((setting) => ({ [key]: setting }))),
  {
    weight: 3,
    arbitrary: fc.record({ depthWindowM: fc.record({ min: one(null, 1, 2), max: one(null, 3, 4) }) }),
  },
  { weight: 3, arbitrary: fc.record({ inChosenRock: one(true, true, undefined) }) },
);

export const step = fc.oneof(
  { weight: 4, arbitrary: arrival },
  { weight: 5, arbitrary: groupAction },
  { weight: 6, arbitrary: fc.record({ type: one('filters'), kind, patch }) },
  { weight: 2, arbitrary: fc.record({ type: one('undo', 'undo', 'redo') }) },
  fc.record({ type: one('remove'), place: fc.nat(20) }),
  fc.record({ type: one('master', 'pauseFilters'), kind, on: one(true, true, false), paused: fc.boolean() }),
  fc.record({
    type: one('hide', 'show', 'invert', 'onlyThese'),
    ids: fc.subarray(['point0', 'point1', 'hole0', 'hole1']),
  }),
  { weight: 2, arbitrary: fc.record({ type: one('showAll') }) },
  fc.record({
    type: one('saveView', 'useView', 'updateView', 'deleteView'),
    id: one('a', 'b'),
    name: one('View'),
  }),
);
