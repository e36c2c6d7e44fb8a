import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writeFile } from '@/storage/files/fileStore';

import { deviceFiles } from './files';
import { safeFileName } from './outgoingFile';
import { shareContent, shareStoredFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shared = () => new File(shareAsync.mock.lastCall[0]);
const zip = (name) => ({ name, mimeType: 'application/zip' });

test('text goes to the share sheet under its name and type, replacing an earlier export', async () => {
  await shareContent({ name: 'runs.csv', mimeType: 'text/csv' }, 'an earlier and longer table');
  await shareContent({ name: 'runs.csv', mimeType: 'text/csv' }, 'Krüger,2.7');
  expect(shared().name).toBe('runs.csv');
  expect(await shared().text()).toBe('Krüger,2.7');
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test("a project's name cannot lead out of the outbox", async () => {
  await shareContent(zip('../../North/South.zip'), new Uint8Array([80, 75]));
  expect(shared().uri).toMatch(/\/cache\/outbox\/[^/]*North_South\.zip$/);
  expect([...(await shared().bytes())]).toEqual([80, 75]);
});

test('a stored file is shared from where it is, with no copy', async () => {
  await writeFile(deviceFiles, 'exports/Pit.zip', 'archive');
  await shareStoredFile(zip('Pit.zip'), deviceFiles, 'exports/Pit.zip');
  expect(shared().uri).toBe(await deviceFiles.uriOf('exports/Pit.zip'));
});

test.each(['岩', '🪨'])('a long name of %s keeps its ending, within 255 bytes of whole letters', (letter) => {
  const name = safeFileName(`x${letter.repeat(300)} runs1.csv`);
  expect(name.endsWith(' runs1.csv')).toBe(true);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(Buffer.from(name).toString()).toBe(name);
});
