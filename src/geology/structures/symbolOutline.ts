import type { StructureType } from '@/records/kinds/structure';

type Corner = readonly [x: number, y: number];

/** Corners spread evenly round a centre, taking each radius in turn. */
function ring(count: number, firstTurn: number, radii: readonly number[]): Corner[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (firstTurn + index / count) * 2 * Math.PI;
    const radius = radii[index % radii.length]!;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
}

const ARM = 0.38;
const PLUS: Corner[] = [
  [ARM, -1.2],
  [ARM, -ARM],
  [1.2, -ARM],
  [1.2, ARM],
  [ARM, ARM],
  [ARM, 1.2],
  [-ARM, 1.2],
  [-ARM, ARM],
  [-1.2, ARM],
  [-1.2, -ARM],
  [-ARM, -ARM],
  [-ARM, -1.2],
];

// Sized to look equally heavy beside the circle of radius 1 that stands for bedding.
const POLYGONS: Record<Exclude<StructureType, 'bedding'>, Corner[]> = {
  joint: ring(4, 1 / 8, [1.25]),
  fault: ring(3, 0, [1.4]),
  shear: ring(3, 1 / 2, [1.4]),
  vein: ring(4, 0, [1.4, 1]),
  foliation: PLUS,
  other: ring(10, 0, [1.45, 0.62]),
};

/** A type's symbol as relative SVG path commands, to follow a move to its centre. */
export function symbolOutline(type: StructureType, radius: number): string {
  if (type === 'bedding') {
    const half = `a${radius} ${radius} 0 0 1`;
    return `m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
  }
  const steps = POLYGONS[type].map(([x, y], index, corners) => {
    const [fromX, fromY] = corners[index - 1] ?? [0, 0];
    return [x - fromX, y - fromY].map((step) => Number((step * radius).toFixed(2))).join(' ');
  });
  return `m${steps.join('l')}z`;
}
