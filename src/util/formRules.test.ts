import { FieldReader, readForm } from './formRules';
import { numberText } from './typedNumber';
import { lengthText } from './units';

const rules = {
  toValues: ({ name, depthM, count }) => ({
    name,
    depth: lengthText(depthM, 'ft'),
    count: numberText(count),
  }),
  parse: (_values, read) => ({
    name: read.requiredText('name', 'Type a name'),
    depthM: read.lengthM('depth'),
    count: read.number('count', { min: 1, max: 9, whole: true }),
  }),
  check: ({ count }) => ({ errors: count === 7 ? { count: 'Taken' } : {}, warnings: { name: 'Checked' } }),
};
const start = { name: 'A', depthM: 10, count: 2 };
const typing = (typed, from = start) => readForm(rules, from, { ...rules.toValues(from), ...typed }, 'ft');

test('a field that was not touched keeps its exact value', () => {
  // 10 m shows as 32.81 ft, which would read back as 10.000488 m.
  expect(typing({ name: ' B ' }).fields).toEqual({ name: 'B', depthM: 10, count: 2 });
});

test('a field that was typed is stored in metres, and a cleared one as blank', () => {
  expect(typing({ depth: '100', count: '' }).fields).toEqual({ name: 'A', depthM: 30.48, count: null });
});

test.each([
  [{ name: ' ' }, { name: 'Type a name' }],
  [{ depth: '2.7x' }, { depth: 'Type a number, such as 2.7' }],
  [{ depth: '-1' }, { depth: 'Type 0 or more' }],
  [{ count: '1.5' }, { count: 'Type a whole number' }],
  [{ count: '10' }, { count: 'Type 1 to 9' }],
])('%j is an error on its field', (typed, errors) => expect(typing(typed).errors).toEqual(errors));

test('rules across fields wait until everything is readable', () => {
  expect(typing({ count: '7' })).toMatchObject({ errors: { count: 'Taken' }, warnings: { name: 'Checked' } });
  expect(typing({ count: '7', depth: 'x' }).errors).not.toHaveProperty('count');
});

test('a stored value that the form would refuse can be cleared', () => {
  const { fields, errors } = typing({ depth: '' }, { ...start, depthM: -3 });
  expect([fields.depthM, errors]).toEqual([null, {}]);
});

test('where a number may be in thousands, 1,250 asks for 1250 or 1.25', () => {
  const read = (depth) => {
    const reader = new FieldReader({ depth }, 'm');
    return [reader.lengthM('depth', { mayBeThousands: true }), reader.errors.depth];
  };
  expect(read('1,250')).toEqual([null, 'Type 1250 or 1.25']);
  expect(['1250', '1,25', '0,250', '1.250'].map((text) => read(text)[0])).toEqual([1250, 1.25, 0.25, 1.25]);
});
