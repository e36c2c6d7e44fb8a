import { type MapboxAccess, satelliteTileTemplate } from '../overlays';
import type { Tile } from './tiles';

/** Worth trying again without the user: no connection, a server fault, or a page in place of a picture. */
export class Unreachable extends Error {}

const TIMEOUT_MS = 60_000;

const REFUSALS: Record<number, string> = {
  401: 'Mapbox refused the token (401). Check it in Settings, then resume.',
  403: 'Mapbox does not let this token fetch imagery (403). Check it in Settings, then resume.',
  429: 'Mapbox is limiting requests (429). Wait a few minutes, then resume.',
};

function isWholePicture(bytes: Uint8Array): boolean {
  const [head, tail] = [bytes.subarray(0, 4), bytes.subarray(-16)].map((part) =>
    String.fromCharCode(...part),
  );
  if (head.startsWith('\xff\xd8\xff')) return tail.includes('\xff\xd9');
  return head === '\x89PNG' && tail.includes('IEND');
}

/** Null where the provider has no such tile. */
export async function fetchTile(access: MapboxAccess, { zoom, x, y }: Tile): Promise<Uint8Array | null> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const address = satelliteTileTemplate(access).replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
  const { status, bytes } = await fetch(address, { signal: abort.signal })
    .then(async (response) => ({
      status: response.status,
      bytes: new Uint8Array(await response.arrayBuffer()),
    }))
    .catch(() => Promise.reject(new Unreachable()))
    .finally(() => clearTimeout(timer));

  if (status === 200 && isWholePicture(bytes)) return bytes;
  if (status === 404) return null;
  if (status < 400 || status === 408 || status >= 500) throw new Unreachable();
  throw new Error(REFUSALS[status] ?? `Mapbox refused the request (${status}). Try other zoom levels.`);
}
