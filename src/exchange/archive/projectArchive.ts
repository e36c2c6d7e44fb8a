// A whole project's archive, with the view that travels in it.
import { z } from 'zod';

import { FIRST_VIEW, layerViewSchema } from '@/mapping/layers/layerView';
import { SidecarFile } from '@/storage/files/sidecarFile';
import { periodText } from '@/storage/journal/damageReport';
import type { ArchiveScope } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import type { OnProgress } from '@/util/progress';
import {
  type Choices,
  FIRST_VISIBILITY,
  type MarkerKind,
  type Visibility,
  visibilitySchema,
} from '@/visibility/view';

import { type ArchiveOrder, writeArchive, type WrittenArchive } from './writeArchive';

/** A view that cannot be read shows everything: it never stops a merge. */
export const carriedViewSchema = z
  .object({ visibility: visibilitySchema.catch(FIRST_VISIBILITY), layers: layerViewSchema.catch(FIRST_VIEW) })
  .catch({ visibility: FIRST_VISIBILITY, layers: FIRST_VIEW });

export async function writeProjectArchive(
  project: OpenProject,
  scope: ArchiveScope,
  onProgress?: OnProgress,
): Promise<WrittenArchive & Pick<ArchiveOrder, 'versions'>> {
  const stored = (name: string): Promise<unknown> =>
    new SidecarFile(project.files, `${project.folder}/${name}`, z.unknown()).read();
  const view = carriedViewSchema.parse({
    visibility: await stored('visibility'),
    layers: await stored('layers'),
  });
  const versions = project.allHeads();
  const order: ArchiveOrder = { content: 'project', name: project.settings.name, scope, versions, view };
  const { parts, faults } = await writeArchive(project, order, onProgress);
  const { loss } = project.damage;
  if (loss) faults.unshift(`Any work saved ${periodText(loss)} that damage took. Keep your earlier archives`);
  return { parts, faults, versions };
}

/** Records that are new here arrive hidden or pinned as they were. Switches and filters stay this device's. */
export function withArrivingMarkers(
  own: Visibility,
  theirs: Visibility,
  isNew: (id: string) => boolean,
): Visibility {
  const joined = (kind: MarkerKind): Choices => {
    const [mine, carried] = [own.view.choices[kind], theirs.view.choices[kind]];
    return {
      ...mine,
      hiddenIds: mine.hiddenIds.concat(carried.hiddenIds.filter(isNew)),
      pinnedIds: mine.pinnedIds.concat(carried.pinnedIds.filter(isNew)),
    };
  };
  return { ...own, view: { ...own.view, choices: { point: joined('point'), hole: joined('hole') } } };
}
