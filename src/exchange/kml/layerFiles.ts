// A file becomes a layer in one commit, so a failed or cancelled import adds nothing.
import { inDrawingOrder } from '@/mapping/layers/layerDrawing';
import type { Picture } from '@/records/kinds/layer';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { type OnProgress, progressTicker, stage } from '@/util/progress';
import { counted, countText } from '@/util/wording';
import { zipBytes, type ZipItem } from '../zip/writeZip';

import type { PictureFile } from './pictures';
import { type KmlContent, type KmlFile, readKml, type Skip } from './readKml';
import { kmlText } from './writeKml';

const SKIPS: Record<Skip, [noun: string, why: string, plural?: string]> = {
  placemark: ['placemark', 'with no usable coordinates'],
  part: ['part', 'of a multi-geometry with no usable coordinates'],
  corners: ['ground overlay', 'with no usable corners'],
  pictureMissing: ['ground overlay', 'whose picture is not inside the file'],
  pictureType: ['ground overlay', 'whose picture is not a PNG or JPEG'],
  pictureDamaged: ['ground overlay', 'whose picture is damaged'],
  link: ['link', 'to outside the file'],
  screen: [
    'screen overlay, photo overlay or tour',
    'that a flat map cannot show',
    'screen overlays, photo overlays or tours',
  ],
};

/** "1 imported, 1 skipped: 1 placemark with no usable coordinates." */
function importSummary({ placemarks, overlays, skipped, switchedOff }: KmlContent): string {
  const kinds = Object.entries(skipped) as [Skip, number][];
  const reasons = kinds.map(([kind, count]) => {
    const [noun, why, plural] = SKIPS[kind];
    return `${counted(count, noun, plural)} ${why}`;
  });
  const total = kinds.reduce((sum, [, count]) => sum + count, 0);
  const why = total > 0 ? `: ${reasons.join('; ')}` : '';
  const [was, is] = switchedOff === 1 ? ['was', 'is'] : ['were', 'are'];
  const off =
    switchedOff > 0
      ? ` ${countText(switchedOff)} ${was} switched off in the file, and ${is} shown here.`
      : '';
  return `${countText(placemarks.length + overlays.length)} imported, ${countText(total)} skipped${why}.${off}`;
}

async function storePictures(
  project: OpenProject,
  overlays: KmlContent['overlays'],
  onProgress: OnProgress,
): Promise<Picture[]> {
  const pictures = [...new Set(overlays.map(({ picture }) => picture))];
  const files = new Map<PictureFile, string>();
  for (const [done, picture] of pictures.entries()) {
    const progress = stage(onProgress, done / pictures.length, (done + 1) / pictures.length);
    files.set(
      picture,
      await addProjectFile(project, bytesSource(picture.bytes), picture.extension, progress),
    );
  }
  return overlays.map(({ picture, ...placement }) => ({ ...placement, file: files.get(picture)! }));
}

export async function importLayer(
  project: OpenProject,
  file: KmlFile,
  onProgress?: OnProgress,
): Promise<{ layerId: string; summary: string }> {
  // The layer is a record too.
  const content = await readKml(file, project.allHeads().length + 1, stage(onProgress, 0, 0.6));
  const { placemarks, overlays } = content;
  const summary = importSummary(content);
  if (placemarks.length + overlays.length === 0) throw new Error(`It has nothing to draw. ${summary}`);

  const pictures = await storePictures(project, overlays, stage(onProgress, 0.6, 0.65));
  const layerId = project.newId();
  const name = file.name.replace(/\.km[lz]$/i, '');
  const changes: Change[] = [
    { kind: 'layer', id: layerId, fields: { name, type: 'kmz', pictures, scene: null } },
  ];
  const tick = progressTicker(stage(onProgress, 0.65, 0.7));
  for (let sequence = 0; sequence < placemarks.length; sequence++) {
    const fields = Object.assign(placemarks[sequence], { layerId, sequence });
    // An id from the layer's is as unique as a random one, and asks the phone for no random bytes.
    changes.push({ kind: 'shape', id: `${layerId}-${sequence}`, fields });
    if (sequence % 256 === 0) await tick(sequence, placemarks.length);
  }
  await project.saveAll(changes, stage(onProgress, 0.7, 1));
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
