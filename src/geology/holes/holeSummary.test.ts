import { describeWithReference, referenceRows } from '@test/support/reference';
import { givenRun, measuredRun } from '@test/support/runs';

import { blocksSaving, countFaultyRuns, runFlagLabel, runFlags } from '../intervals/runs/runFlags';
import { runLog } from '../intervals/runs/runLog';
import { summariseHole } from './holeSummary';

const drilling = { totalDepthM: null };
const runs = [measuredRun(13.2, 16, 2.8), measuredRun(10, 13, 2.7, 2.4, 1.8), measuredRun(16, 17, 1, 1, 0.2)];

test('a hole adds up whatever order its runs are in', () => {
  expect(summariseHole(runs, drilling)).toMatchObject({
    runCount: 3,
    loggedM: 6.8,
    deepestM: 17,
    rqdPct: 50,
    lowestRqdPct: 20,
    withoutRqdM: 2.8,
    gaps: [{ fromM: 13, toM: 13.2 }],
    metresByClass: { veryPoor: 1, poor: 0, fair: 3, good: 0, excellent: 0 },
  });
});

test('an unlogged hole has no RQD, which is not zero', () => {
  expect(summariseHole([], drilling)).toMatchObject({
    state: 'noRuns',
    rqdPct: null,
    lowestRqdPct: null,
    loggedM: 0,
  });
});

test('overlapping ground is logged once, and both runs are faulty', () => {
  const overlapping = [measuredRun(0, 3), measuredRun(2, 5)];
  expect(summariseHole(overlapping, drilling).loggedM).toBe(5);
  expect(countFaultyRuns(overlapping, drilling)).toBe(2);
  expect(countFaultyRuns(runs, drilling)).toBe(0);
});

test('the logging state follows total depth, and ground above the first run is no gap', () => {
  const one = [measuredRun(10, 13)];
  expect([null, 20, 13].map((totalDepthM) => summariseHole(one, { totalDepthM }).state)).toEqual([
    'partlyLogged',
    'partlyLogged',
    'complete',
  ]);
  expect(summariseHole(runs, { totalDepthM: 17 }).state).toBe('hasGaps');
});

test('a hole that has not changed is not added up again', () => {
  expect(summariseHole(runs, { totalDepthM: 17 })).toBe(summariseHole(runs, { totalDepthM: 17 }));
});

test('the log reads down the hole, with the ground between runs as rows', () => {
  const rows = runLog(runs, { totalDepthM: 20 }).map((row) => [row.kind, (row.run ?? row.interval).fromM]);
  expect(rows).toEqual([
    ['notCored', 0],
    ['run', 10],
    ['gap', 13],
    ['run', 13.2],
    ['run', 16],
    ['notLogged', 17],
  ]);
});

describeWithReference('real logs', () => {
  const holes = new Map();
  for (const site of ['woolwich', 'm621', 'kelvinside']) {
    for (const row of referenceRows(`logs/${site}-runs.csv`)) {
      const cells = [row.from_m, row.to_m, row.tcr, row.scr, row.rqd].map((cell) =>
        cell === '' ? null : Number(cell),
      );
      const name = `${site} ${row.hole_id}`;
      holes.set(name, [...(holes.get(name) ?? []), givenRun(...cells)]);
    }
  }
  const flagged = (wanted) =>
    [...holes].flatMap(([name, logged]) =>
      [...runFlags(logged, drilling)].flatMap(([run, flags]) =>
        flags.filter(wanted).map((flag) => `${name} ${run.fromM}: ${runFlagLabel(flag, 'm')}`),
      ),
    );

  test.each([
    ['kelvinside RC7', 36.4],
    ['m621 BH01', 38.4],
    ['woolwich BH106', 49.2],
  ])('%s has RQD %d', (name, rqdPct) => {
    expect(summariseHole(holes.get(name), drilling).rqdPct).toBeCloseTo(rqdPct, 1);
  });

  test('the two impossible runs and the overlap are faulty, and no others', () => {
    expect(new Set(flagged(blocksSaving).map((text) => text.split(':')[0]))).toEqual(
      new Set(['kelvinside RC7 17.1', 'woolwich BH110 19.8', 'm621 BH07 18.5', 'm621 BH07 19.4']),
    );
  });

  test('five runs warn of RQD over SCR', () =>
    expect(flagged(({ code }) => code === 'overSolid')).toHaveLength(5));
});
