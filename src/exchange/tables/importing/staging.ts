// The project as it will be after an import, so that runs can name holes that arrive with them.
import type { CoordinateSystem } from '@/coordinates/system';
import { HolePath, type SurveyedHole } from '@/geology/holes/holePath';
import { distinctName } from '@/geology/twins';
import type { CodeField } from '@/records/kinds/code';
import { type Fields, fieldsOf, type Kind } from '@/records/register';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { addTo, groupBy } from '@/util/groupBy';

import { quoted, Refusal } from '../refusal';
import { idName, nameUuid, nameUuids } from './derivedId';

export interface Staged<K extends Kind> {
  id: string;
  fields: Fields<K>;
}

export interface ImportOptions {
  /** The logger's, for points that a file does not name. */
  initials?: string;
  /** Takes dips of both signs as they are written, where nobody is there to ask. */
  signedDips?: boolean;
}

/** Names match whatever their case. Ids are derived from this, so unlike `nameKey` it must never change. */
export function importKey(name: string): string {
  return name.normalize().toLowerCase();
}

export class Staging {
  readonly system: CoordinateSystem;
  replacedCodeLists: CodeField[];
  private readonly added = new Map<Kind, Map<string, Change>>();
  private readonly idsByName = new Map<Kind, Map<string, string[]>>();
  private readonly missingParents = new Map<string, Refusal>();
  private surveys?: { stations: Map<string, Fields<'surveyStation'>[]>; holes: Map<string, SurveyedHole> };

  constructor(
    readonly project: OpenProject,
    readonly options: ImportOptions,
  ) {
    this.system = project.settings;
    this.replacedCodeLists = project.settings.replacedCodeLists;
  }

  get count(): number {
    return [...this.added.values()].reduce((sum, { size }) => sum + size, 0);
  }

  /** All that is to be saved. */
  get changes(): Change[] {
    const { replacedCodeLists, project } = this;
    const settings: Change[] =
      replacedCodeLists.length > project.settings.replacedCodeLists.length
        ? [{ kind: 'project', id: project.id, fields: { ...fieldsOf(project.settings), replacedCodeLists } }]
        : [];
    return settings.concat(...Array.from(this.added.values(), (records) => Array.from(records.values())));
  }

  add<K extends Kind>(kind: K, records: readonly Staged<K>[]): void {
    const byId = this.added.get(kind) ?? new Map<string, Change>();
    this.added.set(kind, byId);
    records.forEach(({ id, fields }) => byId.set(id, { kind, id, fields } as Change));
    this.idsByName.delete(kind);
    this.surveys = undefined;
  }

  /** Under the first free id of its key. */
  async addNew<K extends Kind>(kind: K, key: string, fields: Fields<K>): Promise<void> {
    for (let place = 0; ; place++) {
      const [id] = await this.idsFor(kind, [{ key, place }]);
      if (!this.isTaken(kind, id)) return this.add(kind, [{ id, fields }]);
    }
  }

  replaceCodeLists(fields: readonly CodeField[]): void {
    this.replacedCodeLists = [...new Set([...this.replacedCodeLists, ...fields])];
  }

  get<K extends Kind>(kind: K, id: string | null): Fields<K> | undefined {
    if (id === null) return undefined;
    return (this.added.get(kind)?.get(id)?.fields ?? this.project.get(kind, id)) as Fields<K> | undefined;
  }

  /** A twin comes twice: under its own name, and under the one that tables give it. */
  all<K extends Kind>(kind: K): Staged<K>[] {
    const { project } = this;
    const held: Staged<Kind>[] = project.all(kind).map((record) => ({ id: record.id, fields: record }));
    for (const site of kind === 'point' || kind === 'hole' ? project.all<'point' | 'hole'>(kind) : []) {
      const name = distinctName(site, project);
      if (name !== site.name) held.push({ id: site.id, fields: { ...site, name } });
    }
    return held.concat(Array.from(this.added.get(kind)?.values() ?? [])) as Staged<K>[];
  }

  surveyedHole(id: string | null): SurveyedHole | undefined {
    const hole = this.get('hole', id);
    if (!id || !hole) return undefined;
    this.surveys ??= {
      stations: groupBy(
        this.all('surveyStation').map(({ fields }) => fields),
        ({ holeId }) => holeId,
      ),
      holes: new Map(),
    };
    const { stations, holes } = this.surveys;
    if (!holes.has(id))
      holes.set(id, { coreLine: hole.coreLine, path: new HolePath(hole, stations.get(id)) });
    return holes.get(id);
  }

  idsFor(kind: Kind, rows: readonly { key: string; place: number }[]): Promise<string[]> {
    const { id, files } = this.project;
    return nameUuids(
      rows.map(({ key, place }) => idName(id, kind, key, place)),
      files,
    );
  }

  /** Whether any record has had this id, a deleted one included. */
  isTaken(kind: Kind, id: string): boolean {
    return !!this.added.get(kind)?.has(id) || this.project.index.latest(kind, id) !== undefined;
  }

  idsNamed(kind: 'point' | 'hole', name: string): string[] {
    if (!this.idsByName.has(kind)) {
      const ids = new Map<string, string[]>();
      for (const { id, fields } of this.all(kind)) addTo(ids, importKey(fields.name), id);
      this.idsByName.set(kind, ids);
    }
    return this.idsByName.get(kind)!.get(importKey(name)) ?? [];
  }

  /** The id of the point or hole that a row names. */
  parentId(kind: 'point' | 'hole', name: string): string {
    const named = this.idsNamed(kind, name);
    if (named.length === 1) return named[0];
    if (named.length > 1) throw new Refusal(`${named.length} ${kind}s are named ${name}. Rename one first.`);
    if (!this.missingParents.has(kind + name)) {
      const renamed = this.get(kind, nameUuid(idName(this.project.id, kind, importKey(name), 0)));
      const message = renamed
        ? `The ${kind} ${name} is now named ${renamed.name}. Use that name in the file.`
        : `There is no ${kind} named ${quoted(name)}. Import the ${kind}s table with this one, or add the ${kind}.`;
      this.missingParents.set(kind + name, new Refusal(message));
    }
    throw this.missingParents.get(kind + name)!;
  }
}
