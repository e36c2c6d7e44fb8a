// Reads a KML or KMZ into shapes and overlays, and counts what it leaves out.
import { PLAIN_STYLE, vertexCount } from '@/mapping/layers/shapes';
import type { Picture } from '@/records/kinds/layer';
import { fileLimitProblem, projectLimitProblem } from '@/records/limits';
import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker, stage } from '@/util/progress';

import { cornersOf, partsOf } from './geometry';
import { type Bundle, bundleOf, isKml, kmlTextOf, linkedPath } from './kmlBundle';
import { checkLimit } from './limits';
import { type PictureFault, type PictureFile, readPicture } from './pictures';
import { colorOf, type KmlStyle, ownStyleOf, shapeStyle, styleIn } from './styles';
import type { Placemark } from './writeKml';
import { attributeOf, child, findAll, flagOf, readElements, textOf, type XmlNode } from './xmlElements';

export type KmlFile = ByteSource & { name: string };

type Placement = Omit<Picture, 'file'>;
export type Skip = 'placemark' | 'part' | 'corners' | 'pictureMissing' | PictureFault | 'link' | 'screen';

export interface KmlContent {
  placemarks: Placemark[];
  /** Lowest first. Those of one picture share its object. */
  overlays: (Placement & { picture: PictureFile })[];
  skipped: Partial<Record<Skip, number>>;
  /** How many of the placemarks and overlays the file hides. */
  switchedOff: number;
}

const STYLES = ['Style', 'StyleMap', 'CascadingStyle'];
const FEATURES = ['Placemark', 'GroundOverlay', 'NetworkLink', 'ScreenOverlay', 'PhotoOverlay', 'Tour'];

function attributesOf(placemark: XmlNode): Record<string, string> {
  const cells = findAll(placemark, ['Data', 'SimpleData']);
  return Object.fromEntries(
    cells.map((cell) => [attributeOf(cell, 'name'), (child(cell, 'value') ?? cell).text.trim()]),
  );
}

/** Gathers the content of a bundle's KML files, and then their pictures. */
class ContentReader {
  readonly content: KmlContent = { placemarks: [], overlays: [], skipped: {}, switchedOff: 0 };
  private readonly overlays: { placement: Placement; path: string; drawOrder: number; off: boolean }[] = [];
  private vertices = 0;

  constructor(private readonly bundle: Bundle) {}

  async readFeatures(path: string, xml: string, onProgress: OnProgress): Promise<void> {
    const sharedStyles = new Map<string, KmlStyle>();
    const styled: { placemark: Placemark; style: KmlStyle }[] = [];
    const foldersOff = new WeakSet<XmlNode>();
    const share = (style?: XmlNode): void => {
      const id = style && attributeOf(style, 'id');
      if (id) sharedStyles.set(id, styleIn(style));
    };
    const takeFeature = (node: XmlNode, folders: readonly XmlNode[]): void => {
      const off = flagOf(child(node, 'visibility')) === false || folders.some((each) => foldersOff.has(each));
      if (node.name === 'Placemark') {
        share(ownStyleOf(node));
        const placemark = this.addPlacemark(node, off);
        if (placemark) styled.push({ placemark, style: styleIn(node) });
        return;
      }
      const link = child(node, 'Link') ?? child(node, 'Url') ?? child(node, 'Icon');
      const target = link && linkedPath(this.bundle, path, textOf(link, 'href'));
      if (node.name === 'GroundOverlay') this.addOverlay(node, target, off);
      else if (node.name !== 'NetworkLink') this.skip('screen');
      // Every KML in a KMZ is read once, so a link to one has nothing left to do, and a loop is harmless.
      else if (!target || !isKml(target) || target === path) this.skip('link');
    };
    await readElements(
      xml,
      [...FEATURES, ...STYLES, 'visibility'],
      (node, folders) => {
        if (FEATURES.includes(node.name)) takeFeature(node, folders);
        else if (STYLES.includes(node.name)) share(node);
        else if (!flagOf(node)) foldersOff.add(folders[folders.length - 1]);
      },
      stage(onProgress, 0, 0.9),
    );
    // Only now, since a style may come after the placemarks that name it.
    const tick = progressTicker(stage(onProgress, 0.9, 1));
    for (let done = 0; done < styled.length; done++) {
      const { placemark, style } = styled[done];
      Object.assign(placemark, shapeStyle(style, sharedStyles, placemark.parts));
      if (done % 256 === 0) await tick(done, styled.length);
    }
  }

  async readPictures(onProgress: OnProgress): Promise<void> {
    const tick = progressTicker(onProgress);
    const pictures = new Map<string, PictureFile | PictureFault>();
    let pixels = 0;
    this.overlays.sort((a, b) => a.drawOrder - b.drawOrder);
    for (const [done, { placement, path, off }] of this.overlays.entries()) {
      const picture = pictures.get(path) ?? (await readPicture(this.bundle.get(path)!));
      pictures.set(path, picture);
      if (typeof picture === 'string') this.skip(picture);
      else {
        checkLimit('overlayPixels', (pixels += picture.pixels));
        this.content.overlays.push({ ...placement, picture });
        if (off) this.content.switchedOff++;
      }
      await tick(done + 1, this.overlays.length);
    }
  }

  private addPlacemark(node: XmlNode, off: boolean): Placemark | undefined {
    const read = partsOf(node);
    const parts = read.filter((part) => part !== null);
    if (parts.length === 0) return void this.skip('placemark');
    if (parts.length < read.length) this.skip('part', read.length - parts.length);
    const vertices = vertexCount(parts);
    checkLimit('shapeVertices', vertices);
    checkLimit('vertices', (this.vertices += vertices));
    const placemark = {
      name: textOf(node, 'name'),
      description: textOf(node, 'description'),
      attributes: attributesOf(node),
      // A filtered array keeps room to grow, which would double the memory of a point.
      parts: parts.slice(),
      ...PLAIN_STYLE,
    };
    this.content.placemarks.push(placemark);
    if (off) this.content.switchedOff++;
    return placemark;
  }

  private addOverlay(node: XmlNode, path: string | undefined, off: boolean): void {
    const corners = cornersOf(node);
    if (!corners || !path) return this.skip(corners ? 'pictureMissing' : 'corners');
    const placement = { name: textOf(node, 'name'), corners, opacity: colorOf(node)?.opacity ?? 1 };
    this.overlays.push({ placement, path, drawOrder: Number(textOf(node, 'drawOrder')) || 0, off });
    checkLimit('overlays', this.overlays.length);
  }

  private skip(what: Skip, count = 1): void {
    this.content.skipped[what] = (this.content.skipped[what] ?? 0) + count;
  }
}

async function placemarkCount(xml: string, onProgress: OnProgress): Promise<number> {
  const [start, tick] = [/<(?:[^\s<>/:]+:)?Placemark[\s>]/g, progressTicker(onProgress)];
  let count = 0;
  while (start.test(xml)) if (++count % 64 === 0) await tick(start.lastIndex, xml.length);
  return count;
}

/** `heldCount` is how many records the project would have without the file's shapes. */
export async function readKml(file: KmlFile, heldCount = 0, onProgress?: OnProgress): Promise<KmlContent> {
  const reading = await afterArrival(file, onProgress);
  const bundle = await bundleOf(file);
  const paths = [...bundle.keys()].filter(isKml);
  async function forEachKml(
    progress: OnProgress,
    work: (path: string, onProgress: OnProgress) => Promise<void>,
  ): Promise<void> {
    const tick = progressTicker(progress);
    for (const [done, path] of paths.entries()) {
      await work(path, stage(progress, done / paths.length, (done + 1) / paths.length));
      await tick(done + 1, paths.length);
    }
  }

  // Shapes are counted first, so that too many are refused before memory is spent on them.
  const texts = new Map<string, string>();
  let shapeCount = 0;
  await forEachKml(stage(reading, 0, 0.2), async (path, progress) => {
    const xml = await kmlTextOf(bundle.get(path)!, stage(progress, 0, 0.7));
    texts.set(path, xml);
    shapeCount += await placemarkCount(xml, stage(progress, 0.7, 1));
  });
  const problem = fileLimitProblem(shapeCount, 'shapes') ?? projectLimitProblem(heldCount, shapeCount);
  if (problem) throw new Error(problem);

  const reader = new ContentReader(bundle);
  await forEachKml(stage(reading, 0.2, 0.85), (path, progress) =>
    reader.readFeatures(path, texts.get(path)!, progress),
  );
  await reader.readPictures(stage(reading, 0.85, 1));
  return reader.content;
}
