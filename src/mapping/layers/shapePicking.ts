// What lies under a tap: which shape, and which of its vertices or edges.
import { type LatLon, lonNear } from '@/coordinates/position';
import type { Part, ShapeFields, Vertex } from '@/records/kinds/layer';
import { distanceToSegment } from '@/util/arithmetic';

import { toPlace, toScreen, type Viewport, worldWidth, type XY } from '../viewport';
import { type DraftPart, draftParts, type VertexIndex } from './shapeDraft';
import { cornersAround, placeOf } from './shapes';

export const REACH_PX = 20;

/** Of longitude, which is never less than it is of latitude. */
const reachDegAt = ({ zoom }: Viewport): number => (360 * REACH_PX) / worldWidth(zoom);

export function pxToVertex(viewport: Viewport, at: XY, vertex: Vertex): number {
  const { x, y } = toScreen(viewport, placeOf(vertex));
  return Math.hypot(at.x - x, at.y - y);
}

/** The nearest vertex and edge within reach. An edge is named by the vertex that it ends at. */
interface Touched {
  vertex?: VertexIndex;
  edge?: VertexIndex;
  edgePx: number;
  inside: boolean;
}

export function touched(parts: readonly DraftPart[], viewport: Viewport, at: XY): Touched {
  const [centre, reachDeg] = [toPlace(viewport, at), reachDegAt(viewport)];
  const [south, north] = [centre.lat - reachDeg, centre.lat + reachDeg];
  // North is up, and the tap is at 0, 0. Edges are counted where they cross due east of it.
  const fromTap = { centre, zoom: viewport.zoom, bearingDeg: 0, width: 0, height: 0 };
  const found: Touched = { edgePx: REACH_PX, inside: false };
  let vertexPx = REACH_PX;
  parts.forEach(({ type, paths }, part) => {
    let crossings = 0;
    paths.forEach((vertices, path) =>
      vertices.forEach((end, vertex) => {
        const start = vertices[vertex - 1] ?? (type === 'Polygon' ? vertices[vertices.length - 1] : end);
        // An edge wholly north or south of the tap is not worth projecting.
        if (Math.min(start[1], end[1]) > north || Math.max(start[1], end[1]) < south) return;
        const [a, b] = [toScreen(fromTap, placeOf(start)), toScreen(fromTap, placeOf(end))];
        const toEnd = Math.hypot(b.x, b.y);
        if (toEnd < vertexPx) [vertexPx, found.vertex] = [toEnd, { part, path, vertex }];
        const across = distanceToSegment([0, 0], [a.x, a.y], [b.x, b.y]);
        if (across < found.edgePx) [found.edgePx, found.edge] = [across, { part, path, vertex }];
        if (a.y > 0 !== b.y > 0 && a.x > (a.y * (b.x - a.x)) / (b.y - a.y)) crossings++;
      }),
    );
    found.inside ||= type === 'Polygon' && crossings % 2 === 1;
  });
  return found;
}

function mayReach(part: Part, { lat, lon }: LatLon, reachDeg: number): boolean {
  const [low, high = low] = cornersAround(part);
  if (!low || lat < low[1] - reachDeg || lat > high[1] + reachDeg) return false;
  const near = lonNear(lon, (low[0] + high[0]) / 2);
  return near >= low[0] - reachDeg && near <= high[0] + reachDeg;
}

/** From the strongest claim to a tap. A bare outline, such as a tenement's, lets a tap through to the unit beneath. */
const CLAIM = { pointOrLine: 0, insidePolygon: 1, insideOutline: 2, besidePolygon: 3, none: Infinity };

/** The lowest wins. Nearness settles equal claims. */
function claimOf({ parts, fillOpacity }: ShapeFields, { edge, edgePx, inside }: Touched): number {
  if (edge && parts[edge.part].type !== 'Polygon') return CLAIM.pointOrLine + edgePx / REACH_PX;
  if (inside) return fillOpacity > 0 || edge ? CLAIM.insidePolygon : CLAIM.insideOutline;
  return edge ? CLAIM.besidePolygon + edgePx / REACH_PX : CLAIM.none;
}

/** Of shapes listed topmost first. */
export function shapeAt<T extends ShapeFields>(
  shapes: readonly T[],
  viewport: Viewport,
  at: XY,
): T | undefined {
  const [place, reachDeg] = [toPlace(viewport, at), reachDegAt(viewport)];
  let best: T | undefined;
  let bestClaim = CLAIM.none;
  for (const shape of shapes) {
    if (!shape.parts.some((part) => mayReach(part, place, reachDeg))) continue;
    const claim = claimOf(shape, touched(draftParts(shape.parts), viewport, at));
    if (claim < bestClaim) [best, bestClaim] = [shape, claim];
  }
  return best;
}
