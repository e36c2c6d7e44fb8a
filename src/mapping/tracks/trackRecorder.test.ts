import { placeAlong } from '@/coordinates/geodesic';
import { stretchesOf } from '@/geology/tracks/trackRules';
import { unpackVertices } from '@/records/packedVertices';
import { recoverTracks } from '@/storage/journal/trackLog';
import { memoryProject, reopened } from '@test/support/projects';

import { TrackRecorder } from './trackRecorder';

const fixAt = (second, metres, accuracyM = 4) => ({
  ...placeAlong({ lat: -30.75, lon: 121.47 }, 45, metres),
  accuracyM,
  elevM: null,
  timeMs: 1.8e12 + second * 1000,
});
const walk = (speed) => Array.from({ length: 61 }, (_, second) => fixAt(second, second * speed));

async function recordingOf(fixes) {
  const [project, recorder] = [await memoryProject(), new TrackRecorder()];
  await Promise.all([recorder.start(project), recorder.start(project)]);
  await Promise.all(fixes.map((fix) => recorder.offer(fix, 10)));
  return { project, recorder };
}

test.each([
  [0.5, 13, 30],
  [3, 31, 180],
])('a minute at %s m/s gives %s vertices over %s m', async (speed, count, lengthM) => {
  const { project, recorder } = await recordingOf(walk(speed));
  await recorder.stop();
  const [track, ...others] = (await reopened(project)).all('track');
  expect(others).toEqual([]);
  expect(track.vertices.count).toBe(count);
  expect(track.lengthM).toBeCloseTo(lengthM, 3);
  expect(await project.files.list(`${project.folder}/recording`)).toEqual([]);
});

test('takes 10.0 m, refuses 10.1 m, and breaks only after more than 60 s', async () => {
  const { recorder } = await recordingOf([
    fixAt(0, 0, 10),
    fixAt(30, 20, 10.1),
    fixAt(60, 40),
    fixAt(121, 500),
  ]);
  const track = await recorder.stop();
  expect(
    stretchesOf(unpackVertices(track.vertices)).map((line) => line.map(({ accuracyM }) => accuracyM)),
  ).toEqual([[10, 4], [4]]);
  expect(track.lengthM).toBeCloseTo(40, 3);
});

test('a vertex makes no new version, and a checkpoint puts all of them in the record', async () => {
  const { project, recorder } = await recordingOf([fixAt(0, 0)]);
  const { revision } = project;
  for (const fix of walk(3)) await recorder.offer(fix, 10);
  expect(project.revision).toBe(revision);
  await recorder.checkpoint();
  expect(project.all('track')[0].vertices.count).toBe(31);
  expect(recorder.current()).not.toBeNull();
});

test('a kill in the middle of a line keeps every vertex before it, once', async () => {
  const { project, recorder } = await recordingOf(walk(3));
  await recorder.checkpoint();
  await recorder.offer(fixAt(65, 190), 10);
  const writer = await project.files.openWriter(
    `${project.folder}/recording/${recorder.current().id}.jsonl`,
    'append',
  );
  await writer.write(new TextEncoder().encode('\n{"lat":-30.7'));
  await writer.close();
  const again = await reopened(project);
  expect(await recoverTracks(again)).toHaveLength(1);
  expect(await recoverTracks(again)).toEqual([]);
  expect(again.all('track')[0].vertices.count).toBe(32);
  expect(again.all('track')[0].endedAt).toBe(new Date(1.8e12 + 65_000).toISOString());
});

test('a recording with no good fix stores nothing, whether it is exported, killed or stopped', async () => {
  const { project, recorder } = await recordingOf([fixAt(0, 0, 25)]);
  await recorder.checkpoint();
  expect(await recoverTracks(await reopened(project))).toEqual([]);
  await recorder.stop();
  expect(recorder.current()).toBeNull();
  expect((await reopened(project)).everLogged('track')).toEqual([]);
});
