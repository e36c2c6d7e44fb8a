// Editing is by taps, which work in gloves: tap a vertex to select it, then tap where it should go.
import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import { lonNear } from '@/coordinates/position';
import type { ShapeFields, Vertex } from '@/records/kinds/layer';
import { clamp } from '@/util/arithmetic';

import { type MapDescription, type MapLayer, pointFeature, shapeSource, stacked } from '../description';
import { toPlace, type Viewport, type XY } from '../viewport';
import { shapesMap } from './layerDrawing';
import { draftParts, type ShapeDraft, type VertexIndex } from './shapeDraft';
import { pxToVertex, REACH_PX, touched } from './shapePicking';
import { LEAST_VERTICES, partFrom, placeOf } from './shapes';

/** The radius of a vertex's dot, with its rim. */
const HANDLE_PX = 8;

export function draftOf(shapeId: string, { parts, ...fields }: ShapeFields): ShapeDraft {
  return { shapeId, fields, parts: draftParts(parts), held: null };
}

export function isComplete({ parts }: ShapeDraft): boolean {
  return parts.every(({ type, paths }) => paths.every((path) => path.length >= LEAST_VERTICES[type]));
}

/** Whether taps add vertices at its end. After that, they select a vertex or an edge. */
export function isGrowing(draft: ShapeDraft, isNew: boolean): boolean {
  return (isNew && !draft.closed) || !isComplete(draft);
}

export function canClose(draft: ShapeDraft, isNew: boolean): boolean {
  return draft.parts[0].type === 'Polygon' && isComplete(draft) && isGrowing(draft, isNew);
}

export function shapeOf({ fields, parts }: ShapeDraft): ShapeFields {
  return { ...fields, parts: parts.map(({ type, paths }) => partFrom(type, paths)) };
}

function spliced(draft: ShapeDraft, where: VertexIndex, removed: number, ...added: Vertex[]): ShapeDraft {
  const parts = draft.parts.map(({ type, paths }) => ({ type, paths: paths.map((path) => [...path]) }));
  parts[where.part].paths[where.path].splice(where.vertex, removed, ...added);
  return { ...draft, parts, held: null };
}

/** A shape that has stopped growing takes a new vertex only on an edge, so a stray tap changes nothing. */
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
  if (isGrowing(draft, isNew)) {
    const [path] = parts[0].paths;
    const toLastPx = start ? pxToVertex(viewport, at, path[path.length - 1]) : Infinity;
    // The finer the tracing, the nearer the first corner a tap must be to close the polygon.
    const closingPx = clamp(toLastPx / 2, HANDLE_PX, REACH_PX);
    if (canClose(draft, isNew) && pxToVertex(viewport, at, path[0]) < closingPx)
      return { ...draft, closed: true };
    return toLastPx < HANDLE_PX / 2
      ? draft
      : spliced(draft, { part: 0, path: 0, vertex: path.length }, 0, here);
  }
  const { vertex, edge } = touched(parts, viewport, at);
  if (vertex) return { ...draft, held: vertex };
  return edge ? { ...spliced(draft, edge, 0, here), held: edge } : draft;
}

/** Deletes the selected vertex, or else takes back a new shape's last tap. Null where a saved shape would be left too short. */
export function withoutVertex(draft: ShapeDraft, isNew: boolean): ShapeDraft | null {
  if (draft.closed && !draft.held) return { ...draft, closed: false };
  const where = draft.held ?? { part: 0, path: 0, vertex: draft.parts[0].paths[0].length - 1 };
  if (where.vertex < 0 || !(isNew || draft.held)) return null;
  const shorter = spliced(draft, where, 1);
  if (isComplete(shorter)) return shorter;
  return isNew ? { ...shorter, closed: false } : null;
}

const HANDLES: MapLayer[] = [
  {
    id: 'vertices',
    type: 'circle',
    source: 'vertices',
    paint: {
      'circle-radius': ['case', ['get', 'held'], 11, HANDLE_PX - 2],
      'circle-color': ['case', ['get', 'held'], mapColors.selection, mapColors.label],
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 2,
    },
  },
];

export function draftMap(draft: ShapeDraft, isNew: boolean): MapDescription {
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
  const outline = shapesMap('draft', [isGrowing(draft, isNew) ? unfinished : shapeOf(draft)]);
  return stacked([outline, { sources: [shapeSource('vertices', handles)], layers: HANDLES }]);
}
