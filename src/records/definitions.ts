// How each kind of record hangs together with the others. A kind without an entry is a type error.
import { type CodeField, ROCK_CODE_FIELDS, STRUCTURE_CODE_FIELDS } from './kinds/code';
import { type AnyRecord, type Fields, type Kind, KINDS } from './register';

interface KindDefinition<K extends Kind> {
  /** The fields that may name its parent, and that parent's kind. A record is deleted with its parent. */
  parents: Partial<Record<keyof Fields<K>, Kind | 'any'>>;
  /** The files that it needs, as paths in the project's folder. */
  files: ((fields: Fields<K>) => string[]) | null;
  codeFields: readonly (CodeField & keyof Fields<K>)[];
  /** Two records of this kind with one name are flagged. */
  uniqueName: boolean;
}

const IN_HOLE = { holeId: 'hole' } as const;
const IN_HOLE_OR_POINT = { holeId: 'hole', pointId: 'point' } as const;

const DEFINITIONS: { [K in Kind]: KindDefinition<K> } = {
  project: { parents: {}, files: null, codeFields: [], uniqueName: false },
  device: { parents: {}, files: null, codeFields: [], uniqueName: false },
  collection: { parents: {}, files: null, codeFields: [], uniqueName: false },
  specimen: { parents: { collectionId: 'collection' }, files: null, codeFields: [], uniqueName: false },
  point: {
    parents: {},
    files: null,
    codeFields: ROCK_CODE_FIELDS,
    uniqueName: true,
  },
  hole: { parents: {}, files: null, codeFields: [], uniqueName: true },
  surveyStation: { parents: IN_HOLE, files: null, codeFields: [], uniqueName: false },
  run: { parents: IN_HOLE, files: null, codeFields: [], uniqueName: false },
  layer: {
    parents: {},
    files: ({ pictures }) => pictures.map(({ file }) => file),
    codeFields: [],
    uniqueName: false,
  },
  shape: { parents: { layerId: 'layer' }, files: null, codeFields: [], uniqueName: false },
  structure: { parents: IN_HOLE_OR_POINT, files: null, codeFields: STRUCTURE_CODE_FIELDS, uniqueName: false },
  domain: { parents: IN_HOLE, files: null, codeFields: ROCK_CODE_FIELDS, uniqueName: false },
  sample: { parents: IN_HOLE_OR_POINT, files: null, codeFields: [], uniqueName: true },
  coreBox: { parents: IN_HOLE, files: null, codeFields: [], uniqueName: false },
  media: {
    parents: { ownerId: 'any' },
    files: ({ file }) => (file === null ? [] : [file]),
    codeFields: [],
    uniqueName: false,
  },
  code: { parents: {}, files: null, codeFields: [], uniqueName: false },
  markerStyle: { parents: {}, files: null, codeFields: [], uniqueName: false },
  track: { parents: {}, files: null, codeFields: [], uniqueName: false },
};

const PARENT_KEYS = Object.fromEntries(KINDS.map((kind) => [kind, Object.keys(DEFINITIONS[kind].parents)]));

/** The record that this one belongs to, and is deleted with. */
export function parentIdOf(record: AnyRecord): string | null {
  if (record.purged) return null;
  const keys = PARENT_KEYS[record.kind];
  // An indexed loop: opening a project calls this for every record, without a JIT.
  for (let place = 0; place < keys.length; place++) {
    const id = record[keys[place] as keyof AnyRecord] as string | null;
    if (id) return id;
  }
  return null;
}

/** The files that a record needs. They travel with it in archives. */
export function filesOf(record: AnyRecord): string[] {
  const files = DEFINITIONS[record.kind].files as ((fields: AnyRecord) => string[]) | null;
  return files && !record.purged ? files(record) : [];
}

const KINDS_UNDER = Object.fromEntries(
  KINDS.map((kind) => [kind, KINDS.filter((child) => canBelongTo(child, kind))]),
);

/** The kinds that can belong to a record of this kind, directly or further down. */
export function kindsUnder(kind: Kind): readonly Kind[] {
  return KINDS_UNDER[kind];
}

function canBelongTo(kind: Kind, ancestor: Kind): boolean {
  return Object.values(DEFINITIONS[kind].parents).some(
    (parent) => parent === 'any' || parent === ancestor || canBelongTo(parent, ancestor),
  );
}

/** 0 for a kind with no parent, 1 for its children, and so on. In rising order, parents come first. */
export function nestingOf(kind: Kind): number {
  const above = Object.values(DEFINITIONS[kind].parents).map((parent) =>
    parent === 'any' ? KINDS.length : nestingOf(parent) + 1,
  );
  return Math.max(0, ...above);
}

export function kindsWithCodeField(field: CodeField): Kind[] {
  return KINDS.filter((kind) => (DEFINITIONS[kind].codeFields as readonly CodeField[]).includes(field));
}

export const KINDS_WITH_FILES = KINDS.filter((kind) => DEFINITIONS[kind].files);
export const UNIQUELY_NAMED_KINDS = KINDS.filter((kind) => DEFINITIONS[kind].uniqueName);
