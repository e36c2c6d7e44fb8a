import { codeLabel } from '@/geology/codes/codeLists';
import { exportedRows, importBesideHole, importCorrected, importTables, openIds } from '@test/support/tables';

const LIST = 'Field,Code,Meaning\nLithology,VB,Basalt lava\nLith,DOL,Dolomite\nlithology,GRT,Granite';
const offered = async (project, field) =>
  (await exportedRows(project, 'codes')).filter((row) => row.field === field).map(({ code }) => code);

test('a list adds to the starter codes, and names those that it redefines', async () => {
  const { project, plan } = await importBesideHole(LIST);
  expect(plan).toMatchObject({
    newCount: 2,
    sameCount: 1,
    notes: [expect.stringContaining('DOL (was Dolerite)')],
  });
  expect(await offered(project, 'lithology')).toEqual(expect.arrayContaining(['VB', 'BAS']));
});

test('a list can replace the starter codes of its own fields', async () => {
  const { project } = await importBesideHole(LIST, { answers: { 'starter-codes': 'replace' } });
  expect(await offered(project, 'lithology')).toEqual(['DOL', 'GRT', 'VB']);
  expect(await offered(project, 'weathering')).toHaveLength(6);
});

test('a list gives their meaning to the codes that a log brought, and overwrites no other', async () => {
  const { project } = await importBesideHole('Hole,From,To,Lith\nDD1,0,3,VB');
  await importTables(project, LIST);
  expect(
    (await importTables(project, 'field,code,meaning\nlithology,vb,Vein breccia')).different,
  ).toHaveLength(1);
  expect([codeLabel('lithology', 'VB', project.all('code')), project.all('code').length]).toEqual([
    'Basalt lava',
    2,
  ]);
});

test('a list with no field asks for one', async () => {
  const content = 'Code,Description\nPHY,Phyllic zone';
  const { project, plan } = await importBesideHole(content);
  expect(openIds(plan)).toEqual(['field']);
  await importCorrected(project, content, { answers: { field: 'alteration' } });
  expect(project.all('code')).toMatchObject([{ field: 'alteration', code: 'PHY', label: 'Phyllic zone' }]);
});
