import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from './printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a page is printed on A4, and shared under its own name in place of the printer’s', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  await sharePdf('Pit-DD1/A-log', '<p>Log</p>');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>Log</p>', width: 595, height: 842 });
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const shared = new File(uri);
  expect([shared.name, await shared.text(), mimeType]).toEqual([
    'Pit-DD1_A-log.pdf',
    '%PDF',
    'application/pdf',
  ]);
  expect(printed.exists).toBe(false);
});

test('nothing is shared when printing fails', async () => {
  shareAsync.mockClear();
  printToFileAsync.mockRejectedValue(new Error('Not rendered'));
  await expect(sharePdf('Log', '')).rejects.toThrow('Not rendered');
  expect(shareAsync).not.toHaveBeenCalled();
});
