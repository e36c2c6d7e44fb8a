import { blankPoint } from '@/geology/points/pointForm';
import { pointSearchText } from '@/geology/points/pointText';
import { searcher } from './search';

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
