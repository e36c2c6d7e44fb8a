import { blankPoint } from '@/geology/points/pointForm';
import { pointSearchText } from '@/geology/points/pointText';
import { searcher, wordMatcher } from './search';

const points = [
  { ...blankPoint('P-012'), lithology: 'GRT', alteration: 'SER' },
  { ...blankPoint('P-013'), lithology: 'BAS', description: 'Pillows by the creek (north bank)' },
];
const search = searcher((point) => pointSearchText(point, []));

it.each([
  ['', ['P-012', 'P-013']],
  ['p012', ['P-012']],
  ['sericite GRT', ['P-012']],
  ['(north', ['P-013']],
  ['granite creek', []],
])('"%s" finds %j', (query, names) => {
  expect(search(points, query).map(({ name }) => name)).toEqual(names);
});

it.each([
  ['P-5', 'P-005', true],
  ['p005', 'P-005', true],
  ['P-005', 'P-050', false],
  ['P-5', 'P-105', false],
  ['granite, pyrite', 'GRT Granite PY Pyrite', true],
  ['granite, pyrite', 'GRT Granite', false],
])('a search for "%s" in "%s" is %s', (query, text, found) => {
  expect(wordMatcher(query)(text)).toBe(found);
  expect(searcher(() => text)([{}], query)).toHaveLength(found ? 1 : 0);
});
