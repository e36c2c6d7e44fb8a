import fc from 'fast-check';

import { inclinedHole, structureWith } from '@test/support/structures';

import { greatCircle } from './stereonet';
import {
  ALL_HOLES,
  ALL_POINTS,
  representativePlanes,
  selectForStereonet,
  type StereonetFilter,
  structuresNear,
  WHOLE_PROJECT,
} from './stereonetPlot';

const holes = [inclinedHole({ id: 'A' }), inclinedHole({ id: 'B' })];
const structures = [
  structureWith({ id: 'vein', type: 'vein', dipDirDeg: 120, dipDeg: 45 }),
  structureWith({ id: 'bed', type: 'bedding', dipDirDeg: 122, dipDeg: 45 }),
  structureWith({ id: 'cored', holeId: 'A', alphaDeg: 45, betaDeg: 0 }),
  structureWith({ id: 'alpha-only', holeId: 'B', alphaDeg: 45 }),
];
const select = (filter: Partial<StereonetFilter> = {}) =>
  selectForStereonet(structures, new Map(holes.map((hole) => [hole.id, hole])), {
    parent: WHOLE_PROJECT,
    hiddenTypes: [],
    ...filter,
  });
const ids = (plotted: readonly { structure: { id: string } }[]) =>
  plotted.map(({ structure }) => structure.id);
const plane = (dipDirDeg: number, dipDeg: number) => ({
  structure: structures[0]!,
  plane: { dipDirDeg, dipDeg },
});

test.each([
  [{}, ['vein', 'bed', 'cored'], 1],
  [{ parent: 'A' }, ['cored'], 0],
  [{ parent: ALL_HOLES }, ['cored'], 1],
  [{ parent: ALL_POINTS }, ['vein', 'bed'], 0],
  [{ parent: 'point', hiddenTypes: ['vein'] }, ['bed'], 0],
  [{ hiddenTypes: ['joint'] }, ['vein', 'bed'], 0],
] as const)('filter %j plots %j and leaves %i unoriented', (filter, plotted, unoriented) => {
  expect(ids(select(filter).plotted)).toEqual(plotted);
  expect(select(filter).unorientedCount).toBe(unoriented);
});

test('a line is plotted as a line and never as a pole, with or without a plane', () => {
  const lineation = structureWith({ id: 'lineation', type: 'other', trendDeg: 300, plungeDeg: 45 });
  const fault = structureWith({ id: 'fault', dipDirDeg: 90, dipDeg: 60, trendDeg: 90, plungeDeg: 60 });
  const selection = selectForStereonet([lineation, fault], new Map(), {
    parent: WHOLE_PROJECT,
    hiddenTypes: [],
  });
  expect([ids(selection.plotted), ids(selection.lines)]).toEqual([['fault'], ['lineation', 'fault']]);
  expect(selection).toMatchObject({
    orientedCount: 2,
    unorientedCount: 0,
    countsByType: { other: 1, joint: 1 },
  });
  // On its own great circle, the fault's line is found once.
  const drawn = [...selection.plotted, ...selection.lines];
  expect(structuresNear(drawn, 'schmidt', 'greatCircles', { x: 0.366, y: 0 }, 0.01)).toEqual([fault]);
});

test('a hidden type stays in the legend', () => {
  expect(select({ hiddenTypes: ['vein'] }).countsByType).toEqual({ vein: 1, bedding: 1, joint: 1 });
});

test('a tap finds the poles under it, nearest first', () => {
  const { plotted } = select();
  const veinPole = { x: -0.4687, y: 0.2706 };
  expect(structuresNear(plotted.reverse(), 'schmidt', 'poles', veinPole, 0.1)).toEqual(
    structures.slice(0, 2),
  );
  expect(structuresNear(plotted, 'wulff', 'poles', veinPole, 0.1)).toEqual([]);
  expect(structuresNear(plotted, 'schmidt', 'greatCircles', veinPole, 0.01)).toEqual([]);
});

test('a tap anywhere along a great circle finds it', () => {
  const net = fc.constantFrom('schmidt' as const, 'wulff' as const);
  fc.assert(
    fc.property(net, fc.nat(359), fc.nat(90), fc.nat(18), (kind, dipDirDeg, dipDeg, step) => {
      const plotted = [plane(dipDirDeg, dipDeg)];
      const place = greatCircle(kind, { dipDirDeg, dipDeg }, 18)[step]!;
      expect(structuresNear(plotted, kind, 'greatCircles', place, 1e-4)).toEqual([structures[0]]);
    }),
  );
});

test('thinning a crowd keeps a stray plane, and leaves a small plot whole', () => {
  const stray = plane(10, 80);
  const crowd = Array.from({ length: 5000 }, (_, n) =>
    plane(180 + (n % 100) / 2, 20 + Math.floor(n / 100) / 2),
  );
  const kept = representativePlanes([...crowd, stray], 100);
  expect(kept.length).toBeLessThanOrEqual(100);
  expect(kept.length).toBeGreaterThan(25);
  expect(kept).toContain(stray);
  expect(representativePlanes([stray, stray], 100)).toHaveLength(2);
});
