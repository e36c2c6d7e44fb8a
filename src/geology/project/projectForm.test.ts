import { BLANK_PROJECT } from '@/records/kinds/project';
import { readForm } from '@/util/formRules';
import { projectFormRules, withSystem, zoneSpanLabel } from './projectForm';

const read = (values) =>
  readForm(
    projectFormRules(BLANK_PROJECT),
    BLANK_PROJECT,
    { name: 'Test', crs: 'UTM', zone: '', hemisphere: null, ...values },
    'm',
  );

test.each([
  [{ name: ' ' }, 'name'],
  [{ zone: '61', hemisphere: 'N' }, 'zone'],
  [{ zone: '5.5', hemisphere: 'N' }, 'zone'],
  [{ zone: '51' }, 'hemisphere'],
])('%j is an error on %s', (values, field) => {
  expect(Object.keys(read(values).errors)).toEqual([field]);
});

test('a system keeps only the zone and hemisphere that it uses', () => {
  expect(read({ crs: 'WGS84', zone: '51', hemisphere: 'S' }).fields).toMatchObject({
    zone: null,
    hemisphere: null,
  });
  expect(read({ crs: 'GK', zone: '7', hemisphere: 'S' }).fields).toMatchObject({ zone: 7, hemisphere: null });
});

describe('a change of system', () => {
  const utm = { ...BLANK_PROJECT, name: 'Test', zone: 51, hemisphere: 'S' };
  const switched = (start, systems, typed = {}) => {
    const rules = projectFormRules(start);
    const values = systems.reduce((now, crs) => withSystem(now, crs, start), {
      ...rules.toValues(start),
      ...typed,
    });
    return readForm(rules, start, values, 'm').fields;
  };

  test('keeps the zone on its ground, by any route', () => {
    expect(switched(utm, ['GK']).zone).toBe(21);
    expect(switched(utm, ['WGS84', 'GK']).zone).toBe(21);
    expect(switched({ ...utm, crs: 'GK', zone: 7 }, ['UTM']).zone).toBe(37);
    expect([zoneSpanLabel('UTM', 51), zoneSpanLabel('GK', 21)]).toEqual(Array(2).fill('120° E to 126° E'));
    expect([zoneSpanLabel('UTM', 1), zoneSpanLabel('GK', 60)]).toEqual(['180° to 174° W', '6° W to 0°']);
  });
  test('and back changes nothing', () => expect(switched(utm, ['GK', 'WGS84', 'UTM'])).toEqual(utm));
  test('leaves a zone that was just typed', () => expect(switched(utm, ['GK'], { zone: '7' }).zone).toBe(7));
});
