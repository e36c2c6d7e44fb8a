import { courseBetween } from '@/coordinates/geodesic';
import { holeFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { planTraceOf } from './planTrace';

async function traceOf(fields, stations = [], runs = []) {
  const project = await memoryProject();
  const hole = await project.save('hole', 'h', holeFields(fields));
  for (const [depthM, azimuthDeg, dipDeg] of stations)
    await project.save('surveyStation', `s${depthM}`, { holeId: 'h', depthM, azimuthDeg, dipDeg });
  for (const [fromM, toM] of runs) await project.save('run', `r${fromM}`, runFields('h', fromM, toM));
  return planTraceOf(hole, project);
}

/** Metres east and north of the first vertex, to a decimetre. */
function offsets(line) {
  const [collar, ...rest] = line.map(([lon, lat]) => ({ lat, lon }));
  return rest.map((place) => {
    const { distanceM, bearingDeg } = courseBetween(collar, place);
    return [Math.sin, Math.cos].map(
      (of) => Math.round(10 * distanceM * of((bearingDeg * Math.PI) / 180)) / 10 + 0,
    );
  });
}

test('100 m at 090, 60 down, ends 50 m east, also across the antimeridian', async () => {
  const { line } = await traceOf({ lat: 0, lon: 179.9999, totalDepthM: 100 });
  expect(offsets(line)).toEqual([[50, 0]]);
  expect(line[1][0]).toBeGreaterThan(180);
});

test('a surveyed hole curves to its toe, and a part of it is cut from that curve', async () => {
  const trace = await traceOf({ totalDepthM: 300 }, [
    [150, 96, -54],
    [300, 102, -48],
  ]);
  expect(offsets(trace.line).at(-1)).toEqual([174.5, -19.7]);
  expect(trace.line.length).toBeGreaterThan(6);
  const [upper, lower] = [trace.between({ fromM: 0, toM: 200 }), trace.between({ fromM: 200, toM: 300 })];
  expect([...upper.slice(0, -1), ...lower.slice(1)]).toEqual(trace.line);
  const [[eastM, northM]] = offsets([trace.line[0], lower[0]]);
  const exact = trace.path.at(200);
  expect(Math.hypot(eastM - exact.eastM, northM - exact.northM)).toBeLessThan(0.2);
});

test('a hole that is still being drilled is traced as far as it is logged', async () => {
  expect(await traceOf({ totalDepthM: null })).toBeNull();
  expect(offsets((await traceOf({ totalDepthM: null }, [], [[57, 60]])).line)).toEqual([[30, 0]]);
});

test('a vertical hole has no trace unless it strays, nor has one of unknown direction', async () => {
  const vertical = { totalDepthM: 100, azimuthDeg: null, dipDeg: -90 };
  expect(await traceOf(vertical)).toBeNull();
  expect(await traceOf(vertical, [[100, 45, -85]])).not.toBeNull();
  expect(await traceOf({ totalDepthM: 100, azimuthDeg: null, dipDeg: null })).toBeNull();
});
