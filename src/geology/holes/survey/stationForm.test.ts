import { findingsOf } from '@/exchange/archive/review';
import { readForm } from '@/util/formRules';
import { cloned, send } from '@test/support/archives';
import { holeFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { pathOf } from '../holePath';
import { nextStation, stationRules } from './stationForm';

const station = (depthM, azimuthDeg = 90, dipDeg = -60) => ({ holeId: 'hole', depthM, azimuthDeg, dipDeg });

function typing(typed, { start = nextStation('hole', [], null), others = [], collar = {}, unit = 'm' } = {}) {
  const rules = stationRules({
    holeId: 'hole',
    hole: holeFields({ totalDepthM: 300, ...collar }),
    others,
    unit,
  });
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
}
const at150 = { depth: '150', azimuth: '096', dip: '54' };

test('a station points the way that the hole does, unless the switch says otherwise', () => {
  expect(typing(at150)).toEqual({ fields: station(150, 96, -54), errors: {}, warnings: {} });
  expect(typing(at150, { collar: { dipDeg: 60 } }).fields.dipDeg).toBe(54);
  expect(typing(at150, { others: [station(100, 90, 2)] }).fields.dipDeg).toBe(54);
  expect(typing({ ...at150, pointing: 'up' }).warnings.turn).toMatch(/^Turns 114.1° from the collar/);
});

test.each([
  [{ depth: '' }, 'depth'],
  [{ depth: '300.01' }, 'depth'],
  [{ depth: '30' }, 'depth'],
  [{ azimuth: '900' }, 'azimuth'],
  [{ azimuth: '' }, 'azimuth'],
  [{ dip: '' }, 'dip'],
  [{ dip: '91' }, 'dip'],
  [{ dip: '-54' }, 'dip'],
])('%j is blocked at %s', (typed, field) => {
  expect(Object.keys(typing({ ...at150, ...typed }, { others: [station(30)] }).errors)).toEqual([field]);
});

test('a vertical station needs no azimuth', () => {
  expect(typing({ ...at150, azimuth: '', dip: '90' }).errors).toEqual({});
});

test('a station that is opened in feet and saved does not change', () => {
  const start = station(150.001, 96.1234, -54.5678);
  expect(typing({}, { start, unit: 'ft' }).fields).toEqual(start);
});

test.each([
  [[], NaN],
  [[0], NaN],
  [[30], 60],
  [[42, 12, 42], 72],
  [[250, 290], 300],
  [[290, 300], NaN],
])('after stations at %j of 300 m, the next is offered at %d', (depths, depthM) => {
  const stations = depths.map((each) => station(each));
  expect(nextStation('hole', stations, 300).depthM).toBe(depthM);
});

test('stations merge like any record: new ones bend the hole, and clashes are kept and flagged', async () => {
  const rig = await memoryProject();
  const hole = await rig.save('hole', 'hole', holeFields());
  await rig.save('surveyStation', 'shared', station(150, 96, -54));
  const shed = await cloned(rig, 'tablet-2');
  await shed.save('surveyStation', 'deep', station(300, 102, -48));
  await send(shed, rig);
  expect(pathOf(hole, rig).at(225).azimuthDeg).toBeCloseTo(99.2, 1);
  expect(findingsOf(rig, 'm')).toEqual([]);

  await rig.save('surveyStation', 'shared', station(150, 95, -54));
  await shed.save('surveyStation', 'shared', station(150, 97, -54));
  await shed.save('surveyStation', 'again', station(300, 103, -48));
  await send(shed, rig);
  const remarks = Object.fromEntries(findingsOf(rig, 'm').map(({ record, remarks }) => [record.id, remarks]));
  expect(remarks).toEqual({
    shared: [expect.any(String)],
    deep: ['Another station has this depth'],
    again: ['Another station has this depth'],
  });
  expect(rig.headsOf('surveyStation', 'shared')).toHaveLength(2);
  expect(pathOf(hole, rig).at(150).azimuthDeg).toBe(95);
});
