import { withVertices } from '@/geology/tracks/trackRules';
import { memoryProject, reopened } from '@test/support/projects';

import { beginTrack, logVertex, recoverTracks, saveTrack } from './trackLog';

test('a track whose log lost lines keeps the vertices that its record already held', async () => {
  const project = await memoryProject();
  const fixes = [0, 1, 2].map((n) => ({
    lat: n / 1e4,
    lon: 121,
    accuracyM: 4,
    elevM: null,
    timeMs: n * 5e3,
  }));
  const track = { name: 'T', startedAt: new Date(0).toISOString(), endedAt: null, lengthM: 0, vertices: [] };
  await beginTrack(project, 't', track);
  await saveTrack(project, 't', withVertices(track, fixes.slice(0, 2)));
  for (const fix of fixes.slice(1)) await logVertex(project, 't', fix);

  const next = await reopened(project);
  await recoverTracks(next);
  expect(next.get('track', 't').vertices).toEqual(fixes);
  expect(next.get('track', 't').lengthM).toBeCloseTo(22.11, 2);
});
