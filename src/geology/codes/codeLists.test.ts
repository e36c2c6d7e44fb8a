import { CODE_FIELDS } from '@/records/kinds/code';
import { BUILT_IN_CODES, codeLabel, codesFor, codeWithLabel } from './codeLists';
import { newCodesFrom } from './newCode';
import { quickCodes } from './quickCodes';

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

it('offers only the project’s codes once they replace the starter list, which still explains old records', () => {
  expect(codesFor('lithology', custom, ['lithology']).map(({ code }) => code)).toEqual(['dol', 'QFP']);
  expect(codesFor('alteration', custom, ['lithology'])).toHaveLength(BUILT_IN_CODES.alteration.length + 1);
  expect(newCodesFrom('lithology', 'GRT Grit', codesFor('lithology', custom, ['lithology']))[0]).toEqual({
    field: 'lithology',
    code: 'GRT',
    label: 'Grit',
  });
});

it.each([
  ['FEL Felsite dyke', ['FEL|Felsite dyke', 'FEL Felsite dyke|']],
  ['HBX-1 Hydrothermal breccia', ['HBX-1|Hydrothermal breccia', 'HBX-1 Hydrothermal breccia|']],
  ['Qal Alluvium', ['Qal|Alluvium', 'Qal Alluvium|']],
  ['ГРН Гранит', ['ГРН|Гранит', 'ГРН Гранит|']],
  ['xyz = vent', ['xyz|vent', 'xyz = vent|']],
  ['Qt - talus', ['Qt|talus', 'Qt - talus|']],
  [' Black  shale ', ['Black shale|', 'Black|shale']],
  ['HBX-2', ['HBX-2|']],
  ['grt', []],
  ['granite', []],
  ['GRT Granitoid', []],
  ['qfp', []],
  [' ', []],
])('reads "%s" as the new codes %j', (typed, expected) => {
  const offered = newCodesFrom('lithology', typed, codesFor('lithology', custom));
  expect(offered.map(({ code, label }) => `${code}|${label}`)).toEqual(expected);
});

const listOf = (...codes) => codes.map((code) => ({ code }));

it('gives the four listed codes last saved as chips, second codes included, in the order of the list', () => {
  const used = (day, lithology, ...extraLithology) => ({
    lithology,
    extraLithology,
    updatedAt: `2026-03-0${day}`,
  });
  const points = [
    used(5, 'e', 'B'),
    used(1, 'A'),
    used(9, null),
    used(3, 'D'),
    used(8, 'GONE'),
    used(2, 'C'),
  ];
  expect(quickCodes('lithology', points, listOf('A', 'B', 'C', 'D', 'E'))).toEqual(['B', 'C', 'D', 'E']);
});

it('fills the chips of a joint with common codes, where the list has them', () => {
  expect(quickCodes('roughness', [{ roughness: 'SK', updatedAt: '' }], codesFor('roughness'))).toEqual([
    'SK',
    'UR',
    'PR',
    'PS',
  ]);
  expect(quickCodes('roughness', [], listOf('R1', 'R2'))).toEqual([]);
});
