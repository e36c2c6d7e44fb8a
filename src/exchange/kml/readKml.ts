// Reads a KML or KMZ. A link is followed only to a file inside the same KMZ: nothing is fetched.
import type { Picture } from '@/records/kinds/layer';
import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker, stage } from '@/util/progress';
import { readZip } from '../zip/readZip';

import { cornersOf, partsOf } from './geometry';
import { colorOf, styleReader } from './styles';
import type { Placemark } from './writeKml';
import { attributeOf, child, findAll, textOf, type XmlNode, xmlTree } from './xmlTree';

const MAX_KML_BYTES = 50 * 2 ** 20;
const MAX_KMZ_BYTES = 200 * 2 ** 20;
const TOO_LARGE =
  'It is over the limit of 50 MB of KML, or 200 MB with pictures. Split it, or clip it to your area.';

export type KmlFile = ByteSource & { name: string };

export type Overlay = Omit<Picture, 'file'> & { bytes: Uint8Array; extension: string; drawOrder: number };
export type Skip = 'placemark' | 'part' | 'picture' | 'link' | 'screen';

export interface KmlContent {
  placemarks: Placemark[];
  overlays: Overlay[];
  skipped: Partial<Record<Skip, number>>;
}

interface Bundle {
  /** In lower case, as Windows ignores it. */
  names: string[];
  bytesOf(name: string): Promise<Uint8Array>;
}

const plainPath = (path: string): string => path.replace(/\\/g, '/').toLowerCase();

async function bundleOf(file: KmlFile): Promise<Bundle> {
  if (file.size === 0) throw new Error('It is empty. Copy it to this device again.');
  const [first, second] = await file.read(0, 2);
  if (first !== 0x50 || second !== 0x4b) {
    if (file.size > MAX_KML_BYTES) throw new Error(TOO_LARGE);
    return { names: ['doc.kml'], bytesOf: () => file.read(0, file.size) };
  }
  const entries = new Map([...(await readZip(file))].map(([name, entry]) => [plainPath(name), entry]));
  const names = [...entries.keys()].filter((name) => !name.startsWith('__macosx/'));
  const bytesIn = (some: string[]): number => some.reduce((sum, name) => sum + entries.get(name)!.size, 0);
  if (
    bytesIn(names.filter((name) => name.endsWith('.kml'))) > MAX_KML_BYTES ||
    bytesIn(names) > MAX_KMZ_BYTES
  )
    throw new Error(TOO_LARGE);
  return { names, bytesOf: (name) => entries.get(name)!.bytes() };
}

function linked({ names }: Bundle, from: string, href: string): string | undefined {
  const steps = from.split('/').slice(0, -1);
  for (const step of plainPath(href).split('/')) {
    if (step === '..') steps.pop();
    else if (step !== '.') steps.push(step);
  }
  const spellings = [steps.join('/'), plainPath(href)].flatMap((path) => [path, path.replace(/%20/g, ' ')]);
  return spellings.find((path) => names.includes(path));
}

const DECODE_STEP_BYTES = 256 * 1024;

/** In steps: on a phone the decoder is JavaScript. */
async function decode(bytes: Uint8Array, onProgress: OnProgress): Promise<string> {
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
  return pieces.join('');
}

function attributesOf(placemark: XmlNode): Record<string, string> {
  const cells = findAll(placemark, ['Data', 'SimpleData']);
  return Object.fromEntries(
    cells.map((cell) => [attributeOf(cell, 'name'), (child(cell, 'value') ?? cell).text.trim()]),
  );
}

const FEATURES = ['Placemark', 'GroundOverlay', 'NetworkLink', 'ScreenOverlay', 'PhotoOverlay', 'Tour'];
const PICTURE_TYPES: Record<string, string> = { '137,80': 'png', '255,216': 'jpg' };

export async function readKml(file: KmlFile, onProgress?: OnProgress): Promise<KmlContent> {
  const reading = await afterArrival(file, onProgress);
  const bundle = await bundleOf(file);
  const kmls = bundle.names.filter((name) => name.endsWith('.kml'));
  if (kmls.length === 0) throw new Error('It is a zip file with no KML in it.');
  const content: KmlContent = { placemarks: [], overlays: [], skipped: {} };
  const skip = (what: Skip): void => void (content.skipped[what] = (content.skipped[what] ?? 0) + 1);

  const paceFiles = progressTicker(reading);
  // Every KML in a KMZ is read once, so a link inside it has nothing left to do, and a loop is harmless.
  for (const [index, path] of kmls.entries()) {
    const progress = stage(reading, index / kmls.length, (index + 1) / kmls.length);
    const xml = await decode(await bundle.bytesOf(path), stage(progress, 0, 0.2));
    if (!/<(\w+:)?(kml|Document|Folder|Placemark)[\s>]/.test(xml))
      throw new Error('It is not a KML or KMZ file.');
    const root = await xmlTree(xml, stage(progress, 0.2, 0.5));
    const styleOf = styleReader(root);
    const features = findAll(root, FEATURES);
    const tick = progressTicker(stage(progress, 0.5, 1));

    for (const [done, node] of features.entries()) {
      await tick(done, features.length);
      const name = textOf(node, 'name');
      const link = child(node, 'Link') ?? child(node, 'Url') ?? child(node, 'Icon');
      const target = link && linked(bundle, path, textOf(link, 'href'));
      if (node.name === 'Placemark') {
        const read = partsOf(node);
        const parts = read.flatMap((part) => part ?? []);
        if (parts.length === 0) skip('placemark');
        else {
          read.forEach((part) => part || skip('part'));
          const texts = { name, description: textOf(node, 'description'), attributes: attributesOf(node) };
          content.placemarks.push({ ...texts, parts, ...styleOf(node, parts) });
        }
      } else if (node.name === 'GroundOverlay') {
        const corners = cornersOf(node);
        const bytes = target ? await bundle.bytesOf(target) : new Uint8Array();
        const extension = PICTURE_TYPES[`${bytes[0]},${bytes[1]}`];
        const [opacity, drawOrder] = [colorOf(node)?.opacity ?? 1, Number(textOf(node, 'drawOrder')) || 0];
        if (corners && extension)
          content.overlays.push({ name, corners, opacity, bytes, extension, drawOrder });
        else skip('picture');
      } else if (node.name !== 'NetworkLink') skip('screen');
      else if (!target?.endsWith('.kml') || target === path) skip('link');
    }
    await paceFiles(index + 1, kmls.length);
  }
  content.overlays.sort((a, b) => a.drawOrder - b.drawOrder);
  return content;
}
