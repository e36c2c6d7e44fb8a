import type { Picture } from '@/records/kinds/layer';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import type { OpenProject } from '@/storage/project/openProject';
import type { OnProgress } from '@/util/progress';

import { lonLat } from '../description';
import { cornersOf } from '../imagery/tiles';
import { COMPOSITE_NAMES, type Scene } from './sceneFile';

/** Gives the layer's name. A scene that the project already has is not added twice. */
export async function addSceneLayer(
  project: OpenProject,
  source: Scene,
  onProgress?: OnProgress,
): Promise<string> {
  const { name, bbox, picture, ...scene } = source;
  const file = await addProjectFile(project, bytesSource(picture), 'png', onProgress);
  const held = project
    .all('layer')
    .find((layer) => layer.scene?.id === scene.id && layer.pictures[0]?.file === file);
  if (held) return held.name;
  const corners = cornersOf(bbox).map(lonLat) as Picture['corners'];
  const layer = await project.save('layer', project.newId(), {
    name: `${COMPOSITE_NAMES[scene.composite]}, ${name}`,
    type: 'spectral',
    pictures: [{ name, file, corners, opacity: 1 }],
    scene,
  });
  return layer.name;
}
