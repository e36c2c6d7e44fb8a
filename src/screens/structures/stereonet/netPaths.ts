// The net as a few SVG paths, one a structure type: a node for each of 20,000 structures would
// stall a phone. Drawing units have their origin at the net's centre, and y runs down the screen.
import {
  graticule,
  greatCircle,
  type Net,
  type NetPoint,
  poleOf,
  projectLine,
} from '@/geology/structures/stereonet';
import type { PlotStyle, PlottedLine, PlottedStructure } from '@/geology/structures/stereonetPlot';
import { symbolOutline } from '@/geology/structures/symbolOutline';
import type { StructureType } from '@/records/kinds/structure';
import { groupBy } from '@/util/groupBy';

export const NET_RADIUS = 1000;
export const MOST_GREAT_CIRCLES = 600;
/** Up to this many, there is room for large outlined symbols and heavy lines. */
export const FEW_STRUCTURES = 100;

/** A great circle has no shape to tell its type by, so each type has its own dashes. */
export const TRACE_DASHES: Record<StructureType, number[] | undefined> = {
  bedding: undefined,
  joint: [70, 25],
  fault: [170, 30],
  shear: [100, 22, 14, 22],
  vein: [32, 22],
  foliation: [70, 20, 12, 20, 12, 20],
  other: [12, 24],
};

const TRACE_STEPS = 36;

interface TypePath {
  type: StructureType;
  /** Each structure starts with one "M", at its pole or at the end of its trace. */
  d: string;
}

function place({ x, y }: NetPoint): string {
  return `${Math.round(x * NET_RADIUS)} ${Math.round(-y * NET_RADIUS)}`;
}

function tracePath(trace: readonly NetPoint[]): string {
  return `M${trace.map(place).join('L')}`;
}

export function graticulePath(net: Net): string {
  return graticule(net).map(tracePath).join('');
}

/** Marks outside the edge, every 10 degrees and longer at the cardinal points. */
export const TICKS_PATH = Array.from({ length: 36 }, (_, index) => {
  const { x, y } = projectLine('wulff', { trendDeg: index * 10, plungeDeg: 0 });
  const outer = index % 9 === 0 ? 1.05 : 1.025;
  return tracePath([
    { x, y },
    { x: x * outer, y: y * outer },
  ]);
}).join('');

/** Symbols shrink as the net fills, so that clusters keep their shape. */
export function symbolRadius(count: number): number {
  if (count <= FEW_STRUCTURES) return 32;
  if (count <= 1000) return 20;
  return count <= 5000 ? 12 : 7;
}

/** The commonest type comes first, so that rare ones are drawn over it. */
function byType<T extends PlottedStructure | PlottedLine>(drawn: readonly T[]): [StructureType, T[]][] {
  return [...groupBy(drawn, ({ structure }) => structure.type)].sort(([, a], [, b]) => b.length - a.length);
}

export function structurePaths(drawn: readonly PlottedStructure[], net: Net, style: PlotStyle): TypePath[] {
  return byType(drawn).map(([type, group]) => {
    const outline = symbolOutline(type, symbolRadius(drawn.length));
    const shapes = group.map(({ plane }) => {
      if (style === 'poles') return `M${place(projectLine(net, poleOf(plane)))}${outline}`;
      return tracePath(greatCircle(net, plane, TRACE_STEPS));
    });
    return { type, d: shapes.join('') };
  });
}

/** A line has its type's symbol inside a ring, which no pole has. */
export function linePaths(lines: readonly PlottedLine[], net: Net): (TypePath & { rings: string })[] {
  const radius = symbolRadius(lines.length);
  const ring = symbolOutline('bedding', radius * 1.6);
  return byType(lines).map(([type, group]) => {
    const centres = group.map(({ line }) => `M${place(projectLine(net, line))}`);
    const outline = symbolOutline(type, radius * 0.7);
    return { type, d: centres.join(outline) + outline, rings: centres.join(ring) + ring };
  });
}
