// How a stored layer is drawn. Ground overlays and spectral scenes are both pictures with corners.
import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import type { Picture, ShapeFields } from '@/records/kinds/layer';

import { type Expression, type MapDescription, type MapLayer, shapeSource, stacked } from '../description';

/** A picture whose address is not known yet is left out. */
export function picturesMap(
  layerId: string,
  pictures: readonly Picture[],
  addresses: Readonly<Record<string, string>>,
): MapDescription {
  return stacked(
    pictures.flatMap(({ file, corners, opacity }, index): MapDescription[] => {
      if (!addresses[file]) return [];
      const id = `layer-${layerId}-picture-${index}-${file}-${corners.join()}`;
      const paint = { 'raster-opacity': opacity, 'raster-fade-duration': 0 };
      return [
        {
          sources: [{ id, type: 'image', url: addresses[file], coordinates: corners }],
          layers: [{ id, type: 'raster', source: id, paint }],
        },
      ];
    }),
  );
}

const only = (type: string): Expression => ['==', ['geometry-type'], type];

function shapeLayers(source: string): MapLayer[] {
  const layout = { 'line-join': 'round', 'line-cap': 'round' };
  const width = ['get', 'widthPx'];
  return [
    {
      id: `${source}-fills`,
      type: 'fill',
      source,
      filter: only('Polygon'),
      paint: { 'fill-color': ['get', 'fillColor'], 'fill-opacity': ['get', 'fillOpacity'] },
    },
    {
      // An imported black line would be invisible on the dark background, and a white one on a salt lake.
      id: `${source}-casings`,
      type: 'line',
      source,
      filter: ['>', width, 0],
      layout,
      paint: {
        'line-color': ['case', ['get', 'dark'], mapColors.label, mapColors.casing],
        'line-width': ['+', width, 2],
        'line-opacity': 0.5,
      },
    },
    {
      id: `${source}-lines`,
      type: 'line',
      source,
      layout,
      paint: { 'line-color': ['get', 'color'], 'line-width': width },
    },
    {
      id: `${source}-spots`,
      type: 'circle',
      source,
      filter: only('Point'),
      paint: {
        'circle-radius': 5,
        'circle-color': ['get', 'color'],
        'circle-stroke-color': ['case', ['get', 'dark'], mapColors.label, mapColors.casing],
        'circle-stroke-width': 2,
      },
    },
  ];
}

/** True if red, green and blue are all under half brightness. */
const DARK = /^#([0-7].){3}$/;

export function inDrawingOrder<T extends ShapeFields>(shapes: readonly T[]): T[] {
  return [...shapes].sort((a, b) => a.sequence - b.sequence);
}

export function shapesMap(layerId: string, shapes: readonly ShapeFields[]): MapDescription {
  const id = `layer-${layerId}`;
  const features = inDrawingOrder(shapes).flatMap(
    ({ parts, name, color, widthPx, fillColor, fillOpacity }) => {
      const properties = { name, color, widthPx, fillColor, fillOpacity, dark: DARK.test(color) };
      return parts.map((geometry): Feature => ({ type: 'Feature', properties, geometry }));
    },
  );
  return { sources: [shapeSource(id, features)], layers: shapeLayers(id) };
}
