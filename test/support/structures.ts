import type { Hole, Structure } from '@/geology/records';
import { blankStructure } from '@/geology/structureForm';

/**
 * A table in test/fixtures, computed by other software: mplstereonet 0.6.3 for the nets, and
 * drillcore-transformations 0.2.6 for oriented core. An empty cell is null.
 */
function orientationTable<Column extends string>(name: string): Record<Column, number>[] {
  const text = readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
  return Papa.parse<Record<Column, number>>(text, { header: true, skipEmptyLines: true, dynamicTyping: true })
    .data;
}

/** Degrees between two directions, the short way round. */
export function turnBetween(aDeg: number, bDeg: number): number {
  return Math.abs(((aDeg - bDeg + 540) % 360) - 180);
}

export function inclinedHole(changes: Partial<Hole> = {}): Hole {
  return {
    id: 'hole',
    azimuthDeg: 90,
    dipDeg: -60,
    totalDepthM: 100,
    coreLine: 'bottom',
    ...changes,
  } as Hole;
}

export function structureWith(changes: Partial<Structure>): Structure {
  const parent = changes.holeId
    ? { pointId: null, holeId: changes.holeId }
    : { pointId: 'point', holeId: null };
  return { ...blankStructure(parent, 'joint'), ...changes } as Structure;
}
