import { summariseHole } from '@/geology/holes/holeSummary';
import { runFields } from '@test/support/fields';

import { fracturesPerM, frequencyLabel } from './fractures';

const counted = (fromM, toM, fractureCount) => runFields('hole', fromM, toM, { fractureCount });

test.each([
  [counted(10, 13, 7), 'm', '2.3 per m'],
  [counted(0, 3.048, 7), 'ft', '0.70 per ft'],
  [counted(10, 13, 0), 'm', '0.0 per m'],
  [counted(10, 13, null), 'm', '–'],
  [counted(10, 10, 7), 'm', '–'],
])('the frequency of run %# in %s is %s', (run, unit, label) => {
  expect(frequencyLabel(fracturesPerM(run), unit)).toBe(label);
});

test("a hole's frequency is over the runs that have a count", () => {
  const of = (...runs) => summariseHole(runs, { totalDepthM: null }).fracturesPerM;
  expect(of(counted(0, 3, 8), counted(3, 6, null), counted(6, 7, 0))).toBe(2);
  expect(of(counted(0, 3, null))).toBeNull();
});
