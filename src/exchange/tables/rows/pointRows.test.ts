import { exportedRows, importBesideHole, importTables } from '@test/support/tables';

test('points with no names take the next IDs, and the same file again adds nothing', async () => {
  const { project } = await importBesideHole('point_id,lat,lon\nP-007,1,1');
  const content = 'lat,lon,dip,dip_dir\n1,2,35,120\n1,2,80,210\n1,3,42,130';
  await importTables(project, content);
  expect((await exportedRows(project, 'structures')).map((row) => row.point_id)).toEqual([
    'P-008',
    'P-008',
    'P-009',
  ]);
  expect(await importTables(project, content)).toMatchObject({ newCount: 0, sameCount: 5 });
});

test('a station’s further rows may leave its position out, but not give another', async () => {
  const rows = ['A,1,2,35,120,Graded', 'A,,,80,210,Open', 'A,1.1,2,10,10,', 'B,1,3,,,'];
  const { project, plan } = await importBesideHole(
    ['Station,Lat,Lon,Dip,DipDir,Comments', ...rows].join('\n'),
  );
  expect(project.all('point')).toHaveLength(2);
  expect(project.all('structure').map(({ notes }) => notes)).toEqual(['Graded', 'Open']);
  expect(plan.refused).toMatchObject([{ line: 4 }]);
});

test('a remark on a row with no plane stays with its point', async () => {
  const { project } = await importBesideHole(
    'Station,Lat,Lon,Dip,DipDir,Comments\nA,1,2,35,120,\nA,1,2,80,210,\nB,1,3,,,Float',
  );
  expect(project.all('point')[1].description).toBe('Float');
});

test('planes go on a point that the project has at that place, even if it is described otherwise', async () => {
  const { project } = await importBesideHole('point_id,lat,lon,lithology\nA,1,2,GRT\nB,5,5,GRT');
  const plan = await importTables(
    project,
    'Station,Lat,Lon,Lith,Dip,DipDir\nA,1,2,BAS,35,120\nB,1,3,BAS,40,130',
  );
  expect(plan.different).toHaveLength(2);
  expect(await exportedRows(project, 'structures')).toMatchObject([{ point_id: 'A', dip: '35.0' }]);
});
