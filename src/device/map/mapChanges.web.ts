// Brings maplibre from one description to the next, touching only what differs.
import type { AddLayerObject, FilterSpecification, GeoJSONSource, Map as LibreMap } from 'maplibre-gl';

import { type MapDescription, type MapLayer, type MapSource, type ShapeSource } from '@/mapping/description';
import { filterByNumber, paintByState } from '@/mapping/masking';

/** Hides by a filter, as a phone does. Browser tests set it, to try that way on a real renderer. */
const BY_FILTER = localStorage.getItem('mapMasking') === 'filter';

/** By source and feature number. A state outlives the data, and costs time in each tile that is loaded. */
const statesSet = new WeakMap<object, number[]>();

function updateShapes(
  map: LibreMap,
  before: ShapeSource | undefined,
  { id, mask, ...specification }: ShapeSource,
): void {
  if (!before) map.addSource(id, specification);
  else if (before.data !== specification.data)
    void map.getSource<GeoJSONSource>(id)!.setData(specification.data);
  if (BY_FILTER || !mask || mask === before?.mask) return;
  const source = map.getSource(id)!;
  const states = statesSet.get(source) ?? [];
  statesSet.set(source, states);
  specification.data.features.forEach(({ properties }, number) => {
    if (mask[number] === (states[number] ?? properties!.mask)) return;
    states[number] = mask[number];
    map.setFeatureState({ source: id, id: number + 1 }, { mask: mask[number] });
  });
}

function updateSource(map: LibreMap, before: MapSource | undefined, source: MapSource): void {
  if (source.type === 'geojson') return updateShapes(map, before as ShapeSource | undefined, source);
  const { id, ...specification } = source;
  if (!before) map.addSource(id, specification);
}

function specificationOf(layer: MapLayer): AddLayerObject {
  const { draws, ...specification } = layer;
  return (BY_FILTER ? specification : { ...specification, paint: paintByState(layer) }) as AddLayerObject;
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

  const inOrder = layers.every((layer, index) => layer === before.layers[index]);
  for (const layer of layers) {
    if (!before.layers.includes(layer)) map.addLayer(specificationOf(layer));
    else if (!inOrder) map.moveLayer(layer.id);
    if (!BY_FILTER || !layer.draws) continue;
    const { mask } = sources.find(({ id }) => id === layer.source) as ShapeSource;
    map.setFilter(layer.id, filterByNumber(layer, mask) as FilterSpecification);
  }
}
