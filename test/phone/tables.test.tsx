import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { idName, nameUuid } from '@/exchange/tables/importing/derivedId';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { goTo, launch, press, settle } from '@test/support/phone/app';

jest.setTimeout(300_000);

test('a table is picked, corrected and imported, with the id that any other device gives its row', async () => {
  const workspace = await launch();
  const { id } = await workspace.library.create({ ...BLANK_PROJECT, name: 'Test' });
  await Promise.all([workspace.switchTo(id), settle()]);
  const file = new File(Paths.cache, 'collars.csv');
  file.create();
  file.write('BHID,Lat,Lon,Dip\nUG1,-30.75,121.47,20');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: file.uri, name: file.name, size: file.size }] });

  await goTo('Tables');
  await press('Choose a file');
  await press('Up', 'radio');
  await press('Import');
  expect(workspace.project.all('hole')).toMatchObject([
    { dipDeg: 20, id: nameUuid(idName(id, 'hole', 'ug1', 0)) },
  ]);
});
