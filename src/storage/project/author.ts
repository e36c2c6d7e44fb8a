import type { Envelope } from '@/records/envelope';
import { changesIn } from '@/records/fieldChanges';
import { type AnyRecord, type Fields, fieldsOf, type Kind } from '@/records/register';
import { ancestryOf } from '@/records/versions';

/** The device that writes versions: who it is, its clock and its source of ids. */
export interface Author {
  deviceId: string;
  deviceName(): string;
  now(): Date;
  /** A random uuid. */
  newId(): string;
}

export type Change = { [K in Kind]: { kind: K; id: string; fields: Fields<K> } }[Kind];

export function changeOf(record: AnyRecord): Change {
  return { kind: record.kind, id: record.id, fields: fieldsOf(record) } as Change;
}

/** A way out of a dispute: the content to write, and the versions that it takes the place of. */
export interface Resolution {
  change: Change;
  replaced: readonly AnyRecord[];
}

export type Deletion = Pick<Envelope, 'deleted' | 'deletedWith'>;

export type Stamp = (change: Change, replaced: readonly AnyRecord[], deletion?: Deletion) => AnyRecord;

/** Makes the versions of one commit. They share a time and a version id, which need only be unique within a record. */
export function stampFor(author: Author, projectId: string): Stamp {
  const updatedAt = author.now().toISOString();
  const version = author.newId().replaceAll('-', '').slice(-16);
  return ({ kind, id, fields: given }, replaced, deletion) => {
    // A stored record passes for fields, but its envelope must not carry over.
    const fields = 'version' in given ? fieldsOf(given as AnyRecord) : given;
    return {
      // Before the spread: V8 gives each object that starts with one a class of its own, twice its size.
      version,
      ...fields,
      kind,
      id,
      projectId,
      createdAt: replaced[0]?.createdAt ?? updatedAt,
      updatedAt,
      createdBy: replaced[0]?.createdBy ?? author.deviceId,
      deviceId: author.deviceId,
      replaces: replaced.length === 0 ? [] : ancestryOf(replaced),
      ...changesIn(version, fields, replaced),
      deleted: false,
      ...deletion,
    } as AnyRecord;
  };
}
