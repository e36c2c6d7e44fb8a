import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import type { Fix } from '@/coordinates/fix';
import { lonNear } from '@/coordinates/position';
import { stretchesOf } from '@/geology/tracks/trackRules';

import { type LonLat, type MapDescription, pointFeature, shapeSource } from '../description';

const ROUND = { 'line-cap': 'round', 'line-join': 'round' };

/** Longitudes run on past 180, so that a walk over the antimeridian does not go round the world. */
function lineFeature(stretch: readonly Fix[]): Feature {
  const coordinates = stretch.map(({ lat, lon }): LonLat => [lonNear(lon, stretch[0].lon), lat]);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

/** A cased line, with a dot at each vertex that grows as the map comes closer. */
export function trackMap(trackId: string, vertices: readonly Fix[]): MapDescription {
  const [line, dots] = [`track-${trackId}-line`, `track-${trackId}-vertices`];
  const stretches = stretchesOf(vertices).filter(({ length }) => length > 1);
  const stroke = (color: string, widthPx: number): Record<string, unknown> => ({
    'line-color': color,
    'line-width': widthPx,
  });
  return {
    sources: [
      shapeSource(line, stretches.map(lineFeature)),
      shapeSource(
        dots,
        vertices.map((vertex) => pointFeature(vertex, { accuracyM: vertex.accuracyM })),
      ),
    ],
    layers: [
      { id: `${line}-casing`, type: 'line', source: line, layout: ROUND, paint: stroke(mapColors.casing, 6) },
      { id: line, type: 'line', source: line, layout: ROUND, paint: stroke(mapColors.track, 3) },
      {
        id: dots,
        type: 'circle',
        source: dots,
        paint: {
          'circle-color': mapColors.track,
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 16, 1.5, 19, 4],
        },
      },
    ],
  };
}
