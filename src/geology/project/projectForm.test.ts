import { BLANK_PROJECT } from '@/records/kinds/project';
import { readForm } from '@/util/formRules';
import { projectFormRules } from './projectForm';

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
