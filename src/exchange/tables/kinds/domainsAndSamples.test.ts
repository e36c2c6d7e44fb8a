import { loggedProject, saveDomain, saveSample } from '@test/support/samples';
import { exportedRows, exportedText, importTables } from '@test/support/tables';

const lines = async (project, name) => (await exportedText(project, name)).slice(1).trimEnd().split('\r\n');

test('domains go out by depth, with the source of their RQD and their flags', async () => {
  const project = await loggedProject();
  await saveDomain(project, 'c', 5, 21);
  await saveDomain(project, 'b', 3.7, 6, { typedRqdPct: 40, description: '=1+1' });
  await saveDomain(project, 'a', 0, 3.5, {
    lithology: 'BAS',
    strength: 'R4',
    weathering: 'W2',
    jointCondition: 'Rough',
    fractures0To30: 0,
    fractures60To90: 7,
  });
  expect(await lines(project, 'domains')).toEqual([
    'hole_id,from_m,to_m,lithology,strength_class,weathering,joint_condition,fractures_0_30,fractures_30_60,fractures_60_90,rqd,rqd_source,description,flags,mineralization,alteration,lithology_2,lithology_3,mineralization_2,mineralization_3,alteration_2,alteration_3',
    'DH-001,0.000,3.500,BAS,R4,W2,Rough,0,,7,85.7,runs,,,,,,,,,,',
    `DH-001,3.700,6.000,,,,,,,,40.0,typed,'=1+1,"Gap of 0.20 m above; Overlaps 5.00–21.00 m",,,,,,,,`,
    'DH-001,5.000,21.000,,,,,,,,,,,"Overlaps 3.70–6.00 m; Below total depth",,,,,,,,',
  ]);
});

test('samples go out under their point or hole, and follow the choice of sites', async () => {
  const project = await loggedProject();
  await saveSample(project, 'A1', { type: 'standard' });
  await saveSample(project, 'A2', {
    fromM: 1,
    toM: 2,
    intervalId: 'sound',
    weightKg: 2.4,
    bagNumber: '7',
    lab: 'North',
    dispatchedOn: '2026-03-09',
    status: 'dispatched',
    notes: '@top',
  });
  await saveSample(project, 'A3', { holeId: null, pointId: 'point', fromM: null, toM: null, type: 'soil' });
  expect(await lines(project, 'samples')).toEqual([
    'sample_id,point_id,hole_id,from_m,to_m,type,linked_interval,linked_from_m,linked_to_m,weight_kg,bag_no,lab,dispatch_date,status,notes,flags',
    'A3,P-001,,,,soil,,,,,,,,collected,,',
    "A2,,DH-001,1.000,2.000,half core,run,0.000,3.000,2.4,7,North,2026-03-09,dispatched,'@top,",
    'A1,,DH-001,,,standard,,,,,,,,collected,,',
  ]);
  expect(await exportedRows(project, 'samples', { includes: ({ kind }) => kind === 'point' })).toHaveLength(
    1,
  );
});

test.each(['domains', 'samples'])('an exported table of %s is never imported as runs', async (name) => {
  const project = await loggedProject();
  await saveDomain(project, 'domain', 10, 12, { typedRqdPct: 40 });
  await saveSample(project, 'A1', { fromM: 10, toM: 11 });
  await importTables(project, await exportedText(project, name));
  expect(project.all('run')).toHaveLength(2);
});
