// Brings maplibre from one description to the next, touching only what differs.
import type { AddLayerObject, GeoJSONSource, Map as LibreMap } from 'maplibre-gl';

import type { MapDescription, MapLayer, MapSource, ShapeSource } from '@/mapping/description';
import { paintByState } from '@/mapping/markers/masking';

function updateShapes(
  map: LibreMap,
  before: ShapeSource | undefined,
  { id, data, shown }: ShapeSource,
): void {
  if (!before) map.addSource(id, { type: 'geojson', data });
  else if (before.data !== data) void map.getSource<GeoJSONSource>(id)!.setData(data);
  if (!shown || shown === before?.shown) return;
  // Feature state outlives the data, so feature numbers that are no longer used are reset to shown.
  const was = before?.shown ?? [];
  for (let number = 0; number < Math.max(shown.length, was.length); number++) {
    const hidden = shown[number] === 0;
    if (hidden !== (was[number] === 0)) map.setFeatureState({ source: id, id: number + 1 }, { hidden });
  }
}

function updateSource(map: LibreMap, before: MapSource | undefined, source: MapSource): void {
  if (source.type === 'geojson') return updateShapes(map, before as ShapeSource | undefined, source);
  const { id, ...specification } = source;
  if (!before) map.addSource(id, specification);
}

function specificationOf(layer: MapLayer): AddLayerObject {
  const { draws, ...specification } = layer;
  return { ...specification, paint: paintByState(layer) } as AddLayerObject;
}

export function applyChanges(
  map: LibreMap,
  before: MapDescription,
  { sources, layers }: MapDescription,
): void {
  for (const layer of before.layers) if (!layers.includes(layer)) map.removeLayer(layer.id);
  for (const { id } of before.sources) if (!sources.some((source) => source.id === id)) map.removeSource(id);
  for (const source of sources)
    updateSource(
      map,
      before.sources.find(({ id }) => id === source.id),
      source,
    );

  if (layers.every((layer, index) => layer === before.layers[index])) return;
  for (const layer of layers) {
    if (before.layers.includes(layer)) map.moveLayer(layer.id);
    else map.addLayer(specificationOf(layer));
  }
}
