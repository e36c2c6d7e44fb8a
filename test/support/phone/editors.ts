// Every route that has a Save button, with the records that it may be opened on. Their numbers are finer
// than a form shows, as those of an import or of another unit are.
import fc from 'fast-check';

import { DEFAULT_PULKOVO_SHIFT } from '@/coordinates/system';
import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { STRENGTHS } from '@/records/kinds/domain';
import { MARKER_SHAPES } from '@/records/kinds/markerStyle';
import { blankMedia, blankSketch } from '@/records/kinds/media';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { asCodeFields } from '@/records/kinds/rockCodes';
import { SAMPLE_STATUSES } from '@/records/kinds/sample';
import { CONFIDENCES, STRUCTURE_TYPES } from '@/records/kinds/structure';

import { holeFields, pointFields, runFields } from '../fields';
import { structureWith } from '../structures';

/** What the edited record may belong to. */
export const PARENTS = [
  { kind: 'point', id: 'outcrop', fields: pointFields() },
  { kind: 'hole', id: 'ddh', fields: holeFields({ totalDepthM: 500 }) },
  { kind: 'run', id: 'deep', fields: runFields('ddh', 400, 403) },
  { kind: 'coreBox', id: 'box', fields: { holeId: 'ddh', number: 99, fromM: 400, toM: 403, rows: 4 } },
  { kind: 'collection', id: 'rocks', fields: { name: 'Rocks' } },
];

const oneOf = (...values) => fc.constantFrom(...values);
const between = (min, max) => fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((n) => n / 1e5);
const orBlank = (value) => fc.option(value, { freq: 4 });
const text = oneOf('', 'Pink, coarse', ' Гранит\n=2 ');
/** One object from several. A value in any of them may be an arbitrary, and so may a whole one. */
const fields = (...parts) => {
  const arbitrary = (value) => (value instanceof fc.Arbitrary ? value : fc.constant(value));
  const whole = (part) =>
    part instanceof fc.Arbitrary
      ? part
      : fc.record(Object.fromEntries(Object.entries(part).map(([key, value]) => [key, arbitrary(value)])));
  return fc.tuple(...parts.map(whole)).map((drawn) => Object.assign({}, ...drawn));
};

const site = fields(
  { name: 'X-7', lat: between(-79, 83), lon: between(-180, 180), elevM: orBlank(between(-400, 5000)) },
  fc.oneof(fields({ source: 'gps', accuracyM: between(1, 30) }), fields({ source: 'manual' })),
  { styleId: oneOf('builtin-float', 'builtin-target') },
);
const codes = (field, listed) => fc.shuffledSubarray(listed).map((some) => asCodeFields(field, some));
const rockCodes = fields(
  codes('lithology', ['GRT', 'BAS', 'AND']),
  codes('mineralization', ['PY', 'CPY', 'GN']),
  codes('alteration', ['SER', 'CHL']),
  codes('weathering', ['W2']),
);
const interval = { holeId: 'ddh', fromM: between(10, 11), toM: between(14, 15) };
const count = orBlank(fc.nat(20));

const structure = (angles) =>
  fields(structureWith({}), angles, {
    type: oneOf(...STRUCTURE_TYPES),
    trendDeg: between(0, 359),
    plungeDeg: between(0, 90),
    roughness: orBlank(oneOf('PR')),
    infill: orBlank(oneOf('CLY')),
    widthMm: orBlank(between(0, 50)),
    confidence: orBlank(oneOf(...CONFIDENCES)),
    veinThicknessCm: between(0, 50),
    veinMineralogy: text,
    veinDensityPerM: orBlank(between(0, 20)),
    notes: text,
  });
const plane = { dipDirDeg: between(0, 359), dipDeg: between(0, 90) };
const inHole = { pointId: null, holeId: 'ddh', depthM: between(0, 500) };
const compass = { magneticDipDirDeg: 110.04, declinationDeg: 10 };

const sample = (place) =>
  fields({ name: 'A00099', pointId: null, holeId: null, intervalId: null, fromM: null, toM: null }, place, {
    weightKg: orBlank(between(0, 9)),
    bagNumber: text,
    lab: text,
    dispatchedOn: orBlank(oneOf('2026-02-28')),
    status: oneOf(...SAMPLE_STATUSES),
    notes: text,
  });

const TAKEN = '2026-01-01T00:00:00Z';
const spot = (x, y) => fc.tuple(between(x, x + 99), between(y, y + 99));
const mark = fields({
  tool: oneOf('pen', 'arrow', 'scale'),
  color: '#000000',
  spots: fc.tuple(spot(0, 0), spot(500, 500)),
  text: '',
  lengthM: between(1, 2),
});
const photo = fields(blankMedia('box', 'photo', TAKEN), {
  file: `media/${'0'.repeat(64)}.jpg`,
  widthPx: 1000,
  heightPx: 750,
  marks: fc.array(mark, { maxLength: 2 }),
  tray: fields({
    corners: fc.tuple(spot(0, 0), spot(900, 0), spot(900, 600), spot(0, 600)),
    lastRowPct: between(1, 100),
  }),
});

const zone = fc.integer({ min: 1, max: 60 });
export const PROJECTS = fields(
  BLANK_PROJECT,
  {
    name: 'Test',
    declinationDeg: between(-30, 30),
    pulkovoShift: fields(DEFAULT_PULKOVO_SHIFT, { dxM: between(0, 30).map((metres) => metres / 7) }),
  },
  fc.oneof(
    fields({ crs: oneOf('WGS84', 'UTM', 'GK') }),
    fields({ crs: 'UTM', zone, hemisphere: oneOf('N', 'S') }),
    fields({ crs: 'GK', zone }),
  ),
);

export const SETTINGS = fields({
  lengthUnit: oneOf('m', 'ft'),
  planeNotation: oneOf('dipDirection', 'strike'),
  gpsThresholdM: between(1, 50),
  initials: oneOf('', 'JK'),
  mapboxToken: 'pk.a.b',
  mapboxAddress: 'http://127.0.0.1',
});

/** The id of the edited record is its kind. Each of `cases` is tried, and an editor of settings needs none. */
export const EDITORS = {
  PointEditor: {
    kind: 'point',
    params: { pointId: 'point' },
    cases: [fields(pointFields(), site, rockCodes, { description: text })],
  },
  HoleEditor: {
    kind: 'hole',
    params: { holeId: 'hole' },
    cases: [
      fields(holeFields(), site, {
        azimuthDeg: orBlank(between(0, 359)),
        dipDeg: orBlank(between(-90, 90)),
        totalDepthM: orBlank(between(1, 2000)),
        coreLine: oneOf('bottom', 'top'),
      }),
    ],
  },
  StationEditor: {
    kind: 'surveyStation',
    params: { holeId: 'ddh', stationId: 'surveyStation' },
    cases: [
      fields({
        holeId: 'ddh',
        depthM: between(1, 500),
        azimuthDeg: between(60, 120),
        dipDeg: between(-80, 10),
      }),
    ],
  },
  RunEditor: {
    kind: 'run',
    params: { holeId: 'ddh', runId: 'run' },
    cases: [
      {
        recoveredM: between(2, 3),
        solidM: between(1, 2),
        piecesM: 0.5512,
        pieceLengthsM: orBlank(oneOf([0.1012, 0.09, 0.45])),
      },
      { givenTcrPct: between(80, 100), givenScrPct: orBlank(between(60, 80)), givenRqdPct: between(0, 60) },
    ].map((measures) => fields(runFields('ddh', 0, 0), interval, measures, { fractureCount: count })),
  },
  DomainEditor: {
    kind: 'domain',
    params: { holeId: 'ddh', domainId: 'domain' },
    cases: [
      fields(blankDomain('ddh'), interval, rockCodes, {
        description: text,
        strength: orBlank(oneOf(...STRENGTHS)),
        jointCondition: text,
        fractures0To30: count,
        fractures30To60: count,
        fractures60To90: count,
        typedRqdPct: orBlank(between(0, 100)),
      }),
    ],
  },
  StructureEditor: {
    kind: 'structure',
    params: { structureId: 'structure' },
    cases: [
      { pointId: 'outcrop', ...plane, compass: orBlank(oneOf(compass)) },
      { ...inHole, ...plane },
      { ...inHole, alphaDeg: between(0, 90), betaDeg: orBlank(between(0, 359)) },
    ].map(structure),
  },
  SampleEditor: {
    kind: 'sample',
    params: { sampleId: 'sample' },
    cases: [
      { pointId: 'outcrop', type: oneOf('rock', 'soil', 'duplicate') },
      { ...interval, type: oneOf('halfCore', 'duplicate'), intervalId: 'deep' },
      { holeId: 'ddh', type: oneOf('standard', 'blank') },
    ].map(sample),
  },
  CoreBoxEditor: {
    kind: 'coreBox',
    params: { holeId: 'ddh', boxId: 'coreBox' },
    cases: [fields(interval, { number: 3, rows: oneOf(1, 5) })],
  },
  TrayEditor: { kind: 'media', params: { mediaId: 'media' }, cases: [photo] },
  MarkEditor: {
    kind: 'media',
    params: { ownerId: 'box', mediaId: 'media' },
    cases: [photo, fields(blankSketch('box', TAKEN), { grid: fc.boolean(), marks: fc.tuple(mark) })],
  },
  CollectionEditor: {
    kind: 'collection',
    params: { collectionId: 'collection' },
    cases: [fields({ name: 'Ores ' })],
  },
  SpecimenEditor: {
    kind: 'specimen',
    params: { collectionId: 'rocks', specimenId: 'specimen' },
    cases: [fields({ collectionId: 'rocks', rockName: 'Basalt', description: text, notes: text })],
  },
  CodeEditor: {
    kind: 'code',
    params: { field: 'lithology', code: 'Qal', codeId: 'code' },
    cases: [fields({ field: 'lithology', code: 'Qal', label: text })],
  },
  MarkerStyleEditor: {
    kind: 'markerStyle',
    params: { styleId: 'markerStyle' },
    cases: [
      fields({
        name: 'Gossan',
        shape: oneOf(...MARKER_SHAPES),
        color: oneOf('#ff4545', '#123456'),
        sizePx: oneOf(14, 17.5),
      }),
    ],
  },
  ProjectEditor: {},
  Declination: {},
  Pulkovo: {},
  DeviceSettings: {},
  MapboxToken: {},
};
