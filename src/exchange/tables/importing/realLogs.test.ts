import { weightedPercentages } from '@/geology/intervals/runs/recovery';
import { planeOf } from '@/geology/structures/orientation';
import { memoryProject } from '@test/support/projects';
import { describeWithReference, referenceText } from '@test/support/reference';
import { exportedRows, exportedTables, importTables } from '@test/support/tables';

describeWithReference('real logs', () => {
  const log = (name) => referenceText(`logs/${name}.csv`);
  let project;
  beforeAll(async () => {
    project = await memoryProject();
    const cored = ['woolwich', 'm621', 'kelvinside'].flatMap((site) => [`${site}-holes`, `${site}-runs`]);
    await importTables(
      project,
      ...[...cored, 'hamersley-points', 'hamersley-structures', 'gswa-collars'].map(log),
    );
  });

  test('nothing is dropped', () => {
    expect(['hole', 'run', 'point'].map((kind) => project.all(kind).length)).toEqual([31 + 50, 337, 59]);
    expect(project.all('structure').filter((one) => one.type === 'bedding' && planeOf(one))).toHaveLength(59);
    expect(project.all('run').filter((run) => run.givenRqdPct === null)).toHaveLength(12);
  });

  test.each([
    ['RC7', 36.4],
    ['BH01', 38.4],
    ['BH106', 49.2],
  ])('%s has an RQD of %d', (name, rqdPct) => {
    const hole = project.all('hole').find((candidate) => candidate.name === name);
    expect(weightedPercentages(project.childrenOf('run', hole.id)).rqdPct).toBeCloseTo(rqdPct, 1);
  });

  test('the impossible runs and the overlap are flagged', async () => {
    const runs = await exportedRows(project, 'runs');
    const flagged = (flag) =>
      runs.filter((run) => run.flags.includes(flag)).map((run) => `${run.hole_id} ${run.from_m}`);
    expect(flagged('SCR over TCR')).toEqual(['BH110 19.800', 'RC7 17.100']);
    expect(flagged('Overlaps')).toEqual(['BH07 18.500', 'BH07 19.400']);
    expect(flagged('RQD over SCR')).toHaveLength(5);
  });

  test('their export gives the same tables in a new project, which already has every original row', async () => {
    const tables = await exportedTables(project);
    const copy = await memoryProject();
    await importTables(copy, ...tables);
    expect(await exportedTables(copy)).toEqual(tables);
    expect(await importTables(copy, log('gswa-collars'))).toMatchObject({ sameCount: 50 });
    expect(await importTables(copy, log('hamersley-points'))).toMatchObject({ sameCount: 59 });
  });
});
