import { memoryProject } from '@test/support/projects';
import { importTables } from '@test/support/tables';

async function imported(content) {
  const project = await memoryProject();
  return { project, plan: await importTables(project, 'hole_id,lat,lon\nDD1,-30.75,121.47', content) };
}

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
  ['Station,Lat,Long,RL\nP1,1,2,-99', 'point', { elevM: -99 }],
])('%j is read as it is meant', async (content, kind, fields) => {
  expect((await imported(content)).project.all(kind)).toMatchObject([fields]);
});

test.each([
  ['Hole,From,To,RQD\nDD1,0,3,2.45\nDD1,3,6,3\nDD1,6,9,', /"RQD" could be lengths.*"RQD \(m\)"/],
  ['Hole,From,To,TCR (%)\nDD1,0,3,0.98\nDD1,3,6,1', /"TCR \(%\)" has no value over 1/],
  ['Hole,From,To,Recovered\nDD1,0,3,97\nDD1,3,6,100', /"Recovered" is too large for metres/],
  ['Hole,From,To,Pieces,RQD\nDD1,0,3,2,82\nDD1,3,6,12,50', /"Pieces" looks like a count/],
  ['BHID,Lat,Long,Azimuth (mag),Dip\nA,1,2,90,-60', /"Azimuth \(mag\)".*true north/],
  ['BHID,Lat,Long,Azimuth (gon),Dip\nA,1,2,100,-60', /"Azimuth \(gon\)".*degrees/],
  ['BHID,Lat,Long,Azimuth,Inclination (from vertical)\nA,1,2,90,30', /from the horizontal/],
  ['Hole,Depth,Dip,Dip direction [mine grid]\nDD1,9,45,120', /true north/],
])('%j is refused whole, as any reading would be a guess', async (content, cause) => {
  expect((await imported(content)).plan.refusal).toMatch(cause);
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
