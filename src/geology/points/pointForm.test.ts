import { manualPosition } from '@/coordinates/positionForm';
import { fieldsOf } from '@/records/register';
import { readForm } from '@/util/formRules';
import { memoryProject } from '@test/support/projects';

import { blankPoint, nextPointName, pointRules } from './pointForm';

const HERE = manualPosition({ lat: -30.75, lon: 121.47 });

async function projectWith(...names) {
  const project = await memoryProject();
  for (const name of names) await project.save('point', project.newId(), blankPoint(name, HERE));
  return project;
}

function read(project, start, typed, saved?) {
  const rules = pointRules({ points: project.all('point'), saved, system: project.settings, unit: 'm' });
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, 'm');
}

it('needs an ID and a position, and nothing else', async () => {
  const project = await projectWith();
  expect(Object.keys(read(project, blankPoint(' '), {}).errors)).toEqual(['name', 'position']);
  expect(read(project, blankPoint('P-001', HERE), {}).errors).toEqual({});
});

it("blocks another point's ID in any case, but not the point's own", async () => {
  const project = await projectWith('P-001', 'P-002');
  const [saved] = project.all('point');
  expect(read(project, fieldsOf(saved), { name: 'p-002 ' }, saved).errors.name).toMatch(
    'already a point P-002',
  );
  expect(read(project, fieldsOf(saved), {}, saved)).toEqual({
    fields: fieldsOf(saved),
    errors: {},
    warnings: {},
  });
});

it('only warns of a twin that a merge brought', async () => {
  const project = await projectWith('P-001', 'P-001');
  const [saved] = project.all('point');
  const { errors, warnings } = read(project, fieldsOf(saved), { description: 'Gossan' }, saved);
  expect(errors).toEqual({});
  expect(warnings.name).toMatch('already a point P-001');
});

it('does not give the ID of a deleted point again', async () => {
  const project = await projectWith('P-001', 'P-002');
  await project.remove(project.all('point')[1].id);
  expect(nextPointName(project.everLogged('point'), project.author.deviceId, '')).toBe('P-003');
});

it("continues this device's series after a merge", () => {
  const points = [
    { name: 'P-004', createdBy: 'mine' },
    { name: 'P-006', createdBy: 'theirs' },
    { name: 'JS-100', createdBy: 'theirs' },
  ];
  expect(nextPointName(points, 'mine', '')).toBe('P-007');
});
