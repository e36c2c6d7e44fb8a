import fc from 'fast-check';

import { holeFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { structureWith } from '@test/support/structures';

import { planeFromNormal, planeLabel } from './orientation';
import { greatCircle, projectAxis } from './stereonet';
import {
  ALL_HOLES,
  ALL_POINTS,
  countOf,
  plotsByType,
  representativePlanes,
  structuresFrom,
  structuresNear,
  WHOLE_PROJECT,
} from './stereonetPlot';

let project;
beforeEach(async () => {
  project = await memoryProject();
  for (const id of ['A', 'B']) await project.save('hole', id, holeFields({ azimuthDeg: 90, dipDeg: -60 }));
});

const structures = [
  structureWith({ id: 'vein', type: 'vein', dipDirDeg: 120, dipDeg: 45 }),
  structureWith({ id: 'bed', type: 'bedding', dipDirDeg: 122, dipDeg: 45 }),
  structureWith({ id: 'cored', holeId: 'A', alphaDeg: 45, betaDeg: 0 }),
  structureWith({ id: 'alpha-only', holeId: 'B', alphaDeg: 45 }),
];
const plot = (some) => plotsByType(some, project);
const ids = (plots, shapes = 'poles') =>
  plots.flatMap((each) => each[shapes]).map(({ structure }) => structure.id);
const plane = (dipDirDeg, dipDeg, id = 'plane') => structureWith({ id, dipDirDeg, dipDeg });

test.each([
  [WHOLE_PROJECT, ['vein', 'bed', 'cored', 'alpha-only']],
  ['A', ['cored']],
  [ALL_HOLES, ['cored', 'alpha-only']],
  [ALL_POINTS, ['vein', 'bed']],
  ['point', ['vein', 'bed']],
])('the structures from %s are %j', (parent, expected) => {
  expect(structuresFrom(structures, parent).map(({ id }) => id)).toEqual(expected);
});

test('the commonest type comes first, and what is unoriented is counted but not plotted', async () => {
  const plots = await plot([...structures, plane(10, 10)]);
  expect(ids(plots)).toEqual(['cored', 'plane', 'vein', 'bed']);
  expect(plots[0]).toMatchObject({ type: 'joint', orientedCount: 2, unorientedCount: 1 });
});

// Alpha 45 gives 270/75, and alpha 15 gives 090/75, whose normal down the hole points upward.
test.each([
  [45, 0.767],
  [15, -0.767],
])(
  'in hole 090/-60, alpha %p and beta 0 have their pole at x = %p in the lower hemisphere',
  async (alphaDeg, x) => {
    const [{ poles }] = await plot([structureWith({ holeId: 'A', alphaDeg, betaDeg: 0 })]);
    expect(projectAxis('wulff', poles[0].axis)).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(0, 9) });
  },
);

test('a pole that has been plotted follows a new survey', async () => {
  const cored = structureWith({ holeId: 'A', depthM: 225, alphaDeg: 45, betaDeg: 90 });
  const plottedPlane = async () => planeLabel(planeFromNormal((await plot([cored]))[0].poles[0].axis));
  expect(await plottedPlane()).toBe('333.4/52.2');
  await project.save('surveyStation', '1', { holeId: 'A', depthM: 150, azimuthDeg: 96, dipDeg: -54 });
  await project.save('surveyStation', '2', { holeId: 'A', depthM: 300, azimuthDeg: 102, dipDeg: -48 });
  expect(await plottedPlane()).toBe('337/56.6');
});

test('a line is plotted as a line and never as a pole, with or without a plane', async () => {
  const lineation = structureWith({ id: 'lineation', type: 'other', trendDeg: 300, plungeDeg: 45 });
  const fault = structureWith({ id: 'fault', dipDirDeg: 90, dipDeg: 60, trendDeg: 90, plungeDeg: 60 });
  const plots = await plot([lineation, fault]);
  expect([ids(plots), ids(plots, 'lines')]).toEqual([['fault'], ['lineation', 'fault']]);
  expect(plots.map(({ orientedCount }) => orientedCount)).toEqual([1, 1]);
  // On its own great circle, the fault's line is found once.
  expect(structuresNear(plots, 'schmidt', 'greatCircles', { x: 0.366, y: 0 }, 0.01)).toEqual([fault]);
});

test('a tap finds the poles under it, nearest first', async () => {
  const plots = (await plot(structures)).reverse();
  const veinPole = { x: -0.4687, y: 0.2706 };
  expect(structuresNear(plots, 'schmidt', 'poles', veinPole, 0.1)).toEqual(structures.slice(0, 2));
  expect(structuresNear(plots, 'wulff', 'poles', veinPole, 0.1)).toEqual([]);
  expect(structuresNear(plots, 'schmidt', 'greatCircles', veinPole, 0.01)).toEqual([]);
});

test('a tap anywhere along a great circle finds it', async () => {
  const net = fc.constantFrom('schmidt' as const, 'wulff' as const);
  await fc.assert(
    fc.asyncProperty(net, fc.nat(359), fc.nat(90), fc.nat(18), async (kind, dipDirDeg, dipDeg, step) => {
      const only = [plane(dipDirDeg, dipDeg)];
      const place = greatCircle(kind, { dipDirDeg, dipDeg }, 18)[step]!;
      expect(structuresNear(await plot(only), kind, 'greatCircles', place, 1e-4)).toEqual(only);
    }),
  );
});

test('thinning a crowd keeps a stray plane, and leaves a small plot whole', async () => {
  const stray = plane(10, 80, 'stray');
  const crowd = Array.from({ length: 5000 }, (_, n) =>
    plane(180 + (n % 100) / 2, 20 + Math.floor(n / 100) / 2),
  );
  const kept = ids(representativePlanes(await plot([...crowd, stray]), 100));
  expect(kept.length).toBeLessThanOrEqual(100);
  expect(kept.length).toBeGreaterThan(25);
  expect(kept).toContain('stray');
  expect(countOf(representativePlanes(await plot([stray, stray]), 100), 'poles')).toBe(2);
});
