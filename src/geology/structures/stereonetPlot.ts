// What a stereonet shows, and what lies under a finger. Places and distances are in net radii.
// A season has tens of thousands of structures, so they stay vectors here, and never go through degrees.
import type { StructureType } from '@/records/kinds/structure';
import type { RecordSource, Structure } from '@/records/register';
import type { ProgressTick } from '@/util/progress';
import { surveyed, type SurveyedHole } from '../holes/holePath';
import { isMeasuredOnCore, lineOf, normalOnCore, planeOf, type Vector } from './orientation';
import { lineAt, type Net, type NetPoint, nearestOnTrace, poleOf, projectAxis, towards } from './stereonet';

export type PlotStyle = 'poles' | 'greatCircles';

/** A plane's pole, or a line. */
export interface Plotted {
  structure: Structure;
  axis: Vector;
}

export interface TypePlot {
  type: StructureType;
  poles: Plotted[];
  /** A fault with slickenlines is among both the poles and the lines. */
  lines: Plotted[];
  orientedCount: number;
  unorientedCount: number;
}

export const WHOLE_PROJECT = 'whole-project';
export const ALL_HOLES = 'all-holes';
export const ALL_POINTS = 'all-points';

/** `parent` is the id of one hole or point, or one of the three constants above. */
export function structuresFrom(structures: readonly Structure[], parent: string): readonly Structure[] {
  if (parent === WHOLE_PROJECT) return structures;
  if (parent === ALL_HOLES) return structures.filter(({ holeId }) => holeId !== null);
  if (parent === ALL_POINTS) return structures.filter(({ holeId }) => holeId === null);
  return structures.filter(({ holeId, pointId }) => holeId === parent || pointId === parent);
}

interface Shapes {
  /** What they were worked out with: a new collar or survey turns the core. */
  hole: SurveyedHole | undefined;
  pole: Plotted | null;
  line: Plotted | null;
}

const known = new WeakMap<Structure, Shapes>();

function poleAxis(structure: Structure, hole: SurveyedHole | undefined): Vector | null {
  if (isMeasuredOnCore(structure)) return normalOnCore(structure, hole);
  const plane = planeOf(structure);
  return plane && towards(poleOf(plane));
}

function shapesOf(structure: Structure, hole: SurveyedHole | undefined): Shapes {
  let shapes = known.get(structure);
  if (!shapes || shapes.hole !== hole) {
    const axis = poleAxis(structure, hole);
    const line = lineOf(structure);
    shapes = { hole, pole: axis && { structure, axis }, line: line && { structure, axis: towards(line) } };
    known.set(structure, shapes);
  }
  return shapes;
}

const STRUCTURES_PER_STEP = 100;

/** Each type that is present. The commonest comes first, so that rare ones are drawn over it. */
export async function plotsByType(
  structures: readonly Structure[],
  source: Pick<RecordSource, 'get' | 'childrenOf'>,
  tick?: ProgressTick,
): Promise<TypePlot[]> {
  const plots = new Map<StructureType, TypePlot>();
  const holes = new Map<string, SurveyedHole | undefined>();
  function findHole(id: string): SurveyedHole | undefined {
    const hole = source.get('hole', id);
    return holes.set(id, hole && surveyed(hole, source)).get(id);
  }
  function add(structure: Structure): void {
    const { type, holeId } = structure;
    let plot = plots.get(type);
    if (!plot) plots.set(type, (plot = { type, poles: [], lines: [], orientedCount: 0, unorientedCount: 0 }));
    const hole = holeId === null ? undefined : (holes.get(holeId) ?? findHole(holeId));
    const { pole, line } = shapesOf(structure, hole);
    if (pole) plot.poles.push(pole);
    if (line) plot.lines.push(line);
    if (pole || line) plot.orientedCount++;
    else plot.unorientedCount++;
  }
  for (let done = 0; done < structures.length; done += STRUCTURES_PER_STEP) {
    await tick?.(done, structures.length);
    structures.slice(done, done + STRUCTURES_PER_STEP).forEach(add);
  }
  return [...plots.values()].sort((a, b) => b.orientedCount - a.orientedCount);
}

/** Over all the types. */
export function countOf(plots: readonly TypePlot[], shapes: 'poles' | 'lines'): number {
  return plots.reduce((count, plot) => count + plot[shapes].length, 0);
}

/** The structures drawn within `reach` of a place on the net, nearest first, each once. */
export function structuresNear(
  plots: readonly TypePlot[],
  net: Net,
  style: PlotStyle,
  place: NetPoint,
  reach: number,
): Structure[] {
  const tapped = towards(lineAt(net, place));
  const hits: { structure: Structure; distance: number }[] = [];
  function offer(structure: Structure, { x, y }: NetPoint): void {
    const distance = Math.hypot(x - place.x, y - place.y);
    if (distance <= reach) hits.push({ structure, distance });
  }
  for (const { poles, lines } of plots) {
    for (const { structure, axis } of poles)
      offer(structure, style === 'poles' ? projectAxis(net, axis) : nearestOnTrace(net, axis, tapped));
    for (const { structure, axis } of lines) offer(structure, projectAxis(net, axis));
  }
  return [...new Set(hits.sort((a, b) => a.distance - b.distance).map(({ structure }) => structure))];
}

/** The first pole in each square of the Schmidt net that has this side. */
function onePerCell(poles: readonly Plotted[], side: number): Plotted[] {
  const across = Math.ceil(2 / side) + 1;
  const taken = new Uint8Array(across * across);
  return poles.filter(({ axis }) => {
    const { x, y } = projectAxis('schmidt', axis);
    const cell = (((x + 1) / side) | 0) * across + (((y + 1) / side) | 0);
    return !taken[cell] && (taken[cell] = 1);
  });
}

/**
 * At most `limit` planes that stand for them all: near-parallel planes of one type are drawn once,
 * so every set and every stray plane still shows. Thousands of great circles would only fill the net.
 */
export function representativePlanes(plots: readonly TypePlot[], limit: number): readonly TypePlot[] {
  let kept = plots;
  // Cells start at about 2 degrees. Once one is as wide as the net, nothing more can merge.
  for (let side = 0.025; countOf(kept, 'poles') > limit && side < 4; side *= Math.SQRT2)
    kept = kept.map((plot) => ({ ...plot, poles: onePerCell(plot.poles, side) }));
  return kept;
}
