// What a stereonet shows, and what lies under a finger. Places and distances are in net radii.
import type { StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import type { SurveyedHole } from '../holes/holePath';
import { type Line, lineOf, type Plane, planeOf } from './orientation';
import { lineAt, type Net, type NetPoint, nearestOnTrace, poleOf, projectLine, towards } from './stereonet';

export type PlotStyle = 'poles' | 'greatCircles';

export interface PlottedStructure {
  structure: Structure;
  plane: Plane;
}

export interface PlottedLine {
  structure: Structure;
  line: Line;
}

export interface StereonetFilter {
  /** The id of one hole or point, or one of the three constants below. */
  parent: string;
  hiddenTypes: readonly StructureType[];
}

export interface StereonetSelection {
  plotted: PlottedStructure[];
  /** A fault with slickenlines is among both the planes and the lines. */
  lines: PlottedLine[];
  orientedCount: number;
  unorientedCount: number;
  /** Oriented structures of each type that is present, hidden types included, for the legend. */
  countsByType: Partial<Record<StructureType, number>>;
}

export const WHOLE_PROJECT = 'whole-project';
export const ALL_HOLES = 'all-holes';
export const ALL_POINTS = 'all-points';

export function belongsTo({ holeId, pointId }: Structure, parent: string): boolean {
  if (parent === ALL_HOLES) return holeId !== null;
  if (parent === ALL_POINTS) return holeId === null;
  return parent === WHOLE_PROJECT || holeId === parent || pointId === parent;
}

export function selectForStereonet(
  structures: readonly Structure[],
  holesById: ReadonlyMap<string | null, SurveyedHole>,
  { parent, hiddenTypes }: StereonetFilter,
): StereonetSelection {
  const selection: StereonetSelection = {
    plotted: [],
    lines: [],
    orientedCount: 0,
    unorientedCount: 0,
    countsByType: {},
  };
  for (const structure of structures) {
    if (!belongsTo(structure, parent)) continue;
    const plane = planeOf(structure, holesById.get(structure.holeId));
    const line = lineOf(structure);
    selection.countsByType[structure.type] =
      (selection.countsByType[structure.type] ?? 0) + (plane || line ? 1 : 0);
    if (hiddenTypes.includes(structure.type)) continue;
    if (plane) selection.plotted.push({ structure, plane });
    if (line) selection.lines.push({ structure, line });
    if (plane || line) selection.orientedCount++;
    else selection.unorientedCount++;
  }
  return selection;
}

/** The structures drawn within `reach` of a place on the net, nearest first, each once. */
export function structuresNear(
  drawn: readonly (PlottedStructure | PlottedLine)[],
  net: Net,
  style: PlotStyle,
  place: NetPoint,
  reach: number,
): Structure[] {
  const tapped = towards(lineAt(net, place));
  function nearestOf(shape: PlottedStructure | PlottedLine): NetPoint {
    if ('line' in shape) return projectLine(net, shape.line);
    return style === 'poles'
      ? projectLine(net, poleOf(shape.plane))
      : nearestOnTrace(net, shape.plane, tapped);
  }
  const hits: { structure: Structure; distance: number }[] = [];
  for (const shape of drawn) {
    const { x, y } = nearestOf(shape);
    const distance = Math.hypot(x - place.x, y - place.y);
    if (distance <= reach) hits.push({ structure: shape.structure, distance });
  }
  return [...new Set(hits.sort((a, b) => a.distance - b.distance).map(({ structure }) => structure))];
}

/**
 * At most `limit` planes that stand for them all: near-parallel planes of one type are drawn once,
 * so every set and every stray plane still shows. Thousands of great circles would only fill the net.
 */
export function representativePlanes(
  plotted: readonly PlottedStructure[],
  limit: number,
): readonly PlottedStructure[] {
  if (plotted.length <= limit) return plotted;
  let kept = plotted.map((member) => ({ member, pole: projectLine('schmidt', poleOf(member.plane)) }));
  // Once a cell is as wide as the net, nothing more can merge.
  for (let cell = RADIANS_PER_DEGREE; kept.length > limit && cell < 4; cell *= Math.SQRT2) {
    const taken = new Set<string>();
    kept = kept.filter(({ member, pole }) => {
      const key = `${member.structure.type} ${Math.round(pole.x / cell)} ${Math.round(pole.y / cell)}`;
      return !taken.has(key) && taken.add(key);
    });
  }
  return kept.map(({ member }) => member);
}
