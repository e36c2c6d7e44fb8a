import { shareAsync } from 'expo-sharing';

import * as projectArchive from '@/exchange/archive/projectArchive';
import { ask, tell } from '@/state/questions';
import { trackRecorder } from '@/state/trackRecording';
import { countUnexported } from '@/storage/project/exportLog';
import { countPurgeable } from '@/storage/project/purge';
import { merged } from '@test/support/archives';
import { pointFields } from '@test/support/fields';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { exportProject } from './exportProject';

// On both platforms, the share sheet resolves alike whether the user sends the file or closes it.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('@/device/sensors/location', () => ({}));
jest.mock('@/device/sensors/screenOffFixes', () => ({}));
jest.mock('@/state/questions', () => ({ ask: jest.fn(), tell: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

function exportAnswering(project, ...answers) {
  for (const answer of answers) ask.mockResolvedValueOnce(answer);
  return exportProject(async () => project, 'full', { run: (_, work) => work(() => {}) });
}

test('a cancelled share is no backup and allows no purge, and a sent one is', async () => {
  const project = await memoryProject();
  await project.save('point', 'p', pointFields());
  await project.remove('p');
  const counts = async () => [await countUnexported(project), await countPurgeable(project)];
  expect(await exportAnswering(project, false)).toBe(false);
  expect(shareAsync.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);
  expect(await counts()).toEqual([2, 0]);

  shareAsync.mockRejectedValueOnce(new Error('No app can take it'));
  await expect(exportAnswering(project)).rejects.toThrow('No app');
  expect(await counts()).toEqual([2, 0]);

  expect(await exportAnswering(project, true)).toBe(true);
  expect([await counts(), tell.mock.calls]).toEqual([[0, 1], []]);
});

test('a track that is being recorded goes out with its latest vertex, and recording goes on', async () => {
  const project = await memoryProject();
  await trackRecorder.start(project);
  for (const step of [0, 1, 2]) {
    const fix = {
      lat: -30.75 + step * 1e-4,
      lon: 121.47,
      accuracyM: 4,
      elevM: null,
      timeMs: Date.now() + step * 6000,
    };
    await trackRecorder.offer(fix, 10);
  }
  expect(await exportAnswering(project, true)).toBe(true);

  const other = memoryLibrary({ device: 'tablet-2' });
  await merged(await project.files.readBytes(shareAsync.mock.lastCall[0].replace('memory:', '')), other);
  expect((await other.open(project.id)).all('track')[0].vertices.count).toBe(3);
  expect([trackRecorder.current() !== null, await countUnexported(project)]).toEqual([true, 0]);
  await trackRecorder.stop();
});

test('an export says what it lacks, and does not count unless every part was sent', async () => {
  const project = await memoryProject();
  const parts = ['1', '2', '3'].map((name) => ({ name, path: name }));
  jest
    .spyOn(projectArchive, 'writeProjectArchive')
    .mockResolvedValueOnce({ parts, faults: ['Photo: not on this device'], versions: project.allHeads() });
  expect(await exportAnswering(project, true, false)).toBe(false);
  expect(tell.mock.lastCall[1]).toBe('Photo: not on this device');
  expect([shareAsync.mock.calls.length, await countUnexported(project)]).toEqual([2, 1]);
});
