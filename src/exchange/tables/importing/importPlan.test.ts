import { fieldsOf } from '@/records/register';
import { memoryProject, reopened } from '@test/support/projects';
import { exportedRows, importTables } from '@test/support/tables';

import { namespaceOf, nameUuid } from './derivedId';
import { notesOf } from './planText';

const HOLES = 'hole_id,lat,lon,azimuth,dip,total_depth_m\nDD1,-30.75,121.47,90,-60,100';
const RUNS = 'hole_id,from_m,to_m,recovered_m\nDD1,10,13,2.7';
const JOINT = 'DD1,12,joint,45,120';
const structures = (...rows) => ['hole_id,depth_m,type,dip,dip_dir', ...rows].join('\n');

async function imported(content, fields = {}) {
  const project = await memoryProject(fields);
  return { project, plan: await importTables(project, ...[content].flat()) };
}

const edit = (project, record, changes) =>
  project.save(record.kind, record.id, { ...fieldsOf(record), ...changes });

describe('values', () => {
  test('a total depth of 0 is unknown, and unused columns are named', async () => {
    const { project, plan } = await imported('Id,HoleID,Latitude,Longitude,MaxDepth,Rig\n7,A,1,2,0,R1');
    expect(project.all('hole')).toMatchObject([{ name: 'A', totalDepthM: null, coreLine: 'bottom' }]);
    expect(notesOf(plan)).toEqual([
      'No unit given, so taken as metres: MaxDepth.',
      'Columns not used: Id, Rig.',
    ]);
  });

  test('a percentage is stored as given where it has no length', async () => {
    const { project } = await imported([
      HOLES,
      'hole_id,from,to,recovered,TCR %,scr,rqd\nDD1,0,3,2.7,91,80%,-',
    ]);
    expect(project.all('run')).toMatchObject([
      { recoveredM: 2.7, givenTcrPct: null, solidM: null, givenScrPct: 80, piecesM: null, givenRqdPct: null },
    ]);
  });

  test('a row that breaks a rule is kept and flagged', async () => {
    const { project, plan } = await imported([HOLES, `${RUNS}\nDD1,12,15,3\nDD1,99,102,3.5`]);
    expect(plan).toMatchObject({ newCount: 3, notes: [expect.stringMatching(/^3 rows break/)] });
    expect((await exportedRows(project, 'runs'))[2].flags).toMatch(/Below total depth; TCR measured 116.7/);
    expect((await importTables(project, structures('DD1,5,joint,91,10'))).notes[0]).toMatch(/^1 row breaks/);
  });

  test('alpha and beta win over dip and dip direction', async () => {
    const { project } = await imported([
      HOLES,
      'hole_id,depth,type,dip,Dip direction,alpha,beta\nDD1,5,J,1,2,45,90',
    ]);
    expect(project.all('structure')).toMatchObject([
      { dipDeg: null, dipDirDeg: null, alphaDeg: 45, betaDeg: 90 },
    ]);
    expect(await exportedRows(project, 'structures')).toMatchObject([{ dip: '52.2', dip_dir: '333.4' }]);
  });

  test.each([
    ['Bed', 'bedding', ''],
    ['"Bedding, showing strike"', 'bedding', ''],
    ['Shear zone', 'shear', ''],
    ['VN', 'vein', ''],
    ['Other', 'other', ''],
    ['Fold axis', 'other', 'Fold axis'],
  ])('the type %s is %s', async (text, type, notes) => {
    const { project } = await imported([HOLES, structures(`DD1,5,${text},40,385`)]);
    expect(project.all('structure')).toMatchObject([{ type, notes, dipDirDeg: 25 }]);
  });

  test('an unknown code becomes one custom code', async () => {
    const { project } = await imported('point_id,lat,lon,lithology\nA,1,2,grt\nB,1,2,Xyz\nC,1,2,XYZ');
    expect(project.all('point').map((point) => point.lithology)).toEqual(['GRT', 'Xyz', 'Xyz']);
    expect(project.all('code')).toMatchObject([{ field: 'lithology', code: 'Xyz' }]);
  });
});

describe('rows and records', () => {
  test('children may come before their parents, and all is saved in one step', async () => {
    const project = await memoryProject();
    const commits = jest.fn();
    project.subscribe(commits);
    await importTables(project, RUNS, structures(JOINT), HOLES);
    expect(commits).toHaveBeenCalledTimes(1);
    expect((await reopened(project)).all('run')).toMatchObject([{ holeId: project.all('hole')[0].id }]);
  });

  test('the same files again add nothing, and two identical joints stay two', async () => {
    const files = [HOLES, RUNS, structures(JOINT, JOINT)];
    const { project } = await imported(files);
    const { revision } = project;
    expect(await importTables(project, ...files)).toMatchObject({ newCount: 0, sameCount: 2 });
    expect(project.revision).toBe(revision);
    expect(project.all('structure')).toHaveLength(2);
    expect(await importTables(project, structures(JOINT, JOINT, JOINT))).toMatchObject({ newCount: 1 });
  });

  test('two phones derive the same ids, and another project does not', async () => {
    const first = await memoryProject();
    const projects = [first, await reopened(first), await memoryProject()];
    const ids = [];
    for (const project of projects) {
      await importTables(project, HOLES, RUNS, structures(JOINT));
      ids.push(['hole', 'run', 'structure'].map((kind) => project.all(kind)[0].id));
    }
    expect(ids[1]).toEqual(ids[0]);
    expect(new Set(ids.flat()).size).toBe(6);
  });

  test('ids are version 5 uuids, as in the example of RFC 9562', () => {
    expect(nameUuid('www.example.com', namespaceOf('6ba7b8109dad11d180b400c04fd430c8'))).toBe(
      '2ed6657d-e927-568b-95e1-2665a8aea6a2',
    );
  });

  test('a record logged by hand is never twinned or overwritten', async () => {
    const { project: other } = await imported([HOLES, RUNS, structures(JOINT)]);
    const project = await memoryProject();
    await project.save('hole', 'h', fieldsOf(other.all('hole')[0]));
    await project.save('run', 'r', { ...fieldsOf(other.all('run')[0]), holeId: 'h', solidM: 2 });
    await project.save('structure', 's', {
      ...fieldsOf(other.all('structure')[0]),
      holeId: 'h',
      notes: 'rough',
    });
    const { revision } = project;
    for (const content of [HOLES.replace('DD1', 'dd1'), RUNS, structures(JOINT)]) {
      expect(await importTables(project, content)).toMatchObject({ newCount: 0, sameCount: 1 });
    }
    expect((await importTables(project, RUNS.replace('2.7', '2.9'))).different).toEqual([
      { line: 2, message: 'DD1 10.00–13.00 m: recovered_m is 2.900 here and 2.700 in the project.' },
    ]);
    expect(project.revision).toBe(revision);
  });

  test('a name twice in one file, with other values, is refused the second time', async () => {
    const { plan } = await imported('hole_id,lat,lon\nA,1,2\nA,1,2\nA,1,3');
    expect(plan).toMatchObject({ newCount: 1, sameCount: 1, refused: [{ line: 4 }] });
    expect(plan.refused[0].message).toContain('on line 2');
  });

  test('a row whose record was renamed or edited is reported, not added', async () => {
    const { project } = await imported([HOLES, structures(JOINT, JOINT)]);
    await edit(project, project.all('structure')[0], { dipDeg: 50 });
    const joints = await importTables(project, structures(JOINT, JOINT));
    expect(joints).toMatchObject({ newCount: 0, sameCount: 1, different: [{ line: 3 }] });
    await edit(project, project.all('hole')[0], { name: 'DD1A' });
    expect((await importTables(project, HOLES)).different[0].message).toMatch(/is now DD1A/);
    expect((await importTables(project, RUNS)).refused[0].message).toMatch(/now named DD1A/);
  });

  test('a row whose record was deleted comes in again, and leaves the deleted one as it was', async () => {
    const { project } = await imported([HOLES, RUNS]);
    const [old] = project.all('hole');
    await project.remove(old.id);
    const plan = await importTables(project, RUNS, HOLES.replace('-60', '-50'));
    expect(plan).toMatchObject({ newCount: 1, notes: [expect.stringContaining('deleted')] });
    expect(project.childrenOf('run', project.all('hole')[0].id)).toHaveLength(1);
    await project.restore(old.id);
    expect(project.get('hole', old.id).dipDeg).toBe(-60);
    expect((await importTables(project, RUNS)).refused[0].message).toMatch(/2 holes are named DD1/);
  });
});
