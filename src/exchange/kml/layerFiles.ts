// A file becomes a layer in one commit, so a failed or cancelled import adds nothing.
import { inDrawingOrder } from '@/mapping/layers/layerDrawing';
import type { Picture } from '@/records/kinds/layer';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';
import { counted } from '@/util/wording';
import { zipBytes, type ZipItem } from '../zip/writeZip';

import { type KmlContent, type KmlFile, readKml, type Skip } from './readKml';
import { kmlText } from './writeKml';

const SKIPS: Record<Skip, [noun: string, why: string, plural?: string]> = {
  placemark: ['placemark', 'with no usable coordinates'],
  part: ['part', 'of a multi-geometry with no usable coordinates'],
  picture: ['ground overlay', 'with no corners, or no PNG or JPEG inside the file'],
  link: ['link', 'to outside the file'],
  screen: ['screen overlay or tour', 'with no place on the map', 'screen overlays or tours'],
};

/** "1 imported, 1 skipped: 1 placemark with no usable coordinates." */
function importSummary({ placemarks, overlays, skipped }: KmlContent): string {
  const kinds = Object.entries(skipped) as [Skip, number][];
  const reasons = kinds.map(([kind, count]) => {
    const [noun, why, plural] = SKIPS[kind];
    return `${counted(count, noun, plural)} ${why}`;
  });
  const total = kinds.reduce((sum, [, count]) => sum + count, 0);
  const why = total > 0 ? `: ${reasons.join('; ')}` : '';
  return `${placemarks.length + overlays.length} imported, ${total} skipped${why}.`;
}

export async function importLayer(
  project: OpenProject,
  file: KmlFile,
  onProgress?: OnProgress,
): Promise<{ layerId: string; summary: string }> {
  const content = await readKml(file, stage(onProgress, 0, 0.6));
  const { placemarks, overlays } = content;
  const summary = importSummary(content);
  if (placemarks.length + overlays.length === 0) throw new Error(`It has nothing to draw. ${summary}`);

  const pictures: Picture[] = [];
  for (const [index, { name, corners, opacity, bytes, extension }] of overlays.entries()) {
    const progress = stage(
      stage(onProgress, 0.6, 0.7),
      index / overlays.length,
      (index + 1) / overlays.length,
    );
    const stored = await addProjectFile(project, bytesSource(bytes), extension, progress);
    pictures.push({ name, corners, opacity, file: stored });
  }
  const layerId = project.newId();
  const name = file.name.replace(/\.km[lz]$/i, '');
  const shapes = placemarks.map(
    // An id from the layer's is as unique as a random one, and asks the phone for no random bytes.
    (mark, sequence): Change => ({
      kind: 'shape',
      id: `${layerId}-${sequence}`,
      fields: { ...mark, layerId, sequence },
    }),
  );
  await project.saveAll(
    [{ kind: 'layer', id: layerId, fields: { name, type: 'kmz', pictures, scene: null } }, ...shapes],
    stage(onProgress, 0.7, 1),
  );
  return { layerId, summary };
}

export async function layerKmz(
  project: OpenProject,
  layerId: string,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const { name, pictures } = project.get('layer', layerId)!;
  const placemarks = inDrawingOrder(project.childrenOf('shape', layerId));
  const kml = await kmlText(name, [{ name, placemarks, pictures }], stage(onProgress, 0, 0.5));
  // Nothing is deflated, which takes a phone half a minute for the largest layer.
  const items: ZipItem[] = [{ name: 'doc.kml', content: kml }];
  for (const file of new Set(pictures.map((picture) => picture.file)))
    items.push({ name: file, content: await project.files.readBytes(`${project.folder}/${file}`) });
  return zipBytes(items, stage(onProgress, 0.5, 1));
}
