// The net as a few SVG paths, one a structure type: a node for each of 20,000 structures would
// stall a phone. Drawing units have their origin at the net's centre, and y runs down the screen.
import { planeFromNormal } from '@/geology/structures/orientation';
import {
  graticule,
  greatCircle,
  type Net,
  type NetPoint,
  projectAxis,
  projectLine,
} from '@/geology/structures/stereonet';
import type { Plotted, TypePlot } from '@/geology/structures/stereonetPlot';
import { symbolOutline } from '@/geology/structures/symbolOutline';
import type { StructureType } from '@/records/kinds/structure';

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

/** A symbol this small is a pixel or two, so it gets the outline that is quickest to draw. */
const DOT_RADIUS = 7;
const DOT = 'm-6-6h12v12h-12z';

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
  return count <= 5000 ? 12 : DOT_RADIUS;
}

/** A symbol's outline at each place. Each starts with one "M". */
function symbolsPath(plotted: readonly Plotted[], net: Net, outline: string): string {
  return plotted.map(({ axis }) => `M${place(projectAxis(net, axis))}`).join(outline) + outline;
}

export function polesPath({ type, poles }: TypePlot, net: Net, radius: number): string {
  return symbolsPath(poles, net, radius > DOT_RADIUS ? symbolOutline(type, radius) : DOT);
}

export function greatCirclesPath({ poles }: TypePlot, net: Net): string {
  return poles.map(({ axis }) => tracePath(greatCircle(net, planeFromNormal(axis), TRACE_STEPS))).join('');
}

/** A line has its type's symbol inside a ring, which no pole has. */
export function linePaths(
  { type, lines }: TypePlot,
  net: Net,
  radius: number,
): { symbols: string; rings: string } {
  return {
    symbols: symbolsPath(lines, net, symbolOutline(type, radius * 0.7)),
    rings: symbolsPath(lines, net, symbolOutline('bedding', radius * 1.6)),
  };
}
