// The files say what has been fetched: a tile appears whole or not at all, and one that the provider
// lacks leaves an empty marker. So a kill at any moment costs only the tiles in flight.
import { type FileStore, writeFile, writeWhole } from '@/storage/files/fileStore';
import { progressTicker } from '@/util/progress';
import { counted } from '@/util/wording';

import { NoAnswer, TileFault } from './fetchTile';
import { MAX_REGION_BYTES, type Region, regionFolder, RESERVED_BYTES } from './region';
import { type Tile, tilesOf } from './tiles';

type Tally = Pick<Region, 'stored' | 'missing' | 'bytes'>;

interface Job {
  files: FileStore;
  /** Ends the requests in flight too. */
  stop: AbortController;
  fetch(tile: Tile): Promise<Uint8Array | null>;
  /** Called when there seems to be no connection. Resolves when it is time to try again. */
  wait(): Promise<void>;
  onTally(tally: Tally): void;
}

const AT_ONCE = 4;

/**
 * A tile that fails holds up no other. Those are tried again in rounds, for as long as a round gains one
 * or the provider is out of reach. Null if it was stopped.
 */
export async function fillRegion(
  region: Region,
  { files, stop, fetch, wait, onTally }: Job,
): Promise<(Tally & Pick<Region, 'problem'>) | null> {
  const tally: Tally = { stored: 0, missing: 0, bytes: 0 };
  // A phone's file calls are synchronous, and would freeze the screen.
  const tick = progressTicker();
  let unansweredInARow = 0;

  async function download(tile: Tile, stem: string): Promise<number | null> {
    if ((await files.freeBytes()) < RESERVED_BYTES)
      throw new Error('The storage is nearly full. Free some space, then resume.');
    const picture = await fetch(tile);
    unansweredInARow = 0;
    if (!picture) return writeFile(files, `${stem}.none`, '').then(() => null);
    await keep(picture.length, () => writeWhole(files, `${stem}.jpg`, (write) => write(picture)));
    return picture.length;
  }

  async function keep(bytes: number, write: () => Promise<void>): Promise<void> {
    if (tally.bytes + bytes > MAX_REGION_BYTES)
      throw new Error('The region has reached its limit of 2 GB. Download the rest as another region.');
    // Counted first, as other tiles are being written too.
    tally.bytes += bytes;
    await write().catch((cause) => {
      tally.bytes -= bytes;
      throw cause;
    });
  }

  /** Only as many markers are believed as the region counts, so clearing the count asks for those tiles again. */
  async function isKnownMissing(stem: string): Promise<boolean> {
    return tally.missing < region.missing && (await files.sizeOf(`${stem}.none`)) !== null;
  }

  async function account(tile: Tile): Promise<void> {
    const stem = `${regionFolder(region.id)}/${tile.zoom}/${tile.x}/${tile.y}`;
    let size = await files.sizeOf(`${stem}.jpg`);
    if (size === 0) size = await files.remove(`${stem}.jpg`).then(() => null);
    tally.bytes += size ?? 0;
    if (size === null && !(await isKnownMissing(stem))) size = await download(tile, stem);
    tally[size === null ? 'missing' : 'stored']++;
    // Progress does not run backwards while earlier tiles are counted again.
    if (tally.stored + tally.missing >= region.stored + region.missing) onTally({ ...tally });
    await tick(0, 0);
  }

  async function round(tiles: Iterator<Tile>): Promise<Map<Tile, TileFault>> {
    const failed = new Map<Tile, TileFault>();
    const refusals: unknown[] = [];
    async function work(): Promise<void> {
      for (let next = tiles.next(); !next.done && !stop.signal.aborted; next = tiles.next()) {
        try {
          await account(next.value);
        } catch (cause) {
          if (!(cause instanceof TileFault)) {
            refusals.push(cause);
            return stop.abort();
          }
          failed.set(next.value, cause);
          if (cause instanceof NoAnswer && ++unansweredInARow >= AT_ONCE) await wait();
        }
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    if (refusals.length > 0) throw refusals[0];
    return failed;
  }

  let failed = await round(tilesOf(region));
  while (failed.size > 0 && !stop.signal.aborted) {
    const tried = failed.size;
    failed = await round(failed.keys());
    if (failed.size < tried) continue;
    if (![...failed.values()].some((fault) => fault instanceof NoAnswer)) break;
    await wait();
  }
  if (stop.signal.aborted) return null;
  const [fault] = failed.values();
  return {
    ...tally,
    problem: fault ? `${counted(failed.size, 'tile')} failed with ${fault.message}.` : null,
  };
}
