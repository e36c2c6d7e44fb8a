// A hole logged in metres, and carried on in feet. 20 m shows as 65.62 ft, which is 20.001 m, and 50 m as
// 164.04 ft, which is 49.999 m.
import fc from 'fast-check';
import { BLANK_HOLE, holeRules } from '@/geology/holes/holeForm';
import { blankSample, sampleRules } from '@/geology/samples/sampleForm';
import { blankStructure, structureRules } from '@/geology/structures/structureForm';
import { readForm } from '@/util/formRules';
import { memoryProject } from '@test/support/projects';
import { measuredRun } from '@test/support/runs';

import { coreBoxRules, nextCoreBox } from '../coreBoxes/coreBoxForm';
import { blankDomain, domainRules } from '../domains/domainForm';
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
        expect([fields.fromM, fields.toM, errors, warnings]).toEqual([fromM, toM, {}, {}]);
      }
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
