// Editing is by taps, which work in gloves: tap a vertex to select it, then tap where it should go.
import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import { type LatLon, lonNear } from '@/coordinates/position';
import type { Part, ShapeFields, Vertex } from '@/records/kinds/layer';
import { distanceToSegment } from '@/util/arithmetic';

import { type MapDescription, type MapLayer, pointFeature, shapeSource, stacked } from '../description';
import { toPlace, toScreen, type Viewport, worldWidth, type XY } from '../viewport';
import { shapesMap } from './layerDrawing';
import type { ShapeDraft } from './shapeDraft';
import { cornersAround, LEAST_VERTICES, partFrom, pathsOf, placeOf } from './shapes';

type Held = NonNullable<ShapeDraft['held']>;
type Parts = ShapeDraft['parts'];

const REACH_PX = 20;

const opened = (parts: readonly Part[]): Parts =>
  parts.map((part) => ({ type: part.type, paths: pathsOf(part) }));

export function draftOf(shapeId: string, { parts, ...fields }: ShapeFields): ShapeDraft {
  return { shapeId, fields, parts: opened(parts), held: null };
}

export function isComplete({ parts }: ShapeDraft): boolean {
  return parts.every(({ type, paths }) => paths.every((path) => path.length >= LEAST_VERTICES[type]));
}

export function shapeOf({ fields, parts }: ShapeDraft): ShapeFields {
  return { ...fields, parts: parts.map(({ type, paths }) => partFrom(type, paths)) };
}

function distanceToEdge(at: XY, a: XY, b: XY): number {
  return distanceToSegment([at.x, at.y], [a.x, a.y], [b.x, b.y]);
}

/** What lies under a tap. An edge is named by the vertex that it ends at. */
function touched(parts: Parts, viewport: Viewport, at: XY): { vertex?: Held; edge?: Held; inside: boolean } {
  const found: ReturnType<typeof touched> = { inside: false };
  let [toVertex, toEdge] = [REACH_PX, REACH_PX];
  parts.forEach(({ type, paths }, part) =>
    paths.forEach((vertices, path) => {
      const spots = vertices.map((vertex) => toScreen(viewport, placeOf(vertex)));
      spots.forEach((b, vertex) => {
        const distance = Math.hypot(at.x - b.x, at.y - b.y);
        if (distance < toVertex) [toVertex, found.vertex] = [distance, { part, path, vertex }];
        const a = spots[vertex - 1] ?? (type === 'Polygon' ? spots[spots.length - 1] : b);
        const across = distanceToEdge(at, a, b);
        if (across < toEdge) [toEdge, found.edge] = [across, { part, path, vertex }];
        if (
          type === 'Polygon' &&
          a.y > at.y !== b.y > at.y &&
          at.x < a.x + ((at.y - a.y) * (b.x - a.x)) / (b.y - a.y)
        )
          found.inside = !found.inside;
      });
    }),
  );
  return found;
}

/** Spares a large layer the projection of all its vertices at each tap. */
function mayReach(part: Part, { lat, lon }: LatLon, reachDeg: number): boolean {
  const [low, high = low] = cornersAround(part);
  if (!low || lat < low[1] - reachDeg || lat > high[1] + reachDeg) return false;
  const near = lonNear(lon, (low[0] + high[0]) / 2);
  return near >= low[0] - reachDeg && near <= high[0] + reachDeg;
}

/** Of shapes listed topmost first: one whose line is tapped wins over a polygon around the tap. */
export function shapeAt<T extends ShapeFields>(
  shapes: readonly T[],
  viewport: Viewport,
  at: XY,
): T | undefined {
  const [place, reachDeg] = [toPlace(viewport, at), (360 * REACH_PX) / worldWidth(viewport.zoom)];
  let around: T | undefined;
  for (const shape of shapes) {
    if (!shape.parts.some((part) => mayReach(part, place, reachDeg))) continue;
    const { edge, inside } = touched(opened(shape.parts), viewport, at);
    if (edge && !inside) return shape;
    if (inside) around ??= shape;
  }
  return around;
}

function spliced(draft: ShapeDraft, where: Held, removed: number, ...added: Vertex[]): ShapeDraft {
  const parts = draft.parts.map(({ type, paths }) => ({ type, paths: paths.map((path) => [...path]) }));
  parts[where.part].paths[where.path].splice(where.vertex, removed, ...added);
  return { ...draft, parts, held: null };
}

/** A new shape grows at its end. A saved one takes a new vertex on an edge, so a stray tap changes nothing. */
export function afterTap(draft: ShapeDraft, isNew: boolean, viewport: Viewport, at: XY): ShapeDraft {
  const { held, parts } = draft;
  const { lat, lon } = toPlace(viewport, at);
  // A line over the antimeridian runs on past 180, and not back round the world.
  const start = parts[0].type === 'Point' ? undefined : parts[0].paths[0][0];
  const here = [lonNear(lon, start?.[0] ?? lon), lat];
  if (held)
    return spliced(draft, held, 1, [...here, ...parts[held.part].paths[held.path][held.vertex].slice(2)]);
  if (parts.length === 1 && parts[0].type === 'Point')
    return spliced(draft, { part: 0, path: 0, vertex: 0 }, 1, here);
  const { vertex, edge } = touched(parts, viewport, at);
  if (vertex) return { ...draft, held: vertex };
  if (isNew || !isComplete(draft))
    return spliced(draft, { part: 0, path: 0, vertex: parts[0].paths[0].length }, 0, here);
  return edge ? { ...spliced(draft, edge, 0, here), held: edge } : draft;
}

/** Deletes the selected vertex, or else a new shape's last. Null where a saved shape would be left too short. */
export function withoutVertex(draft: ShapeDraft, isNew: boolean): ShapeDraft | null {
  const where = draft.held ?? { part: 0, path: 0, vertex: draft.parts[0].paths[0].length - 1 };
  if (where.vertex < 0 || !(isNew || draft.held)) return null;
  const shorter = spliced(draft, where, 1);
  return isNew || isComplete(shorter) ? shorter : null;
}

const HANDLES: MapLayer[] = [
  {
    id: 'vertices',
    type: 'circle',
    source: 'vertices',
    paint: {
      'circle-radius': ['case', ['get', 'held'], 11, 6],
      'circle-color': ['case', ['get', 'held'], mapColors.selection, mapColors.label],
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 2,
    },
  },
];

export function draftMap(draft: ShapeDraft): MapDescription {
  const { held, parts, fields } = draft;
  const handles = parts.flatMap(({ paths }, part) =>
    paths.flatMap((vertices, path) =>
      vertices.map((each, vertex): Feature =>
        pointFeature(placeOf(each), {
          held: held?.part === part && held.path === path && held.vertex === vertex,
        }),
      ),
    ),
  );
  const [first] = parts[0].paths;
  const unfinished = { ...fields, parts: first.length > 1 ? [partFrom('LineString', [first])] : [] };
  const outline = shapesMap('draft', [isComplete(draft) ? shapeOf(draft) : unfinished]);
  return stacked([outline, { sources: [shapeSource('vertices', handles)], layers: HANDLES }]);
}
