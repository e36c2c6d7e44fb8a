// Valid fields of each kind, for tests to vary.
const position = { lat: -30.75, lon: 121.47, elevM: null, accuracyM: null, source: 'manual' as const };

export const pointFields = (fields = {}) => ({
  ...position,
  name: 'P-001',
  lithology: null,
  extraLithology: [],
  mineralization: null,
  extraMineralization: [],
  alteration: null,
  extraAlteration: [],
  weathering: null,
  description: '',
  styleId: 'builtin-point',
  ...fields,
});

export const holeFields = (fields = {}) => ({
  ...position,
  name: 'DH-001',
  azimuthDeg: 90,
  dipDeg: -60,
  totalDepthM: null,
  coreLine: 'bottom' as const,
  styleId: 'builtin-hole',
  ...fields,
});

export const runFields = (holeId: string, fromM: number, toM: number, fields = {}) => ({
  holeId,
  fromM,
  toM,
  recoveredM: null,
  solidM: null,
  piecesM: null,
  pieceLengthsM: null,
  fractureCount: null,
  givenTcrPct: null,
  givenScrPct: null,
  givenRqdPct: null,
  ...fields,
});
