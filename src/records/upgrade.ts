// Brings a stored version of an earlier format up to today's. It keeps its version id: this is no edit,
// and every device upgrades it alike.
import { appendVertices, NO_VERTICES } from './packedVertices';
import type { AnyRecord, Fields, Kind } from './register';

const NO_EXTRA_CODES = { extraLithology: [], extraMineralization: [], extraAlteration: [] };

/** The fields that format 2 added, with what their absence meant. */
const ADDED_IN_FORMAT_2: { [K in Kind]?: Partial<Fields<K>> } = {
  project: { replacedCodeLists: [] },
  point: NO_EXTRA_CODES,
  domain: { ...NO_EXTRA_CODES, mineralization: null, alteration: null },
  run: { fractureCount: null, pieceLengthsM: null },
  structure: {
    trendDeg: null,
    plungeDeg: null,
    roughness: null,
    infill: null,
    widthMm: null,
    confidence: null,
  },
  media: { tray: null },
};

export function upgraded(version: AnyRecord, format: number): AnyRecord {
  if (format >= 2 || version.purged) return version;
  // An archive's versions are checked only after this.
  if (version.kind === 'track' && Array.isArray(version.vertices) && version.vertices.every(Boolean))
    return { ...version, vertices: appendVertices(NO_VERTICES, version.vertices) };
  const added = ADDED_IN_FORMAT_2[version.kind];
  // A key before the spreads halves the object's size in V8.
  return added ? ({ kind: version.kind, ...added, ...(version as object) } as AnyRecord) : version;
}
