import { failureText } from '@/storage/files/failure';
import type { FileStore } from '@/storage/files/fileStore';
import { SidecarFile } from '@/storage/files/sidecarFile';
import { Listeners } from '@/util/listeners';

import type { MapboxAccess } from '../overlays';
import { fetchTile } from './fetchTile';
import { fillRegion } from './fillRegion';
import { type Region, regionFolder, regionSchema } from './region';
import { damagedTiles } from './tileFiles';
import type { TileArea } from './tiles';

/** `waiting` is true while a download is held up by the network. */
export type LiveRegion = Region & { waiting?: boolean };

/** All that the app knows of downloading, so that Mapbox's own offline packs could take its place. */
interface ImageryDownloader {
  /** Oldest first. */
  regions(): readonly LiveRegion[];
  subscribe(listener: () => void): () => void;
  /** Reads the stored regions. Call it once, first. */
  load(): Promise<void>;
  /** Null while there is no network. Unfinished downloads go on once there is. */
  connect(access: MapboxAccess | null): void;
  add(id: string, name: string, area: TileArea): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  pause(id: string): Promise<void>;
  resume(id: string): Promise<void>;
  /** Asks again for every tile that is not stored, also those that the provider lacked. */
  retry(id: string): Promise<void>;
  remove(id: string): Promise<void>;
}

const REPORT_MS = 250;
const NOTE_NAME = 'region';
const RUNNING = { status: 'downloading', problem: null } as const;

function delay(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    function end(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}

export function tileDownloader(files: FileStore, retryMs = 10_000): ImageryDownloader {
  let regions: readonly LiveRegion[] = [];
  let access: MapboxAccess | null = null;
  const notes = new Map<string, SidecarFile<Region>>();
  const checks = new Map<string, Promise<void>>();
  const downloads = new Map<string, { stop: AbortController; over: Promise<void> }>();
  const listeners = new Listeners();

  const find = (id: string): LiveRegion | undefined => regions.find((region) => region.id === id);

  function noteOf(id: string): SidecarFile<Region> {
    if (!notes.has(id))
      notes.set(id, new SidecarFile(files, `${regionFolder(id)}/${NOTE_NAME}`, regionSchema));
    return notes.get(id)!;
  }

  function publish(next: readonly LiveRegion[]): void {
    regions = next;
    listeners.tell();
  }

  async function change(id: string, fields: Partial<LiveRegion>): Promise<void> {
    publish(regions.map((region) => (region.id === id ? { ...region, ...fields } : region)));
    if (find(id)) await noteOf(id).write(regionSchema.parse(find(id)));
  }

  /** Removes damaged tiles, so that the map draws coarser ones there until they are fetched again. */
  async function check(id: string): Promise<void> {
    const damaged = await damagedTiles(files, regionFolder(id), () => !!find(id));
    const region = find(id);
    if (!region) return;
    if (damaged.length > 0 && region.status === 'complete') await change(id, RUNNING);
    for (const path of damaged) await files.remove(path);
    await change(id, { stored: Math.max(0, region.stored - damaged.length), checked: true });
  }

  async function download(region: Region, from: MapboxAccess, stop: AbortController): Promise<void> {
    const { id } = region;
    let news: Partial<LiveRegion> = { checked: false };
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The saved progress only avoids a count at start-up: the tiles are counted again on resuming.
    function report(more?: Partial<LiveRegion>): Promise<void> {
      const fields = { ...news, ...more };
      clearTimeout(timer);
      [news, timer] = [{}, undefined];
      return change(id, fields).catch(() => undefined);
    }
    try {
      const outcome = await fillRegion(region, {
        files,
        stop,
        fetch: (tile) => fetchTile(from, tile, stop.signal),
        async wait() {
          if (!stop.signal.aborted)
            await Promise.all([delay(retryMs, stop.signal), report({ waiting: true })]);
        },
        onTally(tally) {
          news = { ...news, ...tally, waiting: false };
          timer ??= setTimeout(() => report(), REPORT_MS);
        },
      });
      await report(outcome ? { ...outcome, status: 'complete' } : {});
    } catch (cause) {
      await report({ status: 'paused', problem: failureText(cause) });
    }
  }

  function start(id: string): void {
    const region = find(id);
    if (!access || region?.status !== 'downloading' || checks.has(id) || downloads.has(id)) return;
    const stop = new AbortController();
    const over = download(region, access, stop).then(() => {
      downloads.delete(id);
      start(id);
    });
    downloads.set(id, { stop, over });
  }

  function checkThenStart(id: string): void {
    // One that fails is made again at the next launch.
    const over = check(id)
      .catch(() => undefined)
      .then(() => {
        checks.delete(id);
        start(id);
      });
    checks.set(id, over);
  }

  /** A folder with no note is what a kill left of a deletion. One whose note cannot be read is kept. */
  async function clearIfDeleted(id: string): Promise<void> {
    const names = await files.list(regionFolder(id));
    if (!names.some((name) => name.startsWith(NOTE_NAME))) await files.remove(regionFolder(id));
  }

  return {
    regions: () => regions,
    subscribe: listeners.subscribe,
    async load() {
      const ids = await files.list('imagery');
      const found = await Promise.all(ids.map((id) => noteOf(id).read()));
      publish(found.flatMap((region) => region ?? []).sort((a, b) => a.createdAt.localeCompare(b.createdAt)));
      for (const { id, checked } of regions) (checked ? start : checkThenStart)(id);
      for (const id of ids) if (!find(id)) await clearIfDeleted(id);
    },
    connect(next) {
      access = next;
      downloads.forEach(({ stop }) => stop.abort());
      regions.forEach(({ id }) => start(id));
    },
    async add(id, name, area) {
      const createdAt = new Date().toISOString();
      const region: Region = { id, name, ...area, createdAt, ...RUNNING, stored: 0, missing: 0, bytes: 0 };
      await noteOf(id).write(region);
      publish([...regions, region]);
      start(id);
    },
    rename: (id, name) => change(id, { name }),
    pause(id) {
      downloads.get(id)?.stop.abort();
      return change(id, { status: 'paused' });
    },
    resume: (id) => change(id, { ...RUNNING, waiting: false }).finally(() => start(id)),
    retry: (id) => change(id, { ...RUNNING, waiting: false, missing: 0 }).finally(() => start(id)),
    async remove(id) {
      publish(regions.filter((region) => region.id !== id));
      downloads.get(id)?.stop.abort();
      // The note goes first: the tiles can take long, and a kill meanwhile must not bring the region back.
      await noteOf(id).settled();
      await noteOf(id).remove();
      await Promise.all([checks.get(id), downloads.get(id)?.over]);
      await files.remove(regionFolder(id));
    },
  };
}
