import { useEffect, useMemo, useState } from 'react';

import { useFilesRevision, useFromProject, useProject, useRecords } from '@/hooks/project/useProject';
import { useRemoveRecord } from '@/hooks/project/useRemoveRecord';
import { useAppState } from '@/hooks/useAppState';
import { type MapDescription, stacked } from '@/mapping/description';
import { picturesMap, shapesMap } from '@/mapping/layers/layerDrawing';
import { placesOf } from '@/mapping/layers/shapes';
import { fieldsOf, type Stored } from '@/records/register';
import { counted } from '@/util/wording';

import type { LayerEntry } from './entry';

type Layer = Stored<'layer'>;
type Shapes = readonly Stored<'shape'>[];

const ICONS = { kmz: 'document-outline', drawing: 'pencil', spectral: 'color-filter-outline' } as const;

function detailOf({ scene, pictures }: Layer, shapeCount: number): string {
  if (scene) return `${scene.synthetic ? 'Synthetic scene' : 'Scene'} of ${scene.date}`;
  const shapes = shapeCount > 0 || pictures.length === 0 ? [counted(shapeCount, 'shape')] : [];
  return [...shapes, ...(pictures.length > 0 ? [counted(pictures.length, 'picture')] : [])].join(', ');
}

function usePictureAddresses(layers: readonly Layer[]): Record<string, string> {
  const { files, folder } = useProject();
  const filesRevision = useFilesRevision();
  const [addresses, setAddresses] = useState<Record<string, string>>({});
  useEffect(() => {
    const paths = new Set(layers.flatMap(({ pictures }) => pictures.map(({ file }) => file)));
    // A picture may be in a part of an archive that has not been merged yet.
    const found = [...paths].map(async (path) => [
      path,
      await files.uriOf(`${folder}/${path}`).catch(() => ''),
    ]);
    void Promise.all(found).then((pairs) => setAddresses(Object.fromEntries(pairs)));
  }, [files, folder, layers, filesRevision]);
  return addresses;
}

const drawnShapes = new WeakMap<Shapes, { leftOut?: string; description: MapDescription }>();

/** Cached, so that saving one layer does not resend the others to the map. */
function shapesPart(layerId: string, shapes: Shapes, editedId?: string): MapDescription[] {
  if (shapes.length === 0) return [];
  const leftOut = shapes.find(({ id }) => id === editedId)?.id;
  const last = drawnShapes.get(shapes);
  if (last && last.leftOut === leftOut) return [last.description];
  const description = shapesMap(
    layerId,
    shapes.filter(({ id }) => id !== leftOut),
  );
  drawnShapes.set(shapes, { leftOut, description });
  return [description];
}

export function useStoredLayers(): LayerEntry[] {
  const project = useProject();
  const layers = useRecords('layer');
  const revision = useFromProject((open) => open.revisionOf('shape'));
  const addresses = usePictureAddresses(layers);
  // The shape being edited is drawn by the editor instead.
  const editedId = useAppState((state) => state.drawing?.shapeId);
  const remove = useRemoveRecord();

  const drawn = useMemo(
    () =>
      [...layers]
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .map((layer) => {
          const shapes = revision >= 0 ? project.childrenOf('shape', layer.id) : [];
          const pictures = picturesMap(layer.id, layer.pictures, addresses);
          return {
            layer,
            shapes,
            description: stacked([pictures, ...shapesPart(layer.id, shapes, editedId)]),
          };
        }),
    [project, layers, revision, addresses, editedId],
  );

  return drawn.map(({ layer, shapes, description }) => ({
    id: layer.id,
    name: layer.name,
    detail: detailOf(layer, shapes.length),
    icon: ICONS[layer.type],
    tier: layer.pictures.length > 0 ? 'pictures' : 'shapes',
    description,
    places: () => placesOf(shapes, layer.pictures),
    rename: (name) => project.save('layer', layer.id, { ...fieldsOf(layer), name }),
    remove: () => remove(layer),
  }));
}
