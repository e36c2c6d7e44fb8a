// The register of record kinds. Storage, archives and merging know kinds only through this folder.
import type { z } from 'zod';

import type { Dispute } from './dispute';
import { type Envelope, envelopeSchema } from './envelope';
import { codeSchema } from './kinds/code';
import { coreBoxSchema } from './kinds/coreBox';
import { domainSchema } from './kinds/domain';
import { holeSchema } from './kinds/hole';
import { layerSchema, shapeSchema } from './kinds/layer';
import { markerStyleSchema } from './kinds/markerStyle';
import { mediaSchema } from './kinds/media';
import { pointSchema } from './kinds/point';
import { deviceSchema, projectSchema } from './kinds/project';
import { collectionSchema, specimenSchema } from './kinds/reference';
import { runSchema } from './kinds/run';
import { sampleSchema } from './kinds/sample';
import { structureSchema } from './kinds/structure';
import { surveyStationSchema } from './kinds/surveyStation';
import { trackSchema } from './kinds/track';

export const RECORD_SCHEMAS = {
  project: projectSchema,
  device: deviceSchema,
  collection: collectionSchema,
  specimen: specimenSchema,
  point: pointSchema,
  hole: holeSchema,
  surveyStation: surveyStationSchema,
  run: runSchema,
  layer: layerSchema,
  shape: shapeSchema,
  structure: structureSchema,
  domain: domainSchema,
  sample: sampleSchema,
  coreBox: coreBoxSchema,
  media: mediaSchema,
  code: codeSchema,
  markerStyle: markerStyleSchema,
  track: trackSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type Fields<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;
export type AnyRecord = { [K in Kind]: Envelope & { kind: K } & Fields<K> }[Kind];
export type Stored<K extends Kind> = Extract<AnyRecord, { kind: K }>;

export type Project = Stored<'project'>;
export type Collection = Stored<'collection'>;
export type Specimen = Stored<'specimen'>;
export type Point = Stored<'point'>;
export type Hole = Stored<'hole'>;
export type CoreBox = Stored<'coreBox'>;
export type Media = Stored<'media'>;
export type Domain = Stored<'domain'>;
export type Sample = Stored<'sample'>;
export type SurveyStation = Stored<'surveyStation'>;
export type Run = Stored<'run'>;
export type Structure = Stored<'structure'>;

export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];

const ENVELOPE_KEYS = new Set(['kind', ...Object.keys(envelopeSchema.shape)]);

/** A record's content, without its envelope. */
export function fieldsOf<R extends AnyRecord>(record: R): Fields<R['kind']> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !ENVELOPE_KEYS.has(key))) as Fields<
    R['kind']
  >;
}

/** Reading access to a project's live records. Arrays keep their identity until their content changes. */
export interface RecordSource {
  /** What a merge left unsettled about a record. */
  disputeOf?(id: string): Dispute | undefined;
  get<K extends Kind>(kind: K, id: string | null | undefined): Stored<K> | undefined;
  all<K extends Kind>(kind: K): readonly Stored<K>[];
  childrenOf<K extends Kind>(kind: K, parentId: string): readonly Stored<K>[];
}

/** The live record with this id, of whatever kind. */
export function recordWithId(source: RecordSource, id: string): AnyRecord | undefined {
  return KINDS.map((kind): AnyRecord | undefined => source.get(kind, id)).find(Boolean);
}

/** A source that tells when work done on its records is out of date. */
export interface LiveRecords extends RecordSource {
  /** Rises whenever a record of this kind changes. */
  revisionOf(kind: Kind): number;
  /** The old and new parent of each record that has changed since the first call. The list only grows. */
  changedParentIds(): readonly string[];
}
