import fc from 'fast-check';

import { withVertices } from '@/geology/tracks/trackLength';
import { blankTrack } from '@/geology/tracks/trackRules';
import { unpackVertices } from '@/records/packedVertices';
import { anyDamage } from '@test/support/damage';
import { memoryProject, reopened } from '@test/support/projects';

import { logVertex, recoverTracks, saveTrack } from './trackLog';

const fixes = [0, 1, 2].map((n) => ({ lat: n / 1e4, lon: 121, accuracyM: 4, elevM: null, timeMs: n * 5e3 }));
const track = blankTrack(new Date(0));

/** Killed while recording, and opened again after `spoil` has been at one of its files. */
async function recoveredAfter(file, spoil) {
  const project = await memoryProject();
  await saveTrack(project, 't', track);
  for (const fix of fixes) await logVertex(project, 't', fix);
  const path = `${project.folder}/${file}`;
  project.files.contents.set(path, spoil(project.files.contents.get(path)));
  const next = await reopened(project);
  await recoverTracks(next);
  await next.settled();
  const last = await reopened(next);
  return { vertices: unpackVertices(last.get('track', 't').vertices), damage: last.damage.current() };
}

test('a track whose log lost lines keeps the vertices that its record already held', async () => {
  const project = await memoryProject();
  await saveTrack(project, 't', withVertices(track, fixes.slice(0, 2)));
  for (const fix of fixes.slice(1)) await logVertex(project, 't', { ...fix, timeMs: fix.timeMs + 0.6 });

  const next = await reopened(project);
  await recoverTracks(next);
  expect(unpackVertices(next.get('track', 't').vertices)).toEqual(fixes);
  expect(next.get('track', 't').lengthM).toBeCloseTo(22.11, 2);
});

test('zeros after the last vertex cost none, and are reported', async () => {
  expect(await recoveredAfter('recording/t.jsonl', (log) => Buffer.concat([log, Buffer.alloc(300)]))).toEqual(
    {
      vertices: fixes,
      damage: { fromMs: 10_000, untilMs: expect.any(Number) },
    },
  );
});

test('a log whose record was lost still becomes a track', async () => {
  expect((await recoveredAfter('journal-000001.jsonl', () => Buffer.alloc(0))).vertices).toEqual(fixes);
});

test('after any damage to the log, no vertex is wrong, and a missing one is reported', () =>
  fc.assert(
    fc.asyncProperty(anyDamage, async (spoil) => {
      const { vertices, damage } = await recoveredAfter('recording/t.jsonl', spoil);
      expect(fixes).toEqual(expect.arrayContaining(vertices));
      if (!damage) expect(vertices).toEqual(fixes);
    }),
    { numRuns: 300 },
  ));
