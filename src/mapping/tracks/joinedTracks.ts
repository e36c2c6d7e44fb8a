// Each source and layer costs the map time in every frame, so tracks share them where they can.
import type { Feature } from 'geojson';

import type { MapDescription } from '../description';
import { trackMap } from './trackDrawing';

interface Layer {
  id: string;
  opacity: number;
  description: MapDescription;
  trackLines?: readonly Feature[];
}

/** By the first of its lines. */
const lastJoined = new WeakMap<Feature, { id: string; lines: Feature[]; description: MapDescription }>();

function joined(neighbours: readonly Layer[]): Layer {
  const [{ id, opacity }] = neighbours;
  const lines = neighbours.flatMap(({ trackLines }) => trackLines ?? []);
  if (lines.length === 0) return neighbours[0];
  const last = lastJoined.get(lines[0]);
  const isSame =
    last?.id === id && last.lines.length === lines.length && last.lines.every((line, n) => line === lines[n]);
  const description = isSame ? last.description : trackMap(id, lines);
  lastJoined.set(lines[0], { id, lines, description });
  return { id, opacity, description };
}

/** Tracks that lie next to each other in the stack, at one opacity, become one layer. */
export function withTracksJoined(layers: readonly Layer[]): Layer[] {
  const groups: Layer[][] = [];
  layers.forEach((layer, place) => {
    const before = layers[place - 1];
    if (!(layer.trackLines && before?.trackLines && before.opacity === layer.opacity)) groups.push([]);
    groups[groups.length - 1].push(layer);
  });
  return groups.map(joined);
}
