import { failureText } from '@/storage/files/failure';
import type { FileStore } from '@/storage/files/fileStore';
import { SidecarFile } from '@/storage/files/sidecarFile';
import { Listeners } from '@/util/listeners';

import type { MapboxAccess } from '../overlays';
import { fetchTile, Unreachable } from './fetchTile';
import { fillRegion } from './fillRegion';
import { type Region, regionFolder, regionSchema } from './region';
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
  remove(id: string): Promise<void>;
}

const REPORT_MS = 250;

export function tileDownloader(files: FileStore, retryMs = 10_000): ImageryDownloader {
  let regions: readonly LiveRegion[] = [];
  let access: MapboxAccess | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const notes = new Map<string, SidecarFile<Region>>();
  const running = new Map<string, Promise<void>>();
  const listeners = new Listeners();

  const find = (id: string): LiveRegion | undefined => regions.find((region) => region.id === id);
  const wanted = (id: string): boolean => access !== null && find(id)?.status === 'downloading';

  function noteOf(id: string): SidecarFile<Region> {
    if (!notes.has(id)) notes.set(id, new SidecarFile(files, `${regionFolder(id)}/region`, regionSchema));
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

  async function run(region: Region): Promise<void> {
    const { id } = region;
    let latest: Partial<LiveRegion> = {};
    let reportedAt = 0;
    // The saved progress only avoids a count at start-up: the tiles are counted again on resuming.
    const report = (): Promise<void> => change(id, latest).catch(() => undefined);
    const from = access!;
    try {
      const complete = await fillRegion(region, {
        files,
        fetch: (tile) => fetchTile(from, tile),
        wanted: () => wanted(id) && access === from,
        onTally(tally) {
          latest = { ...tally, waiting: false };
          if (Date.now() - reportedAt < REPORT_MS) return;
          reportedAt = Date.now();
          void report();
        },
      });
      if (complete) latest.status = 'complete';
    } catch (cause) {
      if (cause instanceof Unreachable) latest.waiting = true;
      else latest = { ...latest, status: 'paused', problem: failureText(cause) };
    }
    await report();
  }

  function start(id: string): void {
    if (running.has(id) || !wanted(id)) return;
    const job = run(find(id)!).then(() => {
      running.delete(id);
      if (!find(id)?.waiting) return start(id);
      clearTimeout(retry);
      if (access) retry = setTimeout(startAll, retryMs);
    });
    running.set(id, job);
  }

  function startAll(): void {
    regions.forEach(({ id }) => start(id));
  }

  return {
    regions: () => regions,
    subscribe: listeners.subscribe,
    async load() {
      const found = await Promise.all((await files.list('imagery')).map((id) => noteOf(id).read()));
      publish(found.flatMap((region) => region ?? []).sort((a, b) => a.createdAt.localeCompare(b.createdAt)));
      startAll();
    },
    connect(next) {
      access = next;
      clearTimeout(retry);
      startAll();
    },
    async add(id, name, area) {
      const createdAt = new Date().toISOString();
      const region: Region = {
        id,
        name,
        ...area,
        createdAt,
        status: 'downloading',
        problem: null,
        stored: 0,
        missing: 0,
        bytes: 0,
      };
      await noteOf(id).write(region);
      publish([...regions, region]);
      start(id);
    },
    rename: (id, name) => change(id, { name }),
    pause: (id) => change(id, { status: 'paused' }),
    async resume(id) {
      await change(id, { status: 'downloading', problem: null, waiting: false }).finally(() => start(id));
    },
    async remove(id) {
      publish(regions.filter((region) => region.id !== id));
      await running.get(id);
      await noteOf(id).settled();
      await files.remove(regionFolder(id));
    },
  };
}
