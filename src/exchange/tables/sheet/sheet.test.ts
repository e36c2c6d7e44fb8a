import { memoryProject } from '@test/support/projects';
import { exportedText, importBesideHole, importTables, openIds, tableFile } from '@test/support/tables';

import { planImport } from '../importing/importPlan';

const HOLES = 'hole_id,lat,lon\nDD1,-30.75,121.47';
const HEADER = 'hole_id,from_m,to_m,recovered_m,solid_m,pieces_m';

async function importRuns(content) {
  const project = await memoryProject();
  return { project, plan: await importTables(project, HOLES, content) };
}

describe('a table as users save it gives the same runs as a clean one', () => {
  test.each(
    Object.entries({
      clean: `${HEADER}\nDD1,10,13,2.7,2.4,1.8\n`,
      'semicolons and decimal commas': `${HEADER.replaceAll(',', ';')}\nDD1;10,000;13,000;2,7;2,4;1,8`,
      tabs: `${HEADER}\nDD1,10,13,2.7,2.4,1.8`.replaceAll(',', '\t'),
      'quoted decimal commas': `${HEADER}\nDD1,10,13,"2,7","2,4","1,8"`,
      'a title': `Core log, 3" bit; "draft\n,,,,,\n\n${HEADER}\nDD1,10,13,2.7,2.4,1.8`,
      'empty rows': `${HEADER}\n\n,,,,,\nDD1,10,13,2.7,2.4,1.8\n  \n\n`,
      'stray spaces': `${HEADER.replaceAll(',', ' , ')}\n DD1 , 10 ,13\u00a0, "2.7",2.4 ,1.8 `,
      'Windows line ends and a byte-order mark': `\ufeff${HEADER}\r\nDD1,10,13,2.7,2.4,1.8\r\n`,
      'old Mac line ends': `${HEADER}\rDD1,10,13,2.7,2.4,1.8\r`,
      'other names and order': 'RQD (m),To,BHID,FROM,Core Recovery [m],Solid core\n1.8,13,dd1,10,2.7,2.4',
      'a heading on two lines': `HoleID,"From\n(m)",To,Recovered,Solid,Pieces ≥10 cm\nDD1,10,13,2.7,2.4,1.8`,
      'a row of units': 'Hole,From,To,Recovered,Solid,Pieces\n,m,m,cm,cm,cm\nDD1,10,13,270,240,180',
      'units in the cells': `${HEADER}\nDD1,10 m,13m,2.7,2.4,1.8E+00`,
      'a repeated header': `${HEADER}\n${HEADER}\nDD1,10,13,2.7,2.4,1.8`,
    }),
  )('%s', async (_, content) => {
    const { project, plan } = await importRuns(content);
    expect(plan).toMatchObject({ refusal: null, refused: [], newCount: 1 });
    expect((await exportedText(project, 'runs')).split('\r\n')[1]).toBe(
      'DD1,10.000,13.000,2.700,2.400,1.800,90.0,80.0,60.0,,,,',
    );
  });
});

test('a header that says feet is converted', async () => {
  const { project, plan } = await importRuns(
    'Hole,From (ft),to_ft,RecoveredFt,Solid (in feet),Pieces [ft]\nDD1,100,110,9,8,6',
  );
  expect(project.all('run')).toMatchObject([{ fromM: 30.48, toM: 33.528, recoveredM: 2.7432 }]);
  expect(await exportedText(project, 'runs')).toContain(',90.0,80.0,60.0,');
  expect(plan.notes[0]).toMatch(/^Converted from feet: From \(ft\)/);
});

test.each([
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234,5', 1234.5],
  ["1'234.5", 1234.5],
  ['1.234', 1.234],
])('the depth %s is %d', async (text, toM) => {
  const { project } = await importRuns(`hole_id;from;to\nDD1;0;${text}`);
  expect(project.all('run')).toMatchObject([{ toM }]);
});

test.each([
  ['hole_id,from,to,rqd\nDD1,0,1,5,80', /5 cells and the header 4.*decimal commas/],
  ['hole_id,from,to\nDD1,0,2.7x', /to "2.7x" is not a number/],
  ['hole_id,from,to\nDD1,0,10 ft', /not in its column's unit/],
  ['hole_id,from,to\nDD1,,3', /from has no value/],
  ['hole_id,from,to\nDD1,3,3', /must be deeper than From/],
  ['hole_id,from,to\nDD9,0,3', /no hole named "DD9"/],
])('the row in %j is refused', async (content, cause) => {
  const { project, plan } = await importRuns(content);
  expect(plan.refused).toEqual([{ line: 2, message: expect.stringMatching(cause) }]);
  expect(project.all('run')).toEqual([]);
});

test.each([
  ['Latin-1', Uint8Array.from(Buffer.from(`${HEADER}\nBø1,0,3`, 'latin1')), /not UTF-8/],
  ['UTF-16', Uint8Array.from(Buffer.from(HEADER, 'utf16le')), /not UTF-8/],
  ['no content', ' \n', /empty/],
  ['no header', 'DD1,0,3\nDD1,3,6', /No header/],
  ['a missing column', 'hole_id,from,rqd\nDD1,0,50', /runs table needs hole_id, from_m and to_m/],
  [
    'a column twice',
    'hole_id,from,to,rqd,RQD\nDD1,0,3,5,6',
    /"rqd" and "RQD \(column 5\)" could both be rqd/,
  ],
  ['an open quote', 'hole_id,from,to\nDD1,0,3\n"DD1,3,6\nDD1,6,9', /Line 3 has a quote/],
])('a file with %s is refused whole', async (_, content, cause) => {
  const { project, plan } = await importRuns(content);
  expect(plan.refusal).toMatch(cause);
  expect(project.all('run')).toEqual([]);
});

test('a file over 50 MB is refused without being read', async () => {
  const file = { name: 'big.csv', size: 50 * 1024 * 1024 + 1, read: jest.fn() };
  expect((await planImport([file], await memoryProject())).files[0].refusal).toMatch(/over 50 MB/);
  expect(file.read).not.toHaveBeenCalled();
});

test('line numbers count titles, empty rows and line breaks in cells, through a long file', async () => {
  const rows = Array.from({ length: 4000 }, (_, n) => `P${n},1,2,"a ""b"",\r\nc ${'x'.repeat(n % 40)}"`);
  const text = ['Title', '', 'point_id,lat,lon,description', ...rows, '', 'Bad,91,2,'].join('\r\n');
  const project = await memoryProject();
  const plan = await importTables(project, text);
  expect(plan).toMatchObject({
    newCount: 4000,
    refused: [{ line: 8005, message: 'lat "91" must be -90 to 90.' }],
  });
  expect(project.all('point').every(({ description }) => description.startsWith('a "b",\nc'))).toBe(true);
});

test('a long import reports rising progress, and can be cancelled', async () => {
  let now = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));
  const runs = Array.from({ length: 8000 }, (_, n) => `DD1,${n},${n + 1}`);
  const files = [tableFile(['hole_id,from,to', ...runs].join('\n')), tableFile(HOLES)];
  const project = await memoryProject();
  const seen = [];
  await planImport(files, project, { onProgress: (share) => seen.push(share) });
  expect(seen.length).toBeGreaterThan(30);
  expect(seen.every((share, index) => share <= 1 && share >= (seen[index - 1] ?? 0) - 1e-9)).toBe(true);
  const onProgress = () => {
    throw new Error('cancelled');
  };
  await expect(planImport(files, project, { onProgress })).rejects.toThrow('cancelled');
  clock.mockRestore();
});

test.each([
  ['0;1,234', 'comma', 1.234],
  ['0;1,234', 'point', 1234],
  ['0,5;1.234', 'comma', 1234],
  ['0,5;1.234', 'point', 1.234],
])('%s asks for the decimal mark, and with a %s ends at %d', async (depths, decimal, toM) => {
  const content = `hole_id;from;to\nDD1;${depths}`;
  expect(openIds((await importBesideHole(content)).plan)).toEqual(['decimal']);
  expect((await importBesideHole(content, { answers: { decimal } })).project.all('run')).toMatchObject([
    { toM },
  ]);
});

test.each([
  ['collars.xlsx', 'PK', /Excel/],
  ['site.txt', '"GROUP","PROJ"\n"HEADING","PROJ_ID"', /AGS/],
  ['assay.csv', 'Hole,From,To,Au_ppm,Comment\nDD1,0,1,0.4,Wet', /assay values \(Au_ppm\)/],
  ['wide.csv', 'Hole,'.repeat(1001), /over 1,000 columns/],
  ['long.csv', `hole_id,from,to\n${','.repeat(3e6)}`, /Line 2 is over 2 MB/],
])('%s is refused by what it is', async (name, content, cause) => {
  expect((await importBesideHole(content, {}, name)).plan.refusal).toMatch(cause);
});

test('full-width digits are numbers', async () => {
  const project = await memoryProject();
  await importTables(project, 'point_id,lat,lon\nA1,－３０．７５,１２１．４７');
  expect(project.all('point')).toMatchObject([{ lat: -30.75, lon: 121.47 }]);
});
