import { blankMedia } from '@/records/kinds/media';
import { loggedProject, saveDomain, saveSample } from '@test/support/samples';
import { Viewer } from '@test/support/viewer';

const attach = (project, ownerId, type = 'photo') =>
  project.save('media', project.newId(), blankMedia(ownerId, type, '2026-03-09T00:00:00.000Z'));

function filtered(project, patch) {
  const viewer = new Viewer(project);
  viewer.do({ type: 'filters', kind: 'point', patch }, { type: 'filters', kind: 'hole', patch });
  return () => [...viewer.shown('point'), ...viewer.shown('hole')];
}

test('the samples filter follows samples as they are added and deleted', async () => {
  const project = await loggedProject();
  const [having, lacking] = [true, false].map((hasSamples) => filtered(project, { hasSamples }));
  expect([having(), lacking()]).toEqual([[], ['point', 'hole']]);
  const sample = await saveSample(project, 'A1');
  expect([having(), lacking()]).toEqual([['hole'], ['point']]);
  await project.remove(sample.id);
  await saveSample(project, 'A2', { holeId: null, pointId: 'point' });
  expect([having(), lacking()]).toEqual([['point'], ['hole']]);
});

test('the photos filter counts photos of anything under a marker, and no other media', async () => {
  const project = await loggedProject();
  const [having, lacking] = [true, false].map((hasPhotos) => filtered(project, { hasPhotos }));
  await attach(project, 'point', 'audio');
  await saveDomain(project, 'domain', 0, 3);
  expect([having(), lacking()]).toEqual([[], ['point', 'hole']]);
  await attach(project, 'domain');
  expect([having(), lacking()]).toEqual([['hole'], ['point']]);
  await project.remove('domain');
  await attach(project, 'point');
  expect([having(), lacking()]).toEqual([['point'], ['hole']]);
});
