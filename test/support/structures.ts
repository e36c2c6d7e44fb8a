import { HolePath } from '@/geology/holes/holePath';
import { blankStructure } from '@/geology/structures/structureForm';
import type { Hole, Structure } from '@/records/register';

/** Degrees between two directions, the short way round. */
export function turnBetween(aDeg: number, bDeg: number): number {
  return Math.abs(((aDeg - bDeg + 540) % 360) - 180);
}

export function inclinedHole(changes: Partial<Hole> = {}): Hole & { path: HolePath } {
  const hole = {
    id: 'hole',
    azimuthDeg: 90,
    dipDeg: -60,
    totalDepthM: 100,
    coreLine: 'bottom',
    ...changes,
  } as Hole;
  return { ...hole, path: new HolePath(hole) };
}

export function structureWith(changes: Partial<Structure>): Structure {
  const parent = changes.holeId
    ? { pointId: null, holeId: changes.holeId }
    : { pointId: 'point', holeId: null };
  return { ...blankStructure(parent, 'joint'), ...changes } as Structure;
}
