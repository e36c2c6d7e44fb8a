import fs from 'node:fs';

import { RECORD_SCHEMAS } from '@/records/register';
import { merged, versionsOf } from '@test/support/archives';
import { MemoryFiles } from '@test/support/memoryFiles';
import { memoryLibrary } from '@test/support/projects';

const ROOT = 'test/fixtures/format-1';

test('a format 1 project and its archive open with the same records', async () => {
  const files = new MemoryFiles();
  for (const path of fs.readdirSync(ROOT, { recursive: true }) as string[])
    if (fs.statSync(`${ROOT}/${path}`).isFile())
      files.contents.set(path.replaceAll('\\', '/'), fs.readFileSync(`${ROOT}/${path}`));
  const library = memoryLibrary();
  const plan = await merged(await files.readBytes('archive.zip'), library);
  const [stored, imported] = [
    await memoryLibrary({ files }).open(plan.projectId),
    await library.open(plan.projectId),
  ];
  expect(versionsOf(imported)).toEqual(versionsOf(stored));
  expect(imported.allHeads()).toEqual(stored.allHeads());
  expect(imported.get('point', 'point')?.description).toBe('Synthetic кварц');
  for (const head of stored.allHeads())
    expect(RECORD_SCHEMAS[head.kind].safeParse(head).error).toBeUndefined();
  expect(stored.get('run', 'run')).toMatchObject({ fractureCount: null, recoveredM: 1 });
  expect([stored.damagedFiles, imported.all('run').length, plan.files.length]).toEqual([[], 1, 1]);
});
