import { tablesCommand } from '../support/tablesCommand';

const { run, out, written, fileOf } = tablesCommand('office-tables');
const ZONE = ['--zone', '51', '--hemisphere', 'S'];
const inZone = (line: string) =>
  run(...ZONE, '--out', out, ...line.replace(/^\+/, 'survey-collars.csv ').split(' '));
const at = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
const each = (column, ...values) => values.map((value) => ({ [column]: value }));
const plane = (type, dip_dir, dip) => ({ type, dip_dir, dip });
const QX01 = [{ hole_id: 'QX-01', ...at(-30.277729, 121.981083), elev_m: 410, total_depth_m: 120 }];
const RQD_OF_LENGTHS = [
  { rqd: 80 },
  { rqd: 90 },
  { rqd: 100, flags: expect.stringContaining('RQD measured 120') },
  { rqd: 63.3 },
];

// A leading + puts the collars first.
test.each([
  ['elevation-error-column.csv', each('elev_m', 1184, 1191)],
  ['thousands-points.csv', [{ easting: 353649, elev_m: 1012, total_depth_m: 1200 }]],
  ['zone-in-heading.csv', [at(-30.749103, 118.604129)]],
  ['grid-column-names-other-zone.csv', [at(55.225332, -112.081621), {}]],
  ['grid-azimuth.csv', each('azimuth', 90.8)],
  ['grid-azimuth.csv --north magnetic --declination -10', each('azimuth', 80)],
  ['one-dip-positive.csv --dips down', each('dip', -60, -60, -90)],
  ['+rqd-as-lengths.csv --rqd length', RQD_OF_LENGTHS],
  ['+rqd-as-lengths.csv --column RQD=pieces_m', RQD_OF_LENGTHS],
  [
    '+recovery-as-fractions.csv --recovery fraction',
    [{ tcr: 97 }, { tcr: 100, flags: 'TCR measured 103 %' }, { tcr: 100, flags: null }],
  ],
  ['+pieces-as-count.csv --column Pieces=none', each('rqd', 92, 88, 75)],
  ['+units-column.csv', [{ from_m: 0, to_m: 3, recovered_m: 2.9 }]],
  ['no-value-codes.csv', [{ lithology: null, weathering: null }]],
  ['points-no-name.csv', each('point_id', 'P-001')],
  ['collars-hole-code.csv', [{ hole_id: 'QX-01', elev_m: 1184, azimuth: 45, dip: -60, total_depth_m: 120 }]],
  ['collars-hole-code.csv --unit total_depth=ft', each('total_depth_m', 36.576)],
  ['collars-mga-suffix.csv --as points --column hole_id=point_id', each('point_id', 'QX-01')],
  ['collars-mga-suffix.csv', QX01],
  ['collars-spanish.csv', QX01],
  [
    '+survey.csv',
    [
      {},
      {},
      {
        east_m: expect.closeTo(174.5, 1),
        north_m: expect.closeTo(-19.7, 1),
        up_m: expect.closeTo(-242.3, 1),
      },
    ],
  ],
  ['+survey-from-to.csv', [{ depth_m: 0, azimuth: 90, dip: -60 }]],
  [
    '+lithology.csv',
    [
      { from_m: 0, to_m: 12.5, lithology: 'SAP' },
      { from_m: 12.5, to_m: 80, lithology: 'BAS' },
    ],
  ],
  [
    '+assay.csv',
    [
      { sample_id: 'S001', from_m: 10, to_m: 11 },
      { sample_id: 'S002', from_m: 11, to_m: 12 },
    ],
  ],
  ['stations-with-planes.csv --as structures', each('point_id', 'OC-1', 'OC-1', 'OC-2')],
])('%s', (line, rows) => {
  expect(inZone(line)).toMatchObject({ status: 0, rows });
});

test.each([
  ['outcrops-become-holes.csv', [plane('bedding', 120, 35), plane('bedding', 130, 42)]],
  [
    'stations-with-planes.csv',
    [plane('bedding', 120, 35), plane('joint', 210, 80), plane('bedding', 130, 42)],
  ],
  ['planes-without-station.csv', [plane('bedding', 120.4, 35.2), plane('joint', 210, 80.1)]],
])('%s gives two points, and their structures', (line, structures) => {
  expect(inZone(line).status).toBe(0);
  expect(['points', 'holes', 'structures'].map(written)).toMatchObject([[{}, {}], [], structures]);
});

test.each([
  ['datum-in-heading.csv', 1, 0, /refused: .*NAD27/],
  ['local-grid.csv', 1, 0, /refused: .*not UTM coordinates/],
  ['digit-dropped.csv', 1, 2, /Line 4 refused/],
  ['one-dip-positive.csv', 0, 3, /QX-03 would point up.*--dips/],
  ['+rqd-as-lengths.csv', 1, 0, /Answer with --rqd/],
  ['+recovery-as-fractions.csv', 1, 0, /Answer with --recovery/],
  ['+pieces-as-count.csv', 1, 0, /"Pieces".*Answer with --rqd/],
  ['+assay.csv', 0, 2, /not used: Au_ppm/],
  ['grid-azimuth.csv --north magnetic', 1, 0, /Answer with --declination/],
  ['grid-azimuth.csv --north up', 1, 0, /--north takes true, grid, magnetic/],
  ['grid-azimuth.csv --column Dpth=total_depth_m', 1, 0, /has no column "Dpth"/],
  ['grid-azimuth.csv --column Depth=rqd', 1, 0, /holes table has no rqd/],
  ['grid-azimuth.csv --unit Dip=ft', 1, 0, /cannot be in ft/],
])('%s exits %d with %d rows, and says why', (line, status, rowCount, message) => {
  const result = inZone(line);
  expect([result.status, result.rows.length, result.stderr]).toEqual([
    status,
    rowCount,
    expect.stringMatching(message),
  ]);
});

test('with no zone given, a file that states its own is read, and another asks', () => {
  expect(run('grid-column-names-other-zone.csv').rows[0]).toMatchObject(at(55.225332, -112.081621));
  expect(run('survey-collars.csv')).toMatchObject({ status: 1, stderr: expect.stringContaining('--zone') });
  expect(
    run('--file-zone', '51', '--file-hemisphere', 'S', 'survey-collars.csv', 'survey.csv').rows,
  ).toHaveLength(3);
});

test('holes, their survey and their structures give the planes of the surveyed hole', () => {
  const structures = fileOf('structures.csv', 'hole_id,depth_m,alpha,beta\nQX-01,225,45,90');
  const { rows } = run(...ZONE, 'survey-collars.csv', 'survey.csv', structures);
  expect(rows).toMatchObject([{ dip_dir: 337, dip: 56.6, strike: 247, flags: null }]);
});

test('--out never writes over a file that it reads', () => {
  inZone('survey-collars.csv');
  expect(run('--out', out, `${out}/holes.csv`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('write over'),
  });
});
