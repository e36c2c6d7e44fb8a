import { z } from 'zod';

import type { ProjectFields } from '@/geology/project';

import { type Author, stampFor } from './author';
import { failureText } from './failure';
import type { FileStore } from './fileStore';
import { Journal, recordFilesIn } from './journal';
import { OpenProject } from './openProject';
import { clearOldArchives } from './outbox';
import { type ProjectSummary, projectSummarySchema, summariseProject } from './projectSummary';
import { SideFile } from './sideFile';

export type ShelfEntry =
  | { id: string; summary: ProjectSummary; problem: null }
  /** The summary, if any, is the last one that could be made. */
  | { id: string; summary: ProjectSummary | null; problem: string };

const PROJECTS_FOLDER = 'projects';

/** `fingerprint` tells which state of the record files the summary was made from. */
const cachedSummarySchema = z.object({ fingerprint: z.string(), summary: projectSummarySchema });
type CachedSummary = z.infer<typeof cachedSummarySchema>;

export function folderOf(id: string): string {
  return `${PROJECTS_FOLDER}/${id}`;
}

/** All the projects on this device. The folders are the only list. */
export class ProjectShelf {
  /** One instance a project, since two would write over each other's commits. */
  private readonly opened = new Map<string, Promise<OpenProject>>();

  constructor(
    readonly files: FileStore,
    readonly author: Author,
  ) {}

  /** Latest edit first. */
  async list(): Promise<ShelfEntry[]> {
    const entries: ShelfEntry[] = [];
    for (const id of await this.files.list(PROJECTS_FOLDER)) {
      const fingerprint = await this.fingerprintOf(id);
      // A folder with no record files is what a kill during creation leaves.
      if (fingerprint !== '') entries.push(await this.entryOf(id, fingerprint));
    }
    const lastEditOf = (entry: ShelfEntry): string => entry.summary?.lastEditAt ?? '';
    return entries.sort((a, b) => (lastEditOf(a) < lastEditOf(b) ? 1 : -1));
  }

  async create(fields: ProjectFields): Promise<OpenProject> {
    const id = this.author.newId();
    const first = stampFor(this.author, id)({ kind: 'project', id, fields }, []);
    await new Journal(this.files, folderOf(id)).begin([first]);
    return this.open(id);
  }

  async has(id: string): Promise<boolean> {
    return (await this.fingerprintOf(id)) !== '';
  }

  open(id: string): Promise<OpenProject> {
    let opening = this.opened.get(id);
    if (!opening) {
      opening = OpenProject.load(this.files, folderOf(id), id, this.author);
      void clearOldArchives(this.files, this.author.now()).catch(() => undefined);
      this.opened.set(id, opening);
      opening.catch(() => this.opened.delete(id));
    }
    return opening;
  }

  /** Waits for the project's writes, and lets go of its memory. */
  async close(id: string): Promise<void> {
    const project = await this.opened.get(id);
    if (!project) return;
    await project.settled();
    await this.entryOf(id, await this.fingerprintOf(id));
    this.opened.delete(id);
  }

  /** Removes the project's folder for good. */
  async remove(id: string): Promise<void> {
    await this.close(id);
    await this.files.remove(folderOf(id));
  }

  private async fingerprintOf(id: string): Promise<string> {
    const recordFiles = await recordFilesIn(this.files, folderOf(id));
    const sizes = await Promise.all(
      recordFiles.map(({ name }) => this.files.sizeOf(`${folderOf(id)}/${name}`)),
    );
    return recordFiles.map(({ name }, place) => `${name}:${sizes[place]}`).join(' ');
  }

  private async entryOf(id: string, fingerprint: string): Promise<ShelfEntry> {
    const cache = new SideFile<CachedSummary>(this.files, `${folderOf(id)}/summary`, cachedSummarySchema);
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
