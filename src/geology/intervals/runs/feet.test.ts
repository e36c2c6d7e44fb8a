// A hole logged in metres, and carried on in feet. 20 m shows as 65.62 ft, which is 20.001 m, and 50 m as
// 164.04 ft, which is 49.999 m.
import fc from 'fast-check';
import { BLANK_HOLE, holeRules } from '@/geology/holes/holeForm';
import { sampleRules } from '@/geology/samples/sampleForm';
import { blankSample } from '@/geology/samples/sampleSeries';
import { blankStructure, structureRules } from '@/geology/structures/structureForm';
import { readForm } from '@/util/formRules';
import { memoryProject } from '@test/support/projects';
import { measuredRun } from '@test/support/runs';

import { coreBoxRules, nextCoreBox } from '../coreBoxes/coreBoxForm';
import { blankDomain, domainRules } from '../domains/domainForm';
import { nextInterval } from '../nextInterval';
import { runPercentages } from './recovery';
import { blankRun, runRules } from './runForm';

const unit = 'ft';
const holeId = 'hole';
const collar = { ...BLANK_HOLE, name: 'DDH-1', lat: -30.75, lon: 121.47 };
const typing = (rules, start, typed) => readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
const feet = (lengthM) => (lengthM / 0.3048).toFixed(2);

test('typing the depths on show fills the ground between them, with no gap and no overlap', () => {
  const centimetres = fc.integer({ min: 10, max: 50_000 });
  fc.assert(
    fc.property(centimetres, centimetres, (topCm, lengthCm) => {
      const [fromM, toM] = [topCm / 100, (topCm + lengthCm) / 100];
      const above = [{ fromM: 0, toM: fromM, number: 1, rows: 4 }];
      const forms = [
        [runRules({ holeId, totalDepthM: toM, otherRuns: above, unit }), blankRun(holeId)],
        [domainRules({ holeId, totalDepthM: toM, others: above, unit }), blankDomain(holeId)],
        [coreBoxRules(holeId, above, toM, unit), { ...nextCoreBox(holeId, [], null), number: 2 }],
      ];
      for (const [rules, start] of forms) {
        const { fields, errors, warnings } = typing(rules, start, { from: feet(fromM), to: feet(toM) });
        expect([fields.fromM, fields.toM, errors, warnings.from]).toEqual([fromM, toM, {}, undefined]);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  [30, ['103.43', '108.43', '113.43', '118.43', '123.43']],
  [28, ['96.86', '101.86', '106.86', '111.86', '116.86']],
])('five runs of 5 ft after one that ends at %d m are each 5 ft long', (topM, ends) => {
  const otherRuns = [measuredRun(topM - 3, topM)];
  const logged = ends.map((_, place) => {
    const rules = runRules({ holeId, totalDepthM: null, otherRuns, unit });
    const typed = { recovered: '5', solid: '5', pieces: '4.5', ...(place === 0 && { to: ends[0] }) };
    const { fields, errors, warnings } = typing(
      rules,
      blankRun(holeId, nextInterval(otherRuns, null)),
      typed,
    );
    expect([runPercentages(fields), errors, warnings]).toEqual([
      { tcrPct: 100, scrPct: 100, rqdPct: 90 },
      {},
      {},
    ]);
    otherRuns.push(fields);
    return feet(fields.toM);
  });
  expect(logged).toEqual(ends);
});

test('a domain, a box and a sample are as long as they look too', async () => {
  const records = await memoryProject();
  await records.save('hole', holeId, collar);
  const forms = [
    [domainRules({ holeId, totalDepthM: null, others: [], unit }), blankDomain(holeId)],
    [coreBoxRules(holeId, [], null, unit), nextCoreBox(holeId, [], null)],
    [sampleRules({ records, unit }), blankSample('S-1', { holeId, pointId: null }, records)],
  ];
  for (const [rules, blank] of forms)
    expect(typing(rules, { ...blank, fromM: 30 }, { to: '103.43' }).fields.toM).toBe(31.524);
});

test('between two metric depths, the percentages are those of the feet on screen', () => {
  fc.assert(
    fc.property(fc.nat(50_000), fc.integer({ min: 50, max: 600 }), (topCm, lengthCm) => {
      const start = blankRun(holeId, { fromM: topCm / 100, toM: (topCm + lengthCm) / 100 });
      const seen = feet(start.toM) - feet(start.fromM);
      const rules = runRules({ holeId, totalDepthM: null, otherRuns: [], unit });
      const { fields, warnings } = typing(rules, start, {
        recovered: seen.toFixed(2),
        pieces: (seen * 0.9).toFixed(3),
      });
      const { tcrPct, rqdPct } = runPercentages(fields);
      expect([tcrPct, rqdPct, warnings]).toEqual([100, expect.closeTo(90, 2), {}]);
    }),
    { seed: 1 },
  );
});

test('the next hundredth of a foot is still too deep', () => {
  const rules = runRules({ holeId, totalDepthM: 20, otherRuns: [], unit });
  expect(typing(rules, blankRun(holeId), { from: '60', to: '65.63' }).errors.to).toMatch(/65.62 ft/);
});

test('solid can be typed as all that was recovered, and nothing else is rewritten', () => {
  const start = { ...blankRun(holeId, { fromM: 20.001, toM: 23 }), recoveredM: 2.7 };
  const rules = runRules({ holeId, totalDepthM: null, otherRuns: [{ fromM: 17, toM: 20 }], unit });
  const { fields, errors } = typing(rules, start, { solid: '8.86' });
  expect([fields, errors]).toEqual([{ ...start, solidM: 2.7 }, {}]);
});

test('total depth can be the depth that the hole is logged to', async () => {
  const records = await memoryProject();
  const saved = await records.save('hole', holeId, collar);
  await records.save('run', 'run', measuredRun(47, 50));
  const rules = holeRules({ records, saved, system: records.settings, unit });
  const { fields, errors } = typing(rules, collar, { totalDepth: '164.04' });
  expect([fields.totalDepthM, errors]).toEqual([50, {}]);
});

test('a structure and a sample can reach the end of the hole', async () => {
  const records = await memoryProject();
  const hole = await records.save('hole', holeId, { ...collar, totalDepthM: 20 });
  const parent = { holeId, pointId: null };
  const joint = typing(
    structureRules({ parent, hole, unit, usualMode: 'core' }),
    blankStructure(parent, 'joint'),
    {
      depthM: '65.62',
      alphaDeg: '45',
    },
  );
  expect([joint.fields.depthM, joint.errors]).toEqual([20, {}]);
  const sample = typing(sampleRules({ records, unit }), blankSample('S-1', parent, records), {
    from: '60',
    to: '65.62',
  });
  expect([sample.fields.toM, sample.errors]).toEqual([20, {}]);
});
