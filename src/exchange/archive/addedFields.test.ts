import { blankMedia } from '@/records/kinds/media';
import { fieldsOf } from '@/records/register';
import { cloned, merged, send } from '@test/support/archives';
import { holeFields } from '@test/support/fields';
import { memoryProject, memoryLibrary, reopened } from '@test/support/projects';

import { writeArchive } from './writeArchive';

const tray = { corners: [0, 1, 2, 3].map((n) => [n, n]), lastRowPct: 50 };

async function withTray() {
  const project = await memoryProject();
  await project.save('media', 'm', { ...blankMedia('box', 'photo', ''), tray });
  return project;
}

/** As the first release exports it, having dropped the field that it does not know. */
async function exportedWithoutTray(project) {
  const versions = project.allHeads().map(({ tray: _, ...version }) => version);
  const { parts } = await writeArchive(project, { content: 'project', name: 'T', scope: 'full', versions });
  return project.files.readBytes(parts[0].path);
}

test('a later release’s fields pass through a merge, an edit and an export', async () => {
  const later = await memoryProject();
  await later.save('hole', 'h', holeFields({ rig: 'LF90' }));
  const pulkovoShift = { ...later.settings.pulkovoShift, epoch: 2020 };
  await later.save('project', later.id, { ...fieldsOf(later.settings), pulkovoShift });
  const now = await cloned(later, 'tablet-2');
  await now.save('hole', 'h', holeFields({ dipDeg: -55 }));
  const third = await cloned(now, 'phone-3');
  expect(third.get('hole', 'h')).toMatchObject({ dipDeg: -55, rig: 'LF90' });
  expect(third.settings.pulkovoShift).toEqual(pulkovoShift);
});

test('a field that the first release dropped comes back from any archive that has it', async () => {
  const a = await withTray();
  const stripped = await exportedWithoutTray(await cloned(a, 'old-2'));
  const library = memoryLibrary({ device: 'phone-3' });
  await merged(stripped, library);
  const c = await library.open(a.id);
  expect((await send(a, c)).counts).toMatchObject({ updated: 1, conflicting: 0 });
  for (const project of [a, c]) {
    expect((await merged(stripped, project)).versions).toEqual([]);
    expect((await reopened(project)).get('media', 'm').tray).toEqual(tray);
  }
});

test('an edit made in the first release does not take away a field that it never saw', async () => {
  const a = await withTray();
  const old = await cloned(a, 'old-2');
  await old.save('media', 'm', { ...fieldsOf(old.get('media', 'm')), grid: true });
  await merged(await exportedWithoutTray(old), a);
  expect((await reopened(a)).headsOf('media', 'm')).toMatchObject([{ grid: true, tray }]);
});
