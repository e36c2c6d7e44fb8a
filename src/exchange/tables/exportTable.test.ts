import fc from 'fast-check';
import { blankStructure } from '@/geology/structures/structureForm';
import { toMetres } from '@/util/units';
import { cloned, send } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { exportedRows, exportedTables, exportedText, importTables, tableFile } from '@test/support/tables';

import { planImport } from './importing/importPlan';

const POSITION = 'lat,lon,easting,northing,zone,hemisphere,elev_m,accuracy_m,source';
const HOLES = 'hole_id,lat,lon,azimuth,dip\nDD10,-30.75,121.47,90,-60\nDD2,55.7558,37.6173,,';

test('each table has its columns, after a byte-order mark', async () => {
  const project = await memoryProject();
  expect(await exportedTables(project, ['points', 'holes', 'runs', 'structures', 'survey'])).toEqual(
    [
      `point_id,${POSITION},lithology,mineralization,alteration,weathering,description,flags,lithology_2,lithology_3,mineralization_2,mineralization_3,alteration_2,alteration_3`,
      `hole_id,${POSITION},azimuth,dip,total_depth_m,core_line,flags`,
      'hole_id,from_m,to_m,recovered_m,solid_m,pieces_m,tcr,scr,rqd,flags,fracture_count,fractures_per_m,piece_lengths_m',
      'point_id,hole_id,depth_m,type,dip,dip_dir,alpha,beta,vein_thickness_cm,vein_mineralogy,vein_density_per_m,notes,flags,strike,trend,plunge,roughness,infill,width_mm,confidence',
      'hole_id,depth_m,azimuth,dip,azimuth_grid,east_m,north_m,up_m,flags',
    ].map((header) => `\ufeff${header}\r\n`),
  );
});

test('numbers have fixed decimals, blanks are empty, and -60 stays a number', async () => {
  const project = await memoryProject();
  await importTables(project, HOLES);
  expect(await exportedText(project, 'holes')).toContain(
    '\nDD10,-30.75000000,121.47000000,353548.897,6597103.888,51,S,,,manual,90.0,-60.0,,bottom,\r',
  );
  expect(await exportedText(project, 'survey')).toContain(
    '\nDD10,0.000,90.0,-60.0,89.2,0.000,0.000,0.000,\r',
  );
});

test("grid columns use the project's system and zone", async () => {
  const firstHole = async (fields) => {
    const project = await memoryProject(fields);
    await importTables(project, HOLES);
    return (await exportedRows(project, 'holes'))[0];
  };
  expect(await firstHole({ crs: 'GK' })).toMatchObject({
    easting: '7413305.557',
    northing: '6182341.067',
    zone: '7',
    hemisphere: '',
  });
  expect(await firstHole({})).toMatchObject({ zone: '37', hemisphere: 'N' });
  expect(await firstHole({ zone: 36, hemisphere: 'N' })).toMatchObject({ zone: '36' });
});

test('rows come by name and then depth, and children follow their parent out of an export', async () => {
  const project = await memoryProject();
  await importTables(project, HOLES, 'hole_id,from,to\nDD10,0,3\nDD2,10,13\nDD2,7,10');
  const runs = async (options?) =>
    (await exportedRows(project, 'runs', options)).map((run) => `${run.hole_id} ${run.from_m}`);
  expect(await runs()).toEqual(['DD2 7.000', 'DD2 10.000', 'DD10 0.000']);
  expect(await runs({ includes: (site) => site.name === 'DD10' })).toEqual(['DD10 0.000']);
});

test.each(['=SUM(A1)', '+1', '-2 m thick', '@x'])('the text %s stays text in a spreadsheet', async (text) => {
  const project = await memoryProject();
  await importTables(project, `point_id,lat,lon,description\nP,1,2,${text}`);
  expect((await exportedRows(project, 'points'))[0].description).toBe(`'${text}`);
});

test('a percentage that came in over 100 goes out as 100, flagged with its value', async () => {
  const project = await memoryProject();
  await importTables(project, HOLES, 'hole_id,from,to,tcr\nDD10,0,3,103');
  expect(await exportedRows(project, 'runs')).toMatchObject([{ tcr: '100.0', flags: 'TCR measured 103 %' }]);
});

test('a NUL or U+FFFF in a name is left out, so that the table can be read', async () => {
  const project = await memoryProject();
  await project.save('point', 'p', pointFields({ name: 'P\0-1\uffff' }));
  const copy = await memoryProject();
  await importTables(copy, await exportedText(project, 'points'));
  expect(copy.all('point')).toMatchObject([{ name: 'P-1' }]);
});

test('a record in conflict goes out once, as this device has it, and flagged', async () => {
  const project = await memoryProject();
  await project.save('point', 'p', pointFields());
  const other = await cloned(project, 'tablet-2');
  await project.save('point', 'p', pointFields({ description: 'mine' }));
  await other.save('point', 'p', pointFields({ description: 'theirs' }));
  await send(other, project);
  expect(await exportedRows(project, 'points')).toMatchObject([
    { description: 'mine', flags: 'Conflict: two versions' },
  ]);
});

test('runs logged in feet come back with the same percentages, and differ from none of their rows', async () => {
  const share = fc.oneof(fc.constant(1), fc.option(fc.double({ min: 0, max: 1, noNaN: true })));
  const run = fc.tuple(fc.integer({ min: 300, max: 20_000 }), share, share, share);
  const check = async (runs, depth) => {
    const project = await memoryProject();
    await project.save('hole', 'h', holeFields());
    // In thousandths of a foot.
    const metres = (length) => toMetres(Math.round(length) / 1000, 'ft');
    for (const [length, tcr, scr, rqd] of runs) {
      const [recoveredM, solidM, piecesM] = [
        tcr,
        scr && scr * (tcr ?? 1),
        rqd && rqd * (scr ?? 1) * (tcr ?? 1),
      ].map((part) => part && metres(length * part));
      await project.save(
        'run',
        `r${depth}`,
        runFields('h', metres(depth), metres((depth += length)), { recoveredM, solidM, piecesM }),
      );
    }
    const tables = await exportedTables(project, ['holes', 'runs']);
    expect(await importTables(project, tables[1])).toMatchObject({ newCount: 0, different: [], refused: [] });
    const copy = await memoryProject();
    await importTables(copy, ...tables);
    // The length that a flag quotes can move by the millimetre that the depths were rounded to.
    const unquoted = (text) => text.replace(/[\d.]+ m\b/g, 'm');
    expect(unquoted(await exportedText(copy, 'runs'))).toBe(unquoted(tables[1]));
  };
  await fc.assert(
    fc.asyncProperty(fc.array(run, { minLength: 20, maxLength: 30 }), fc.constantFrom(0, 625), check),
    { seed: 6, numRuns: 100 },
  );
});

test.each([
  ['10,13,1.8,99', 1.8],
  ['10,11.43,1.36,95', 1.36],
])(
  'a percentage that rounding cannot explain, or a rougher one, leaves the length alone: %s',
  async (row, piecesM) => {
    const project = await memoryProject();
    await importTables(project, HOLES, `hole_id,from,to,pieces_m,rqd\nDD2,${row}`);
    expect(project.all('run')).toMatchObject([{ fromM: 10, piecesM }]);
  },
);

test('any project comes back from its tables, and differs from none of its own rows', async () => {
  const pieces = [...'=+-@\'",;\t\n|é石😀 #a1', '""', 'n/a', 'feet'];
  const text = fc.array(fc.constantFrom(...pieces), { maxLength: 8 }).map((parts) => parts.join('').trim());
  const scaled = (min, max, per) => fc.integer({ min: min * per, max: max * per }).map((n) => n / per);
  const position = {
    lat: scaled(-80, 80, 1e10),
    lon: scaled(-179, 179, 1e10),
    elevM: fc.option(scaled(-100, 5000, 1e4)),
    accuracyM: fc.option(scaled(0, 50, 10)),
    source: fc.constantFrom('gps', 'manual'),
    styleId: fc.constant('style'),
  };
  const [length, pct] = [fc.option(scaled(0, 4, 1000)), fc.option(scaled(0, 110, 10))];
  const site = fc.record({
    name: text,
    point: fc.record({ ...position, description: text }),
    hole: fc.record({
      ...position,
      azimuthDeg: fc.option(scaled(0, 359, 10)),
      dipDeg: fc.option(scaled(-90, 0, 10)),
    }),
    runs: fc.array(fc.record({ recoveredM: length, solidM: length, piecesM: length, givenRqdPct: pct }), {
      maxLength: 3,
    }),
    structures: fc.array(
      fc.record({
        onCore: fc.boolean(),
        steep: scaled(0, 90, 10),
        round: scaled(0, 359, 10),
        notes: text,
        veinMineralogy: text,
      }),
      { maxLength: 3 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(site, { maxLength: 4 }),
      fc.constantFrom('UTM', 'GK', 'WGS84'),
      async (sites, crs) => {
        const project = await memoryProject({ crs });
        const add = async (kind, fields) => (await project.save(kind, project.newId(), fields)).id;
        for (const [index, { point, hole, runs, structures, ...rest }] of sites.entries()) {
          const name = `${rest.name}x${index}`;
          const codes = {
            lithology: rest.name || null,
            mineralization: null,
            alteration: null,
            weathering: null,
          };
          const pointId = await add('point', pointFields({ ...point, ...codes, name }));
          const holeId = await add('hole', {
            ...hole,
            name,
            totalDepthM: 5,
            coreLine: index % 2 ? 'top' : 'bottom',
          });
          for (const [n, run] of runs.entries()) {
            await add('run', {
              ...runFields(holeId, 0, 0),
              ...run,
              holeId,
              fromM: 3 * n,
              toM: 3 * n + 3,
              givenTcrPct: null,
              givenScrPct: null,
            });
          }
          for (const { onCore, steep, round, ...texts } of structures) {
            const measured = onCore
              ? {
                  pointId: null,
                  holeId,
                  depthM: 1.5,
                  alphaDeg: steep,
                  betaDeg: round,
                  dipDeg: null,
                  dipDirDeg: null,
                }
              : {
                  pointId,
                  holeId: null,
                  depthM: null,
                  alphaDeg: null,
                  betaDeg: null,
                  dipDeg: steep,
                  dipDirDeg: round,
                };
            await add('structure', {
              ...blankStructure(measured, 'vein'),
              ...measured,
              ...texts,
              veinThicknessCm: 0.25,
            });
          }
        }
        const tables = await exportedTables(project);
        const again = await planImport(
          tables.map((table) => tableFile(table)),
          project,
        );
        expect(again.records).toEqual([]);
        expect(again.files).toMatchObject(tables.map(() => ({ refusal: null, refused: [], different: [] })));

        const copy = await memoryProject({ crs });
        await importTables(copy, ...tables);
        // The last is the codes table, to which the copy adds those that the points hold.
        expect((await exportedTables(copy)).slice(0, -1)).toEqual(tables.slice(0, -1));
        const texts = (source) =>
          source
            .all('point')
            .map(({ name, description }) => [name, description])
            .sort();
        expect(texts(copy)).toEqual(texts(project));
      },
    ),
    { seed: 17, numRuns: 60 },
  );
});
