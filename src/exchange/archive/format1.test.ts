import { RECORD_SCHEMAS } from '@/records/register';
import { merged, versionsOf } from '@test/support/archives';
import { memoryLibrary } from '@test/support/projects';
import { fixtureFiles } from '@test/support/storedFixtures';

test('a format 1 project and its archive open with the same records', async () => {
  const files = fixtureFiles('format-1');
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
