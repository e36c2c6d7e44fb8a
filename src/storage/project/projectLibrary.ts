import { z } from 'zod';

import type { ProjectFields } from '@/records/kinds/project';
import type { AnyRecord } from '@/records/register';

import type { OnProgress } from '@/util/progress';
import { clearArchivesOf, clearOldArchives } from '../files/exportFolder';
import { failureText } from '../files/failure';
import { type FileStore, writeFile } from '../files/fileStore';
import { SidecarFile } from '../files/sidecarFile';
import { recordFilesIn } from '../journal/generations';
import { Journal } from '../journal/journal';
import { type Author, stampFor } from './author';
import { OpenProject, UnreadableProjectError } from './openProject';
import { type ProjectSummary, projectSummarySchema, summariseProject } from './projectSummary';
import { RecordIndex } from './recordIndex';
import { WriteQueue } from './writeQueue';

export type ProjectListing =
  | { id: string; summary: ProjectSummary; problem: null }
  /** The summary, if any, is the last one that could be made. */
  | { id: string; summary: ProjectSummary | null; problem: string };

const PROJECTS_FOLDER = 'projects';
/** An empty file, in a project's folder while its first archive is unpacked there. */
const IMPORT_MARK = 'importing';

/** `fingerprint` tells which state of the record files the summary was made from. */
const cachedSummarySchema = z.object({ fingerprint: z.string(), summary: projectSummarySchema });
type CachedSummary = z.infer<typeof cachedSummarySchema>;

export function folderOf(id: string): string {
  return `${PROJECTS_FOLDER}/${id}`;
}

async function withRemains(journal: Journal, versions: readonly AnyRecord[]): Promise<AnyRecord[]> {
  const index = new RecordIndex();
  await journal.read(index);
  index.add(versions);
  return index.allHeads();
}

/** All the projects on this device. The folders are the only list. */
export class ProjectLibrary {
  private readonly opened = new Map<string, Promise<OpenProject>>();
  private readonly closing = new Set<string>();
  /** Kept after a project closes, so that a late save still lands, until the project is read again. */
  private readonly writers = new Map<string, WriteQueue>();
  private tidying: Promise<void> | null = null;

  constructor(
    readonly files: FileStore,
    readonly author: Author,
  ) {}

  /** Latest edit first. */
  async list(): Promise<ProjectListing[]> {
    await this.tidied();
    const entries: ProjectListing[] = [];
    for (const id of await this.files.list(PROJECTS_FOLDER)) {
      const fingerprint = await this.fingerprintOf(id);
      // A folder with no record files is what a kill during creation leaves.
      if (fingerprint !== '') entries.push(await this.entryOf(id, fingerprint));
    }
    const lastEditOf = (entry: ProjectListing): string => entry.summary?.lastEditAt ?? '';
    return entries.sort((a, b) => (lastEditOf(a) < lastEditOf(b) ? 1 : -1));
  }

  async create(fields: ProjectFields): Promise<OpenProject> {
    const id = this.author.newId();
    const first = stampFor(this.author, id)({ kind: 'project', id, fields }, []);
    await new Journal(this.files, folderOf(id), this.author).renew([first]);
    return this.open(id);
  }

  /** Where a project's own archive goes: into the project, or to `receive` if it is not here or cannot be read. */
  async destinationOf(id: string): Promise<OpenProject | ProjectLibrary> {
    if (!(await this.has(id))) return this;
    return this.open(id).catch((cause) => {
      if (cause instanceof UnreadableProjectError) return this;
      throw cause;
    });
  }

  /** Makes a project from an archive: its files first, then its records. Any that can still be read here stay. */
  async receive(
    id: string,
    versions: readonly AnyRecord[],
    addFiles: () => Promise<void>,
    onProgress?: OnProgress,
  ): Promise<void> {
    await this.tidied();
    const folder = folderOf(id);
    try {
      // Files that were there before may be all that is left of a project, so they are never cleared.
      if ((await this.files.list(folder)).length === 0)
        await writeFile(this.files, `${folder}/${IMPORT_MARK}`, '');
      await addFiles();
      const journal = new Journal(this.files, folder, this.author);
      const heads = (await this.has(id)) ? await withRemains(journal, versions) : versions;
      await journal.renew(heads, onProgress);
    } finally {
      await this.endImport(id).catch(() => undefined);
    }
  }

  /** Once a launch, clears what a kill during an import has left. */
  tidied(): Promise<void> {
    const tidy = async (): Promise<void> => {
      for (const id of await this.files.list(PROJECTS_FOLDER)) await this.endImport(id);
    };
    return (this.tidying ??= tidy().catch(() => undefined));
  }

  async has(id: string): Promise<boolean> {
    return (await this.fingerprintOf(id)) !== '';
  }

  open(id: string, onProgress?: OnProgress): Promise<OpenProject> {
    this.closing.delete(id);
    let opening = this.opened.get(id);
    if (!opening) {
      opening = this.load(id, onProgress);
      void this.tidied();
      void clearOldArchives(this.files, this.author.now()).catch(() => undefined);
      this.opened.set(id, opening);
      opening.catch(() => this.opened.delete(id));
    }
    return opening;
  }

  /** Waits for the project's writes, and lets go of its memory, unless it is opened meanwhile. */
  async close(id: string): Promise<void> {
    this.closing.add(id);
    const project = await this.opened.get(id);
    if (!project) return;
    await project.settled();
    await this.entryOf(id, await this.fingerprintOf(id));
    if (this.closing.delete(id)) this.opened.delete(id);
  }

  /** Removes the project's folder for good, and its archives that wait in the app's own folder. */
  async remove(id: string): Promise<void> {
    this.opened.delete(id);
    await this.writers.get(id)?.end();
    await this.files.remove(folderOf(id));
    await clearArchivesOf(this.files, id);
  }

  private async load(id: string, onProgress?: OnProgress): Promise<OpenProject> {
    const [earlier, queue] = [this.writers.get(id), new WriteQueue()];
    this.writers.set(id, queue);
    await earlier?.end();
    const project = await OpenProject.load(this.files, folderOf(id), id, this.author, queue, onProgress);
    project.startUpkeep();
    return project;
  }

  /** No list shows a folder without records, so nothing else would free its space. */
  private async endImport(id: string): Promise<void> {
    const mark = `${folderOf(id)}/${IMPORT_MARK}`;
    if ((await this.files.sizeOf(mark)) === null) return;
    await this.files.remove((await this.has(id)) ? mark : folderOf(id));
  }

  private async fingerprintOf(id: string): Promise<string> {
    const recordFiles = await recordFilesIn(this.files, folderOf(id));
    const sizes = await Promise.all(
      recordFiles.map(({ name }) => this.files.sizeOf(`${folderOf(id)}/${name}`)),
    );
    return recordFiles.map(({ name }, place) => `${name}:${sizes[place]}`).join(' ');
  }

  private async entryOf(id: string, fingerprint: string): Promise<ProjectListing> {
    const cache = new SidecarFile<CachedSummary>(this.files, `${folderOf(id)}/summary`, cachedSummarySchema);
    const cached = await cache.read();
    if (cached?.fingerprint === fingerprint) return { id, summary: cached.summary, problem: null };
    try {
      const opening = this.opened.get(id) ?? OpenProject.load(this.files, folderOf(id), id, this.author);
      const summary = await summariseProject(await opening);
      // Only a cache: on a full disk the list must still show.
      await cache.write({ fingerprint, summary }).catch(() => undefined);
      return { id, summary, problem: null };
    } catch (cause) {
      return { id, summary: cached?.summary ?? null, problem: failureText(cause) };
    }
  }
}
