import { memoryProject } from '@test/support/projects';
import { importBesideHole, readingOf, tableFile } from '@test/support/tables';

import { planImport } from '../importing/importPlan';
import { remembering, withColumn } from './corrections';

const GRID = '402000,6650000';

test.each([
  [
    `Drillhole ID,XCOLLAR,YCOLLAR,Collar_RL,E.O.H.,Hole type\nA1,${GRID},410,120,RC`,
    'holes hole_id easting northing elev_m total_depth_m -',
  ],
  [
    `Sondaje,Este,Norte,Elevación,Longitud\nA1,${GRID},410,120`,
    'holes hole_id easting northing elev_m total_depth_m',
  ],
  [`N° sondage,UTME,UTMN,Profondeur\nA1,${GRID},120`, 'holes hole_id easting northing total_depth_m'],
  [`Скважина,X,Y,Глубина\nA1,${GRID},120`, 'holes hole_id easting northing total_depth_m'],
  [
    `Hole,Local_E,Local_N,AMG_E,AMG_N,MGA94_51_East,MGA94_51_North\nA1,10,20,${GRID},${GRID}`,
    'holes hole_id - - - - easting northing',
  ],
  [
    `Hole,X,Y,Water depth,Casing elevation,Zone\nA1,${GRID},12,411,Oxide`,
    'holes hole_id easting northing - - -',
  ],
  ['Name,X,Y\nA1,121.47012,-30.75034', 'points point_id lon lat'],
  ['Name,lat,lon,Azimuth,Dip,Depth\nA1,1,2,90,60,100', 'holes hole_id lat lon azimuth dip total_depth_m'],
  ['ID,lat,lon,Azimuth,Dip\nA1,1,2,90,60', 'holes hole_id lat lon azimuth dip'],
  ['SITE_ID,lat,lon,END_DEPTH\nA1,1,2,90', 'holes hole_id lat lon total_depth_m'],
  ['Name,lat,lon,Dip direction,Dip\nA1,1,2,90,60', 'points point_id lat lon dip_dir dip'],
  ['Name,lat,lon,Alt,Depth,Type\nA1,1,2,410,0.3,soil', 'points point_id lat lon elev_m - -'],
  [
    'Name,lat,lon,Alt,Min1,Min2\nA1,1,2,SER,PY,CCP',
    'points point_id lat lon alteration mineralization mineralization_2',
  ],
  ['BHID,AT,BRG,DIP\nDD1,0,90,-60', 'survey hole_id depth_m azimuth dip'],
  [
    `Hole,Depth,Az,Dip,X,Y\nDD1,0,90,-60,${GRID}\nDD1,30,90,-60,402015,6650000`,
    'survey hole_id depth_m azimuth dip - -',
  ],
  ['Hole,Depth,Type,Dip,Azimuth\nDD1,9,Joint,60,90', 'structures hole_id depth_m type dip dip_dir'],
  [
    'HOLEID,mFrom,mTo,Lith1_Code,Lith1_Pct,Lith2_Code,Lith_Colour,LithDesc\nDD1,0,3,BAS,70,GAB,Green,Fine',
    'domains hole_id from_m to_m lithology - lithology_2 - description',
  ],
  [
    'Hole,From,To,Rock code,Lithology,SampleID\nDD1,0,3,BAS,Pillow basalt,',
    'domains hole_id from_m to_m lithology description -',
  ],
  [
    'Hole,From,To,Core Rec (m),Sum >10cm,No. of fractures\nDD1,0,3,2.9,2.1,7',
    'runs hole_id from_m to_m recovered_m pieces_m fracture_count',
  ],
  ['Lith code,Description\nVB,Basalt', 'codes code meaning'],
  [
    `Hole,Orig_Grid,Orig_East,Orig_North,NAT_Grid,NAT_East,NAT_North\nA1,AMG84_51,401860,6649840,MGA94_51,${GRID}`,
    'holes hole_id - - - crs easting northing',
  ],
  [
    'Hole,Depth,Dip,Orig_Azimuth,Orig_Grid,NAT_Azimuth\nDD1,30,-60,88,MAG,89',
    'survey hole_id depth_m dip - - azimuth',
  ],
  ['Bore,Depth1,Depth2,Zone\nDD1,0,3,OX\nDD1,3,7,SULF', 'domains hole_id from_m to_m lithology'],
  [
    'Name,lat,lon,Geologist,Weather,Alt ID,Antenna height\nA1,1,2,JK,Sunny,B1,2',
    'points point_id lat lon - - - -',
  ],
  ['Project,Hole,From,To,ModelStratigraphy\nCM,DD1,0,3,WAD', 'domains - hole_id from_m to_m lithology'],
  // Headings that the vocabulary lacks.
  [`Reikä,Itä,Pohjoinen\nA1,${GRID}`, 'points point_id easting northing'],
  ['Reikä,Alku,Loppu,Kivilaji\nDD1,0,3,BAS\nDD1,3,7,GAB', 'domains hole_id from_m to_m lithology'],
  ['Reikä,Syvyys,Azimuth,Dip\nDD1,0,90,-60\nDD1,30,91,-59', 'survey hole_id depth_m azimuth dip'],
])('%j is read as %s', async (content, expected) => {
  expect(readingOf((await importBesideHole(content)).plan)).toBe(expected);
});

test.each([
  ['Name,lat,lon\nA1,1,2', 'Site survey - collars.csv', 'holes'],
  ['Hole,lat,lon\nA1,1,2', 'points.csv', 'holes'],
  ['Hole,Depth,Dip,Dip direction\nDD1,9,60,90', 'survey.csv', 'survey'],
  ['Hole,Depth,Dip,Dip direction\nDD1,9,60,90', 'table.csv', 'structures'],
])(
  'a file’s name decides only what its columns leave open: %j in %s holds %s',
  async (content, name, table) => {
    expect((await importBesideHole(content, {}, name)).plan.table.exported.name).toBe(table);
  },
);

describe('corrections', () => {
  const content = 'Name,Lat,Lon,Bottom,Z\nA1,1,2,100,7';
  const columns = [
    { heading: 'bottom', meaning: 'total_depth_m', unit: 'ft' },
    { heading: 'Z', meaning: null },
  ];

  test('win over the proposal, and the first values are those that are stored', async () => {
    const { project, plan } = await importBesideHole(content, { table: 'holes', columns });
    expect(project.all('hole')[1]).toMatchObject({ name: 'A1', totalDepthM: 30.48, elevM: null });
    expect(plan.columns.map(({ firstValues }) => firstValues.join())).toEqual(['A1', '1', '2', '30.48', '7']);
  });

  test('a meaning moves from one column to another', () => {
    expect(withColumn({ columns }, { heading: 'Z', meaning: 'total_depth_m' }).columns).toEqual([
      { heading: 'Z', meaning: 'total_depth_m' },
    ]);
  });

  test('a table that lacks a column says which', async () => {
    expect((await importBesideHole(content, { table: 'survey' })).plan.refusal).toMatch(
      /needs hole_id, depth_m, azimuth and dip/,
    );
  });

  test('are remembered for that header, but not the zone, which is the file’s own', async () => {
    const project = await memoryProject();
    const planOf = async (text, remembered = []) =>
      (await planImport([tableFile(text)], project, { remembered })).files[0];
    const answers = { north: 'grid', 'file-zone': '50' };
    const remembered = remembering([], (await planOf(content)).headerKey, {
      table: 'holes',
      columns,
      answers,
    });
    const next = await planOf('NAME;LAT;LON;Z;BOTTOM\nB7;3;4;7;50', remembered);
    expect([readingOf(next), next.corrections.answers]).toEqual([
      'holes hole_id lat lon - total_depth_m',
      { north: 'grid' },
    ]);
    expect((await planOf('Name,Lat,Lon,Z\nA1,1,2,7', remembered)).corrections).toEqual({});
  });
});
