import { CODE_FIELDS } from '@/records/kinds/code';
import { BUILT_IN_CODES, codeLabel, codesFor, codeWithLabel, newCodeFrom, recentCodes } from './codeLists';

const custom = [
  { field: 'lithology', code: 'QFP', label: 'Quartz porphyry' },
  { field: 'lithology', code: 'dol', label: 'Dolomite' },
  { field: 'alteration', code: 'X1', label: '' },
];

it('ships starter lists with each label once', () => {
  expect(BUILT_IN_CODES.lithology.length).toBeGreaterThanOrEqual(40);
  expect(BUILT_IN_CODES.weathering.map(({ code }) => code)).toEqual(['W1', 'W2', 'W3', 'W4', 'W5', 'W6']);
  for (const field of CODE_FIELDS) {
    const labels = BUILT_IN_CODES[field].map(({ label }) => label);
    expect(labels).toEqual([...new Set(labels)]);
  }
});

it('labels a code within its own field, whatever its case', () => {
  expect(codeLabel('lithology', 'grt')).toBe('Granite');
  expect(codeLabel('alteration', 'SER')).toBe('Sericite');
  expect(codeLabel('alteration', 'QFP', custom)).toBe('QFP');
  expect(codeWithLabel('lithology', 'QFP', custom)).toBe('QFP Quartz porphyry');
  expect(codeWithLabel('alteration', 'X1', custom)).toBe('X1');
});

it("lists a redefined code once, with the project's meaning", () => {
  expect(codesFor('lithology', custom).filter(({ code }) => /^dol$/i.test(code))).toEqual([custom[1]]);
});

it.each([
  ['FEL Felsite dyke', { field: 'lithology', code: 'FEL', label: 'Felsite dyke' }],
  [' black  shale ', { field: 'lithology', code: 'black shale', label: '' }],
  ['grt', null],
  ['granite', null],
  ['GRT Granitoid', null],
  ['qfp', null],
  [' ', null],
])('reads "%s" as the new code %j', (typed, expected) => {
  expect(newCodeFrom('lithology', typed, custom)).toEqual(expected);
});

it('gives recent codes newest first, each once', () => {
  const used = (lithology, day) => ({ lithology, updatedAt: `2026-03-0${day}T00:00:00.000Z` });
  const points = [used('GRT', 5), used('BAS', 2), used(null, 9), used('SST', 3), used('GRT', 1)];
  expect(recentCodes('lithology', points, 2)).toEqual(['GRT', 'SST']);
});
