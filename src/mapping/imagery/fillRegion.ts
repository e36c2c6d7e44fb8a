// The files alone say what has been fetched: a tile appears whole or not at all, and one that the
// provider lacks leaves an empty marker. So a kill at any moment costs only the tiles in flight.
import { type FileStore, writeFile, writeWhole } from '@/storage/files/fileStore';

import { MAX_REGION_BYTES, type Region, regionFolder, RESERVED_BYTES } from './region';
import { type Tile, tilesOf } from './tiles';

type Tally = Pick<Region, 'stored' | 'missing' | 'bytes'>;

interface Job {
  files: FileStore;
  fetch(tile: Tile): Promise<Uint8Array | null>;
  wanted(): boolean;
  onTally(tally: Tally): void;
}

const AT_ONCE = 4;
const TILES_BETWEEN_PAUSES = 50;

/** True once every tile is accounted for. Tiles in flight are kept, also after a pause or a failure. */
export async function fillRegion(region: Region, { files, fetch, wanted, onTally }: Job): Promise<boolean> {
  const tally: Tally = { stored: 0, missing: 0, bytes: 0 };
  const failures: unknown[] = [];
  const tiles = tilesOf(region);
  let finished = false;

  async function download(tile: Tile, stem: string): Promise<number | null> {
    if ((await files.freeBytes()) < RESERVED_BYTES)
      throw new Error('The storage is nearly full. Free some space, then resume.');
    const picture = await fetch(tile);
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

  async function account(tile: Tile): Promise<void> {
    const stem = `${regionFolder(region.id)}/${tile.zoom}/${tile.x}/${tile.y}`;
    let size = await files.sizeOf(`${stem}.jpg`);
    tally.bytes += size ?? 0;
    if (size === null && (await files.sizeOf(`${stem}.none`)) === null) size = await download(tile, stem);
    tally[size === null ? 'missing' : 'stored']++;
    const seen = tally.stored + tally.missing;
    // Progress does not run backwards while earlier tiles are counted again.
    if (seen >= region.stored + region.missing) onTally({ ...tally });
    // A phone's file calls are synchronous, and would freeze the screen.
    if (seen % TILES_BETWEEN_PAUSES === 0) await new Promise((resolve) => setTimeout(resolve));
  }

  async function work(): Promise<void> {
    while (failures.length === 0 && wanted() && !finished) {
      const next = tiles.next();
      if (next.done) finished = true;
      else await account(next.value).catch((cause) => failures.push(cause));
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
  return finished;
}
