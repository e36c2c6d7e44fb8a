import { BUILT_IN_STYLES, markerStylesOf, styleOrDefault } from '@/records/kinds/markerStyle';
import { readForm } from '@/util/formRules';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { blankPoint } from '../points/pointForm';
import { lastUsedStyleId, markerStyleRules, NEW_STYLE, parseColor } from './markerStyleForm';

const read = (values, id = 'new') =>
  readForm(markerStyleRules(BUILT_IN_STYLES, id), NEW_STYLE, { ...NEW_STYLE, ...values }, 'm');

test.each([
  ['#FF8800', '#FF8800'],
  [' ff8800 ', '#FF8800'],
  ['#f80', '#FF8800'],
  ['', null],
  ['orange', null],
  ['#FF880', null],
  ['#FF880080', null],
])('the colour code "%s" is %s', (typed, color) => expect(parseColor(typed)).toBe(color));

test('a style needs a name of its own and a colour', () => {
  expect(Object.keys(read({ name: ' ', color: 'red' }).errors).sort()).toEqual(['color', 'name']);
  expect(read({ name: 'target' }).errors.name).toContain('already a style Target');
  expect(read({ name: 'Target' }, 'builtin-target').errors).toEqual({});
});

describe('the style of a new marker', () => {
  async function logged() {
    let minute = 0;
    const project = await memoryProject({}, memoryLibrary({ now: () => new Date(2027, 0, 1, 8, minute++) }));
    const point = (name, styleId) => ({ ...blankPoint(name), lat: -30, lon: 121, styleId });
    await project.save('markerStyle', 'gossan', { ...NEW_STYLE, name: 'Gossan' });
    await project.save('point', 'p1', point('P1', 'builtin-float'));
    await project.save('point', 'p2', point('P2', 'gossan'));
    await project.save('point', 'p1', { ...point('P1', 'builtin-float'), description: 'Edited later' });
    return project;
  }

  test('is that of the last one of its kind logged on this device', async () => {
    const project = await logged();
    expect(lastUsedStyleId(project, 'point', 'id-phone-1')).toBe('gossan');
    expect(lastUsedStyleId(project, 'hole', 'id-phone-1')).toBe('builtin-hole');
    expect(lastUsedStyleId(project, 'point', 'id-phone-2')).toBe('builtin-point');
  });

  test('is the default once that style is deleted, as is the look of its markers', async () => {
    const project = await logged();
    await project.remove('gossan');
    const styles = markerStylesOf(project.all('markerStyle'));
    expect(lastUsedStyleId(project, 'point', 'id-phone-1')).toBe('builtin-point');
    expect(styleOrDefault(styles, project.get('point', 'p2').styleId, 'point').name).toBe('Point');
    expect(styleOrDefault(styles, 'gossan', 'hole').name).toBe('Drillhole');
  });
});
