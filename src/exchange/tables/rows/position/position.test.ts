import { fixtureTable } from '@test/support/fixtureTable';
import { memoryProject } from '@test/support/projects';
import { importCorrected, openIds } from '@test/support/tables';

const UTM = '353548.897,6597103.888';
const KALGOORLIE = [-30.75, 121.47];
const MOSCOW = [55.7558, 37.6173];
const ELSEWHERE = { zone: 30, hemisphere: 'N' };
const AT_HOME = { zone: 51, hemisphere: 'S' };

const at = ([lat, lon]) => [{ lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) }];

async function imported(content, settings, answers = {}) {
  const project = await memoryProject(settings);
  const plan = await importCorrected(project, content, { answers });
  return { points: project.all('point'), plan };
}

test.each([
  'point_id,lat,lon,easting,northing,zone,hemisphere\nP,-30.75,121.47,1,2,3,N',
  `point_id,easting,northing,zone,hemisphere\nP,${UTM},51,south`,
  `Station,X,Y,UTM zone\nP,${UTM},51J`,
  `Station,X,Y,Zone\nP,${UTM},51S`,
  `Station,X,Y,EPSG\nP,${UTM},32751`,
  `Station,X,Y,CRS\nP,${UTM},EPSG:7851`,
  `Station,X,Y,Grid_ID\nP,${UTM},MGA94_51`,
  `Station,X (EPSG:28351),Y (EPSG:28351)\nP,${UTM}`,
  `Station,E_GDA94_Z51,N_GDA94_Z51\nP,${UTM}`,
  `Stations, WGS 84 / UTM zone 51S\nStation,X,Y\nP,${UTM}`,
  `Station,Lat,Lon,X,Y,Zone\nP,0,0,${UTM},51J`,
])('what %j states is obeyed in any project', async (content) => {
  for (const settings of [{}, ELSEWHERE, { crs: 'GK' }])
    expect((await imported(content, settings)).points).toMatchObject(at(KALGOORLIE));
});

test('a grid without a zone takes the project’s, says so, and can be given another', async () => {
  const content = `point_id,easting,northing\nP,${UTM}`;
  const { points, plan } = await imported(content, AT_HOME);
  expect(points).toMatchObject(at(KALGOORLIE));
  expect(plan.questions).toContainEqual(
    expect.objectContaining({ id: 'file-zone', answer: '51', source: 'the project' }),
  );
  const answers = { 'file-zone': '51', 'file-hemisphere': 'S' };
  expect((await imported(content, ELSEWHERE, answers)).points).toMatchObject(at(KALGOORLIE));
});

test.each([
  ['point_id,easting,northing\nP,7413305.557,6182341.067', { crs: 'GK' }],
  ['point_id,X,Y\nP,6182341.067,7413305.557', { crs: 'GK', zone: 7 }],
  ['point_id,X,Y,EPSG\nP,6182341.067,7413305.557,28407', ELSEWHERE],
])('%j is Gauss-Krüger', async (content, settings) => {
  expect((await imported(content, settings)).points).toMatchObject(at(MOSCOW));
});

test('degrees on Pulkovo are shifted', async () => {
  const [{ lat, lon, pulkovo_lat, pulkovo_lon }] = fixtureTable('gauss-kruger.csv');
  const { points } = await imported(`Name,Lat,Lon,Datum\nP,${pulkovo_lat},${pulkovo_lon},Pulkovo 1942`, {});
  expect(points).toMatchObject(at([lat, lon]));
});

test.each([
  [`point_id,easting,northing\nP,${UTM}`, {}, ['file-zone', 'file-hemisphere']],
  [`point_id,easting,northing,zone\nP,${UTM},51`, {}, ['file-hemisphere']],
  ['point_id,easting,northing,zone\nP,520000,4000000,11S', {}, ['file-hemisphere']],
  [`point_id,easting,northing,zone\nP,${UTM},2`, AT_HOME, ['file-hemisphere']],
  ['point_id,x,y\nP,6182341,7413305', { crs: 'GK' }, ['x-axis']],
  ['point_id,x,y\nP,6597103,353548', AT_HOME, ['x-axis']],
])('%j asks', async (content, settings, ids) => {
  const { points, plan } = await imported(content, settings);
  expect([openIds(plan), points]).toEqual([ids, []]);
});

test.each([
  ['point_id,easting,northing\nP,6597103,353548', /not the northing/],
  ['point_id,x,y\nP,121.47,-30.75', /look like degrees/],
  ['point_id,x,y\nP,10250,20480', /not UTM coordinates/],
  [`point_id,Mine East,Mine North\nP,${UTM}`, /local grid/],
  [`point_id,x,y,Datum\nP,${UTM},AGD84`, /AGD84/],
  [`point_id,x,y,Datum\nP,${UTM},Tananarive`, /Tananarive/],
  [`point_id,x,y,EPSG\nP,${UTM},2193`, /EPSG:2193/],
  [`British National Grid\npoint_id,x,y\nP,543000,179000`, /National Grid/],
  ['point_id,Lat_NAD27,Lon_NAD27\nP,40,-117', /NAD27/],
  [
    `point_id,X (UTM 50),Y (UTM 50),Zone\nP,${UTM},51`,
    /zone in the column "Zone" is not that in the heading/,
  ],
  ['point_id,x,y\nP,500000,9700000', /no position in UTM zone 30 north/],
  ['point_id,x,y\nP,189710,8439045', /no position in UTM zone 30 north/],
  [`point_id,x,y,Coord_Ref\nP,${UTM},NAD27 zone 11`, /NAD27/],
  ['point_id,lat,lon\nTotal,-63.9,73.5', /row of totals/],
  ['point_id,lat,lon\nP,0,0', /no position/],
  ['point_id,Lat deg,Lat min,Lon deg,Lon min\nP,30,45,121,28', /fits no table/],
])('%j is refused', async (content, cause) => {
  const { points, plan } = await imported(content, ELSEWHERE);
  expect([plan.refusal ?? plan.refused[0]?.message, points]).toEqual([expect.stringMatching(cause), []]);
});
