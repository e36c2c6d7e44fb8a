import { importBesideHole as imported, importTables, openIds } from '@test/support/tables';

test.each([
  ['Hole,From,To,RQD (>10cm)\nDD1,0,3,80', 'run', { piecesM: null, givenRqdPct: 80 }],
  ['Hole,From,To,Pieces (≥ 100 mm)\nDD1,0,3,2.4', 'run', { piecesM: 2.4 }],
  ['Hole,From,To,Pieces (>10 cm) (cm)\nDD1,0,3,240', 'run', { piecesM: 2.4 }],
  ['Hole,From,To,Pieces,RQD (cm)\nDD1,0,3,7,245', 'run', { piecesM: 2.45 }],
  ["Hole,From',To',RQD\nDD1,0,10,80", 'run', { toM: 3.048 }],
  ['Hole,From,To,RQD (%)\nDD1,0,30,12.5', 'run', { givenRqdPct: 12.5 }],
  ['Hole,From,To,Recovered,RQD\nDD1,0,3,0,0', 'run', { recoveredM: 0, givenRqdPct: 0 }],
  ['Hole,Depth,Alpha,Vein thickness (")\nDD1,9,45,2', 'structure', { veinThicknessCm: 5.08 }],
  ['Hole,Depth,Alpha (to core axis)\nDD1,9,45', 'structure', { alphaDeg: 45 }],
  ['Station,Latitude (S),Longitude (°W)\nP1,33.5,70.25', 'point', { lat: -33.5, lon: -70.25 }],
  ['Station,Lat (deg south),Long (E)\nP1,-33.5,70.25', 'point', { lat: -33.5, lon: 70.25 }],
  ['Station,Lat (N/S),Long (E/W)\nP1,33.5,70.25', 'point', { lat: 33.5, lon: 70.25 }],
  ['Hole,Top,Thickness,Lith\nDD1,1.1,3,BAS', 'domain', { toM: 4.1 }],
  ['Hole,At,Azm,Dip\nDD1,9,0,90.000002', 'surveyStation', { dipDeg: -90 }],
  ['Station,Lat,Long,RL\nP1,1,2,-99', 'point', { elevM: -99 }],
  ['Station,Lat,Long\nP1,30°45′36″ S,E 121 28.2', 'point', { lat: -30.76, lon: 121.47 }],
  ['Hole,Depth,Azimuth (gon),Dip\nDD1,0,100,-60', 'surveyStation', { azimuthDeg: 90 }],
  ['Hole,Depth,Azimuth,Inclination (from vertical)\nDD1,0,90,30', 'surveyStation', { dipDeg: -60 }],
  ['Hole,Depth,Azi_Mag,Azi_Grid,Dip\nDD1,0,80,89.2,-60', 'surveyStation', { azimuthDeg: 90 }],
  ['Hole,Depth,Azimuth,Dip,Azimuth type\nDD1,0,89.2,-60,MGA94_51', 'surveyStation', { azimuthDeg: 90 }],
  ['Station,Lat,Lon,Strike,Dip\nP1,1,2,030,35', 'structure', { dipDirDeg: 120, dipDeg: 35 }],
  ['Station,Lat,Lon,Strike,Dip,Dip direction\nP1,1,2,030,35,NW', 'structure', { dipDirDeg: 300 }],
  [
    'Station,Lat,Lon,Trend,Plunge\nP1,1,2,300,45',
    'structure',
    { dipDeg: null, trendDeg: 300, plungeDeg: 45 },
  ],
  ['Hole,Depth,Dip (to core axis)\nDD1,9,45', 'structure', { alphaDeg: 45, dipDeg: null }],
  ['Hole,From,To,RQD,Fractures/m\nDD1,0,3,80,4', 'run', { fractureCount: null }],
  [
    'Sample,Hole,From,To,Dispatched\nS1,DD1,0,1,9-Mar-26',
    'sample',
    { dispatchedOn: '2026-03-09', status: 'dispatched' },
  ],
])('%j is read as it is meant', async (content, kind, fields) => {
  expect((await imported(content)).project.all(kind)).toMatchObject([fields]);
});

test.each([
  ['Hole,From,To,RQD\nDD1,0,3,2.45', 'rqd', 'length', 'run', { piecesM: 2.45 }],
  ['Hole,From,To,RQD\nDD1,0,3,2.45', 'rqd', 'percent', 'run', { givenRqdPct: 2.45 }],
  ['Hole,From (ft),To (ft),Recovery\nDD1,0,10,9', 'recovery', 'length', 'run', { recoveredM: 2.7432 }],
  ['Hole,From,To,Recovery\nDD1,0,3,290', 'recovery', 'cm', 'run', { recoveredM: 2.9 }],
  ['Hole,From,To,SCR (%)\nDD1,0,3,0.98', 'solid', 'fraction', 'run', { givenScrPct: 98 }],
  ['Hole,From,To,Recovered\nDD1,0,3,97', 'recovery', 'percent', 'run', { givenTcrPct: 97 }],
  ['Hole,From,To,Pieces,RQD\nDD1,0,3,12,100', 'rqd', 'none', 'run', { piecesM: null, givenRqdPct: 100 }],
  ['Hole,From_ft,To_ft,Recovered\nDD1,0,10,9', 'lengths', 'ft', 'run', { recoveredM: 2.7432 }],
  ['Depths in feet\nHole,From,To\nDD1,0,10', 'lengths', 'ft', 'run', { toM: 3.048 }],
  ['Hole,From,To,Length_ft,Lith\nDD1,0,10,10,BAS', 'lengths', 'ft', 'domain', { toM: 3.048 }],
  ['Hole,Depth,Azimuth,Dip\nDD1,30,0,0', 'inclination', 'vertical', 'surveyStation', { dipDeg: -90 }],
  ['Well,MD,Inc,Azi\nDD1,30,2.5,90', 'inclination', 'vertical', 'surveyStation', { dipDeg: -87.5 }],
  ['Station,Lat,Lon,Azimuth,Dip\nP1,1,2,30,35', 'planes', 'strike', 'structure', { dipDirDeg: 120 }],
  ['Station,Lat,Lon,Azimuth,Dip\nP1,1,2,30,35', 'planes', 'dip-direction', 'structure', { dipDirDeg: 30 }],
  ['Hole,Depth,Azimuth (mag),Dip\nDD1,0,355,-60', 'declination', '10', 'surveyStation', { azimuthDeg: 5 }],
  ['Hole,Depth,Dip,Dip dir (magnetic)\nDD1,9,45,5', 'declination', '-10', 'structure', { dipDirDeg: 355 }],
  [
    'Sample,Hole,From,To,Date sent\nS1,DD1,0,1,01/02/2026',
    'dates',
    'dmy',
    'sample',
    { dispatchedOn: '2026-02-01' },
  ],
  [
    'Sample,Hole,From,To,Date sent\nS1,DD1,0,1,1/2/26',
    'dates',
    'mdy',
    'sample',
    { dispatchedOn: '2026-01-02' },
  ],
])('%j imports nothing until %s is answered: %s', async (content, id, answer, kind, fields) => {
  const asked = await imported(content);
  expect([openIds(asked.plan), asked.project.all(kind)]).toEqual([[id], []]);
  expect((await imported(content, { answers: { [id]: answer } })).project.all(kind)).toMatchObject([fields]);
});

test.each([
  ['Hole,From,To,pieces_m,rqd\nDD1,0,3,1.8,60\nDD1,3,6,1.8,99', 'Line 3: rqd contradicts its length'],
  [
    'Hole,Depth,Strike,Dip,Dip direction\nDD1,9,30,45,200',
    'Line 2: The strike contradicts the dip direction',
  ],
  ['Hole,From,To,Lith\nDD1,0,3,DOL', 'DOL Dolerite'],
  ['Hole,From,To,TCR,Lith\nDD1,0,3,90,BAS', 'Read as Domains, the file would give Lith'],
])('the preview of %j says: %s', async (content, note) => {
  expect((await imported(content)).plan.notes.join()).toContain(note);
});

test('directions from a mine grid are refused', async () => {
  const { plan } = await imported('Hole,Depth,Dip,Dip direction [mine grid]\nDD1,9,45,120');
  expect(plan.refusal).toMatch(/local grid.*true north/);
});

test.each([
  'Hole,Depth,Alpha,Beta\nDD1,9,45,-99',
  'Hole,From,To,RQD\nDD1,0,3,-999',
  'Station,Lat,Long,Elevation\nP1,1,2,-9999',
])('the code for no value in %j is not taken for a measurement', async (content) => {
  expect((await imported(content)).plan).toMatchObject({
    newCount: 0,
    refused: [{ line: 2, message: expect.stringContaining('code for no value') }],
  });
});

test('the preview says that a negative direction was wrapped', async () => {
  const { project, plan } = await imported('Hole,Depth,Alpha,Beta\nDD1,9,45,-1');
  expect(project.all('structure')).toMatchObject([{ betaDeg: 359 }]);
  expect(plan.notes.join()).toContain('Beta has negative values');
});

test('depths that fit their hole only as feet ask for their unit', async () => {
  const { project } = await imported('Hole,Lat,Lon,Depth (ft)\nA,1,2,1000');
  expect(openIds(await importTables(project, 'Hole,From,To,Lith\nA,0,400,SAP\nA,400,1000,BAS'))).toEqual([
    'lengths',
  ]);
  expect((await importTables(project, 'Hole,From,To,Lith\nA,0,120,SAP\nA,120,310,BAS')).newCount).toBe(2);
});
