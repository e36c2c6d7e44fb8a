// What the map draws besides the records: imagery, the GPS fix and the selection.
import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import type { Fix } from '@/coordinates/fix';
import { placeAlong } from '@/coordinates/geodesic';
import type { LatLon } from '@/coordinates/position';
import type { RecordSource } from '@/records/register';
import type { Marker } from '@/visibility/view';

import {
  lonLat,
  type MapDescription,
  type MapLayer,
  NOTHING,
  pointFeature,
  shapeSource,
} from './description';
import { styleFinder } from './markers/markerFeatures';
import { markerRadiusPx } from './markers/markerLayers';

export const CREDITS = [
  ['https://www.mapbox.com/about/maps/', '© Mapbox'],
  ['https://www.openstreetmap.org/copyright', '© OpenStreetMap'],
  ['https://www.maxar.com/', '© Maxar'],
  ['https://www.mapbox.com/contribute/', 'Improve this map'],
];
export const ATTRIBUTION = CREDITS.map(
  ([address, text]) => `<a href="${address}" target="_blank" rel="noreferrer">${text}</a>`,
).join(' ');

export interface MapboxAccess {
  address: string;
  token: string;
}

/** What is wrong with a typed token, if its form alone shows that. */
export function tokenFault(token: string): string | undefined {
  if (token.startsWith('sk.')) return 'That is a secret token. Use the public one, which starts with “pk.”';
  return /^pk\.[\w-]+\.[\w-]+$/.test(token)
    ? undefined
    : 'Paste the whole public token, which starts with “pk.”';
}

export function satelliteTileTemplate({ address, token }: MapboxAccess): string {
  return `${address}/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=${encodeURIComponent(token)}`;
}

function satellite(access: MapboxAccess, minzoom: number, maxzoom: number): MapDescription {
  const tiles = [satelliteTileTemplate(access)];
  const id = `satellite-${access.token.slice(-8)}-${minzoom}-${maxzoom}`;
  return {
    sources: [{ id, type: 'raster', tiles, tileSize: 256, minzoom, maxzoom, attribution: ATTRIBUTION }],
    layers: [{ id, type: 'raster', source: id }],
  };
}

/** The tiles of a range of zooms. The same range gives the same object. */
export type OnlineImagery = (minZoom: number, maxZoom: number) => MapDescription;

/** With no access, it draws nothing. */
export function onlineImagery(access: MapboxAccess | null): OnlineImagery {
  const ranges: Record<string, MapDescription> = {};
  return (...zooms) => (ranges[zooms.join()] ??= access ? satellite(access, ...zooms) : NOTHING);
}

const ACCURACY_LAYERS: MapLayer[] = [
  {
    id: 'accuracy',
    type: 'fill',
    source: 'accuracy',
    paint: { 'fill-color': mapColors.fix, 'fill-opacity': 0.18 },
  },
  {
    id: 'accuracy-edge',
    type: 'line',
    source: 'accuracy',
    paint: { 'line-color': mapColors.fix, 'line-width': 1 },
  },
];

const DOT_LAYERS: MapLayer[] = [
  {
    id: 'fix',
    type: 'circle',
    source: 'fix',
    paint: {
      'circle-radius': 7,
      'circle-color': ['case', ['get', 'live'], mapColors.fix, mapColors.casing],
      'circle-stroke-color': mapColors.label,
      'circle-stroke-width': 3,
    },
  },
];

function accuracyCircle(fix: Fix): Feature {
  const ring = Array.from({ length: 49 }, (_, step) =>
    lonLat(placeAlong(fix, (step % 48) * -7.5, fix.accuracyM)),
  );
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** The dot is hollow once the receiver has lost its fix. */
export function fixOverlay(fix: Fix | null, live: boolean): Record<'accuracy' | 'dot', MapDescription> {
  return {
    accuracy: {
      sources: [shapeSource('accuracy', fix ? [accuracyCircle(fix)] : [])],
      layers: ACCURACY_LAYERS,
    },
    dot: { sources: [shapeSource('fix', fix ? [pointFeature(fix, { live })] : [])], layers: DOT_LAYERS },
  };
}

const RING_PX = 14;
/** Between a large marker and its ring. */
const RING_GAP_PX = 5;

const ringLayer = (id: string, color: string, widthPx: number, fill: string): MapLayer => ({
  id,
  type: 'circle',
  source: 'selection',
  paint: {
    // A stroke lies outside its circle, so the casing starts further in.
    'circle-radius': ['-', ['get', 'radiusPx'], widthPx / 2],
    'circle-color': fill,
    'circle-stroke-color': color,
    'circle-stroke-width': widthPx,
  },
});

const SELECTION_LAYERS = [
  ringLayer('selection-casing', mapColors.casing, 4.5, mapColors.selectionFill),
  ringLayer('selection', mapColors.selection, 2.5, 'rgba(0, 0, 0, 0)'),
];

export function selectionRings(ringed: readonly (Marker | LatLon)[], source: RecordSource): MapDescription {
  const styleOf = styleFinder(source);
  const features = ringed.map((each) => {
    const markerPx = 'styleId' in each ? markerRadiusPx(styleOf(each)) : 0;
    return pointFeature(each, { radiusPx: Math.max(RING_PX, markerPx + RING_GAP_PX) + 1 });
  });
  return { sources: [shapeSource('selection', features)], layers: SELECTION_LAYERS };
}
