import { type MapboxAccess, satelliteTileTemplate } from '../overlays';
import { isWholePicture } from './tileFiles';
import type { Tile } from './tiles';

/** This tile did not arrive, but others may. The message is the cause, in a few words. */
export class TileFault extends Error {}

/** Nothing came from the provider: no connection, a silence, or a network's sign-in page. */
export class NoAnswer extends TileFault {}

const TIMEOUT_MS = 60_000;

const REFUSALS: Record<number, string> = {
  401: 'Mapbox refused the token (401). Check it in Settings, then resume.',
  403: 'Mapbox does not let this token fetch imagery (403). Check it in Settings, then resume.',
  429: 'Mapbox is limiting requests (429). Wait a few minutes, then resume.',
};

interface Answer {
  status: number;
  bytes: Uint8Array;
}

function answerFrom(address: string, signal: AbortSignal): Promise<Answer> {
  const request = new AbortController();
  const giveUp = (): void => request.abort();
  const timer = setTimeout(giveUp, TIMEOUT_MS);
  signal.addEventListener('abort', giveUp);
  return new Promise<Answer>((resolve, reject) => {
    const fail = (): void => reject(new NoAnswer());
    // On Android, Expo's fetch never settles the read of a body that was cut off or aborted.
    request.signal.addEventListener('abort', fail);
    if (signal.aborted) return giveUp();
    fetch(address, { signal: request.signal })
      .then(async (response) => ({
        status: response.status,
        bytes: new Uint8Array(await response.arrayBuffer()),
      }))
      .then(resolve, fail);
  }).finally(() => {
    clearTimeout(timer);
    signal.removeEventListener('abort', giveUp);
  });
}

const isWebPage = (bytes: Uint8Array): boolean => /^\s*</.test(String.fromCharCode(...bytes.subarray(0, 64)));

/** Null where the provider has no such tile. */
export async function fetchTile(
  access: MapboxAccess,
  { zoom, x, y }: Tile,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const address = satelliteTileTemplate(access).replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
  const { status, bytes } = await answerFrom(address, signal);
  if (status === 200 && isWholePicture(bytes)) return bytes;
  if (status === 404) return null;
  if (status < 400) throw isWebPage(bytes) ? new NoAnswer() : new TileFault('a damaged picture');
  if (status === 408 || status >= 500) throw new TileFault(`a server error (${status})`);
  throw new Error(REFUSALS[status] ?? `Mapbox refused the request (${status}). Try other zoom levels.`);
}
