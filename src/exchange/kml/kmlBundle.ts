// The files in a KMZ, or a lone KML. A link is followed only to one of them: nothing is fetched.
import type { ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';
import { readZip, type ZipEntry } from '../zip/readZip';

import { checkLimit } from './limits';

export type BundledFile = Pick<ZipEntry, 'size' | 'bytes'>;
/** By path, as `plainPath` spells it. */
export type Bundle = ReadonlyMap<string, BundledFile>;

/** Windows ignores letter case, and macOS stores an accent apart from its letter. */
const plainPath = (path: string): string => path.replace(/\\/g, '/').normalize().toLowerCase();

export const isKml = (path: string): boolean => path.endsWith('.kml');

export async function bundleOf(source: ByteSource): Promise<Bundle> {
  if (source.size === 0) throw new Error('It is empty. Copy it to this device again.');
  const bundle = new Map<string, BundledFile>();
  if (String.fromCharCode(...(await source.read(0, 2))) === 'PK') {
    for (const [name, entry] of await readZip(source))
      if (!name.startsWith('__MACOSX/')) bundle.set(plainPath(name), entry);
  } else bundle.set('doc.kml', { size: source.size, bytes: () => source.read(0, source.size) });

  const paths = [...bundle.keys()];
  if (!paths.some(isKml)) throw new Error('It is a zip file with no KML in it.');
  const bytesIn = (some: string[]): number => some.reduce((sum, path) => sum + bundle.get(path)!.size, 0);
  checkLimit('kmlBytes', bytesIn(paths.filter(isKml)));
  checkLimit('kmzBytes', bytesIn(paths));
  return bundle;
}

function unescaped(href: string): string {
  return href.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** The path that a link in the file `from` leads to. Programs write it as a URL or as a plain name. */
export function linkedPath(bundle: Bundle, from: string, href: string): string | undefined {
  const spellings = [href, unescaped(href)].map(plainPath).flatMap((path) => {
    const steps = from.split('/').slice(0, -1);
    for (const step of path.split('/')) {
      if (step === '..') steps.pop();
      else if (step !== '.') steps.push(step);
    }
    return [steps.join('/'), path];
  });
  return spellings.find((path) => bundle.has(path));
}

const DECODE_STEP_BYTES = 256 * 1024;

/** In steps: on a phone the decoder is JavaScript. */
export async function kmlTextOf(file: BundledFile, onProgress: OnProgress): Promise<string> {
  const bytes = await file.bytes();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tick = progressTicker(onProgress);
  const pieces: string[] = [];
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + DECODE_STEP_BYTES;
    // The two bytes of a Windows line end stay together.
    if (bytes[end] === 0x0a) end++;
    try {
      const piece = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
      pieces.push(piece.replace(/\r\n?/g, '\n'));
    } catch {
      throw new Error('It is not a KML in UTF-8. Open it in Google Earth or QGIS, and save it again.');
    }
    await tick(start, bytes.length);
  }
  const text = pieces.join('');
  if (!/<(\w+:)?(kml|Document|Folder|Placemark)[\s>]/.test(text))
    throw new Error('It is not a KML or KMZ file.');
  return text;
}
