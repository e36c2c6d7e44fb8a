// The project as it will be after an import, so that runs can name holes that arrive with them.
import type { CoordinateSystem } from '@/coordinates/system';
import { HolePath, surveyed, type SurveyedHole } from '@/geology/holes/holePath';
import type { Fields, Kind } from '@/records/register';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { addTo } from '@/util/groupBy';

import { quoted, Refusal } from '../refusal';
import { derivedId } from './derivedId';

export type ImportTarget = Pick<OpenProject, 'id' | 'settings' | 'get' | 'all' | 'childrenOf' | 'everLogged'>;
export type Staged<K extends Kind> = Fields<K> & { id: string };

/** Names match whatever their case. Ids are derived from this, so unlike `nameKey` it must never change. */
export function importKey(name: string): string {
  return name.normalize().toLowerCase();
}

export class Staging {
  readonly added: Change[] = [];
  readonly system: CoordinateSystem;
  private readonly addedById = new Map<string, Change>();
  private readonly loggedIds = new Map<Kind, Set<string>>();
  private readonly lists = new Map<Kind, unknown[]>();
  private readonly idsByName = new Map<Kind, Map<string, string[]>>();

  constructor(readonly project: ImportTarget) {
    this.system = project.settings;
  }

  add<K extends Kind>(kind: K, id: string, fields: Fields<K>): void {
    const record = { kind, id, fields } as Change;
    this.added.push(record);
    this.addedById.set(id, record);
    this.lists.delete(kind);
    this.idsByName.delete(kind);
  }

  get<K extends Kind>(kind: K, id: string | null): Fields<K> | undefined {
    if (id === null) return undefined;
    return (this.project.get(kind, id) ?? this.addedById.get(id)?.fields) as Fields<K> | undefined;
  }

  surveyedHole(id: string | null): SurveyedHole | undefined {
    const [stored, staged] = [this.project.get('hole', id), this.get('hole', id)];
    if (stored) return surveyed(stored, this.project);
    return staged && { coreLine: staged.coreLine, path: new HolePath(staged) };
  }

  /** Keeps its identity until a record of the kind is added. */
  all<K extends Kind>(kind: K): readonly Staged<K>[] {
    if (!this.lists.has(kind)) {
      const added = this.added.filter((record) => record.kind === kind);
      this.lists.set(kind, [
        ...this.project.all(kind),
        ...added.map(({ id, fields }) => ({ ...fields, id })),
      ]);
    }
    return this.lists.get(kind) as Staged<K>[];
  }

  idFor(kind: Kind, key: string, place: number): string {
    return derivedId(this.project.id, kind, key, place);
  }

  /** Whether any record has had this id, a deleted one included. */
  isTaken(kind: Kind, id: string): boolean {
    if (!this.loggedIds.has(kind)) {
      this.loggedIds.set(kind, new Set(Array.from(this.project.everLogged(kind), (record) => record.id)));
    }
    return this.addedById.has(id) || this.loggedIds.get(kind)!.has(id);
  }

  /** The id of the point or hole that a row names. */
  parentId(kind: 'point' | 'hole', name: string): string {
    if (!this.idsByName.has(kind)) {
      const ids = new Map<string, string[]>();
      for (const site of this.all(kind)) addTo(ids, importKey(site.name), site.id);
      this.idsByName.set(kind, ids);
    }
    const named = this.idsByName.get(kind)!.get(importKey(name)) ?? [];
    if (named.length === 1) return named[0];
    if (named.length > 1) throw new Refusal(`${named.length} ${kind}s are named ${name}. Rename one first.`);
    const renamed = this.get(kind, this.idFor(kind, importKey(name), 0));
    throw new Refusal(
      renamed
        ? `The ${kind} ${name} is now named ${renamed.name}. Use that name in the file.`
        : `There is no ${kind} named ${quoted(name)}. Import the ${kind}s table with this one, or add the ${kind}.`,
    );
  }
}
