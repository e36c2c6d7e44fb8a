import { shareStoredFile } from '@/device/files/sharing';
import * as projectArchive from '@/exchange/archive/projectArchive';
import { ask } from '@/state/questions';
import { trackRecorder } from '@/state/trackRecording';
import { countUnexported } from '@/storage/project/exportLog';
import { merged } from '@test/support/archives';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { exportProject } from './exportProject';

jest.mock('@/device/files/sharing', () => ({ shareStoredFile: jest.fn() }));
jest.mock('@/device/sensors/location', () => ({}));
jest.mock('@/device/sensors/screenOffFixes', () => ({}));
jest.mock('@/state/questions', () => ({ ask: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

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
  expect(await exportProject(project, 'full', () => {})).toBe(true);

  const other = memoryLibrary({ device: 'tablet-2' });
  await merged(await project.files.readBytes(shareStoredFile.mock.lastCall[2]), other);
  expect((await other.open(project.id)).all('track')[0].vertices).toHaveLength(3);
  expect([trackRecorder.current() !== null, await countUnexported(project)]).toEqual([true, 0]);
  await trackRecorder.stop();
});

test('an export that is stopped between parts does not count', async () => {
  const project = await memoryProject();
  const parts = ['1', '2'].map((name) => ({ name, path: name }));
  jest
    .spyOn(projectArchive, 'writeProjectArchive')
    .mockResolvedValueOnce({ parts, absentFiles: 0, versions: project.allHeads() });
  ask.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await exportProject(project, 'full', () => {})).toBe(false);
  expect([shareStoredFile.mock.calls.length, await countUnexported(project)]).toEqual([1, 1]);
});
