// Run by tableLimits.test.ts in a process with a small heap: node job.js FOLDER LIMIT SIZE.
// It imports a table of that size in that respect, reopens the project, and prints what came of it.
import { BLANK_PROJECT } from '@/records/kinds/project';
import { importTables } from '@test/support/tables';

import { desktopLibrary } from '../../scripts/support/desktop';

const table = (header, count, row) =>
  Buffer.concat(
    [header, ...Array.from({ length: count }, (_, place) => row(place))].map((line) =>
      Buffer.from(`${line}\r\n`),
    ),
  );

/** 150,000 of these take nearly 50 MB. One Cyrillic letter doubles the memory of the whole text. */
const stations = (count) =>
  table(
    'Station,Lat,Lon,Lithology,Description',
    count,
    (place) =>
      `Ж-${place},-30.75,${(121 + place / 1e6).toFixed(6)},BAS,"${'Quartz vein, sheared. '.repeat(13)}${place}"`,
  );

/** Short cells cost most memory. */
function wide(bytes) {
  const cells = (make) => Array.from({ length: 500 }, (_, place) => make(place)).join();
  const rows = table(
    `Station,Lat,Lon,${cells((place) => `V${place + 10}`)}`,
    26_000,
    (row) => `P${row},1,2,${cells((place) => 100 + ((place + row) % 900))}`,
  );
  return Buffer.concat([rows, Buffer.alloc(bytes - rows.length, '\n')]);
}

const FILES = {
  rows: stations,
  projectRecords: () => stations(150_000),
  bytes: wide,
  planes: (count) =>
    table('Lat,Lon,Dip,Strike', count, (place) => `-30.75,${(121 + place / 1e5).toFixed(5)},45,30`),
  refusedRows: (count) => table('Hole,From,To,Lith', count, (place) => `H${place},0,3,BAS`),
  emptyLines: (count) => Buffer.concat([stations(1), Buffer.alloc(2 * count, '\r\n')]),
};

async function importInto(library, limit, size) {
  const project = await library.create({ ...BLANK_PROJECT, name: 'Limit' });
  await importTables(project, 'hole_id,lat,lon\nDD1,1,2');
  // Besides the points there are that hole, the project's settings and this device's name.
  const runs = limit === 'projectRecords' ? size - 150_003 : 0;
  for (let done = 0; done < runs; done += 150_000) {
    const run = (place) => `DD1,${done + place},${done + place + 1},80`;
    await importTables(project, table('hole_id,from_m,to_m,rqd', Math.min(150_000, runs - done), run));
  }
  const { refusal, refused } = await importTables(project, FILES[limit](size));
  await project.settled();
  return { id: project.id, refusal, refusedRows: refused.length };
}

async function run([folder, limit, size]) {
  const { id, ...outcome } = await importInto(desktopLibrary(folder), limit, Number(size));
  const project = await desktopLibrary(folder).open(id);
  return { ...outcome, points: project.all('point').length, structures: project.all('structure').length };
}

run(process.argv.slice(2)).then((outcome) => console.log(JSON.stringify(outcome)));
