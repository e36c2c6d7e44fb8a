// What the first release wrote, read and documented keeps working.
import Papa from 'papaparse';

import { memoryLibrary, memoryProject } from '../support/projects';
import { importBesideHole, importTables } from '../support/tables';
import { tablesCommand } from '../support/tablesCommand';

const { run, fixture, fileOf } = tablesCommand('format-1-tables');
const cellsOf = (text) => Papa.parse<string[]>(text, { skipEmptyLines: true }).data;

test.each(['points', 'holes', 'survey', 'runs', 'structures', 'domains', 'samples'])(
  'its %s table comes in, and goes out with the same cells in the same first columns',
  (table) => {
    const { status, stdout } = run('--crs', 'utm', 'points.csv', 'holes.csv', 'runs.csv', `${table}.csv`);
    // A percentage over 100 now goes out capped, and flags say more than they did.
    const then = cellsOf(fixture(`${table}.csv`).replace(',103.0,', ',100.0,'));
    const values = (rows) =>
      rows.map((row, line) => then[0].map((name, at) => (line > 0 && name === 'flags' ? '' : row[at])));
    expect([status, values(cellsOf(stdout))]).toEqual([0, values(then)]);
  },
);

test('its rows get the ids that it gave them, so that an import on either release merges into one', async () => {
  const [{ project: projectId, ...ids }, library] = [JSON.parse(fixture('ids.json')), memoryLibrary()];
  jest.spyOn(library.author, 'newId').mockReturnValueOnce(projectId);
  const project = await memoryProject({}, library);
  await importTables(
    project,
    ...['points', 'holes', 'runs', 'structures'].map((table) => fixture(`${table}.csv`)),
  );
  for (const kind of Object.keys(ids))
    expect(
      project
        .all(kind)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(ids[kind]);
});

test('the command takes --crs, reads positive dips as downward, and exits 1 for a refused row', () => {
  const collars = fileOf('collars.csv', 'BHID,Latitude,Longitude,Dip\nA,55.7558,37.6173,60\nB,91,0,60');
  expect(run('--crs', 'gk', collars)).toMatchObject({
    status: 1,
    rows: [{ hole_id: 'A', easting: 7413305.557, northing: 6182341.067, dip: -60 }],
    stderr: expect.stringContaining('Line 3 refused'),
  });
  expect(run('--crs', 'wgs84', collars).rows).toMatchObject([{ zone: 37, hemisphere: 'N' }]);
});

const TABLES = {
  holes: {
    hole_id: 'A1',
    easting: 402000,
    northing: 6650000,
    zone: 51,
    hemisphere: 'S',
    elev_m: 410,
    accuracy_m: 3,
    source: 'gps',
    azimuth: 90,
    dip: -60,
    total_depth_m: 120,
    core_line: 'top',
  },
  points: {
    point_id: 'A1',
    lat: 1,
    lon: 2,
    lithology: 'GRT',
    mineralization: 'PY',
    alteration: 'SER',
    weathering: 'W2',
    description: 'Pink',
  },
  runs: {
    hole_id: 'DD1',
    from_m: 10,
    to_m: 13,
    recovered_m: 2.7,
    solid_m: 2.4,
    pieces_m: 1.8,
    tcr: 90,
    scr: 80,
    rqd: 60,
  },
  structures: {
    hole_id: 'DD1',
    depth_m: 9,
    type: 'vein',
    dip: 45,
    dip_dir: 120,
    alpha: 45,
    beta: 90,
    vein_thickness_cm: 2,
    vein_mineralogy: 'qz',
    vein_density_per_m: 3,
    notes: 'Open',
  },
};

test.each([
  [
    'holes',
    'hole_id',
    'holeid bhid dhid hole holename holeno holenumber drillholeid drillhole boreholeid borehole locaid name id',
  ],
  ['holes', 'easting', 'east utme utmeasting mgaeast xcollar collarx x e'],
  ['holes', 'northing', 'north utmn utmnorthing mganorth ycollar collary y n'],
  ['holes', 'zone', 'utmzone mgazone gkzone gridzone'],
  ['holes', 'hemisphere', 'hemi'],
  ['holes', 'elev_m', 'elev elevation rl collarrl groundlevel altitude alt zcollar collarz z'],
  ['holes', 'accuracy_m', 'accuracy gpsaccuracy'],
  ['holes', 'source', 'positionsource'],
  ['holes', 'azimuth', 'azi azim az azm bearing brg collarazimuth dipdirection dipdir'],
  ['holes', 'dip', 'inclination incl collardip plunge dipdegrees'],
  [
    'holes',
    'total_depth_m',
    'totaldepth maxdepth finaldepth holedepth enddepth eoh eohdepth td depth length planneddepth depthinmetres',
  ],
  ['holes', 'core_line', 'orientationline oriline'],
  ['points', 'point_id', 'point pointname pointno stationid station siteid site outcrop waypoint name id'],
  ['points', 'lat', 'latitude latwgs84 latitudewgs84'],
  ['points', 'lon', 'longitude long lng lonwgs84 longitudewgs84'],
  ['points', 'lithology', 'lith lithcode litho rocktype rock'],
  ['points', 'mineralization', 'mineralisation mincode'],
  ['points', 'alteration', 'altcode'],
  ['points', 'weathering', 'weath weathcode'],
  ['points', 'description', 'desc notes comments comment remarks'],
  ['runs', 'from_m', 'from depthfrom fromdepth mfrom runfrom top depthtop topdepth coretop'],
  ['runs', 'to_m', 'to depthto todepth mto runto base bottom depthbase basedepth corebase'],
  ['runs', 'recovered_m', 'recovered recoveredlength corerecovered recoverym corerecovery(m) rec(m) tcr(m)'],
  ['runs', 'solid_m', 'solid solidlength solidcore scr(m)'],
  ['runs', 'pieces_m', 'pieces pieces10cm pieceslength rqdpieces rqdlength sumofpieces rqd(m)'],
  ['runs', 'tcr', 'totalcorerecovery coreprec recovery% corerecovery% recoveredpercent recpct'],
  ['runs', 'scr', 'solidcorerecovery coresrec solid% solidcore%'],
  ['runs', 'rqd', 'rockqualitydesignation corerqd'],
  ['structures', 'depth_m', 'depth at distance structuredepth'],
  ['structures', 'type', 'structuretype structtype structure featuretype feature defecttype'],
  ['structures', 'dip', 'dipangle truedip'],
  ['structures', 'dip_dir', 'dipdirection dipazimuth dipazi ddir dd'],
  ['structures', 'alpha', 'alphaangle'],
  ['structures', 'beta', 'betaangle'],
  ['structures', 'vein_thickness_cm', 'veinthickness veinthick thickness(cm)'],
  ['structures', 'vein_mineralogy', 'mineralogy veinminerals'],
  ['structures', 'vein_density_per_m', 'veindensity veinsperm'],
  ['structures', 'notes', 'note comments comment remarks description'],
])('in a table of %s, its other names for %s still count', async (table, name, headings) => {
  const [header, row] = [Object.keys(TABLES[table]), Object.values(TABLES[table])];
  const misread = [];
  for (const heading of headings.split(' ')) {
    const { plan } = await importBesideHole(
      `${header.map((each) => (each === name ? heading : each))}\n${row}`,
    );
    const right =
      plan.table?.exported.name === table && plan.columns[header.indexOf(name)].meaning?.name === name;
    if (!right || plan.newCount !== 1) misread.push(heading);
  }
  expect(misread).toEqual([]);
});
