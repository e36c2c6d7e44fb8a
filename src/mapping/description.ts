// The map as data, in the terms of the style specification that both map libraries read.
// A view compares by identity: an object that is unchanged must be the same object, or it is sent again.
import type { Feature, FeatureCollection } from 'geojson';

import type { LatLon } from '@/coordinates/position';

export type Expression = readonly unknown[];
export type LonLat = [lon: number, lat: number];

/** How a feature is drawn. */
export const MASK = { faint: 0, full: 1, none: 2 } as const;

export interface ShapeSource {
  id: string;
  type: 'geojson';
  data: FeatureCollection;
  /**
   * A value of MASK by each feature's property `n`. Changing it sends no data. A feature's `id` is n + 1,
   * as maplibre's queries ignore the state of feature 0. Its property `mask` is its value when it was sent.
   */
  mask?: Uint8Array;
  /** How far lines may be simplified, in screen points. */
  tolerance?: number;
}

/** Its addresses may be `file://` on a phone. A source with other tiles needs another id. */
export interface TileSource {
  id: string;
  type: 'raster';
  tiles: string[];
  tileSize: number;
  minzoom?: number;
  maxzoom?: number;
  bounds?: [west: number, south: number, east: number, north: number];
  attribution?: string;
}

/** A source with another picture or other corners needs another id. */
export interface PictureSource {
  id: string;
  type: 'image';
  url: string;
  /** Clockwise from the top left. */
  coordinates: [LonLat, LonLat, LonLat, LonLat];
}

export type MapSource = ShapeSource | TileSource | PictureSource;

export interface MapLayer {
  id: string;
  type: 'raster' | 'fill' | 'line' | 'circle' | 'symbol';
  source: string;
  filter?: Expression;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
  /** Draws only the features of its source that have this mask. Its opacities must be plain numbers. */
  draws?: 'full' | 'faint';
}

/** Layers are in drawing order, lowest first. */
export interface MapDescription {
  sources: readonly MapSource[];
  layers: readonly MapLayer[];
  /** On a region of stored imagery: the zoom that its tiles reach. */
  storedZoom?: number;
}

export const NOTHING: MapDescription = { sources: [], layers: [] };

/** Lays each part over those before it. */
export function stacked(parts: readonly MapDescription[]): MapDescription {
  return { sources: parts.flatMap((part) => part.sources), layers: parts.flatMap((part) => part.layers) };
}

export function shapeSource(id: string, features: Feature[]): ShapeSource {
  return { id, type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function lonLat({ lat, lon }: LatLon): LonLat {
  return [lon, lat];
}

export function pointFeature(place: LatLon, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: lonLat(place) } };
}
