import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { PROJECT_SIZES, SAMPLE_PROJECT, sampleRecords } from '@/geology/sampleProject';
import { useWorkspace } from '@/hooks/useWorkspace';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/failure';
import type { ProjectShelf } from '@/storage/projectShelf';

async function createSample(shelf: ProjectShelf): Promise<string> {
  const project = await shelf.create(SAMPLE_PROJECT);
  try {
    await project.saveAll(sampleRecords(PROJECT_SIZES.sample, () => project.newId()));
    return project.id;
  } catch (cause) {
    // An empty sample would stay in the list, and take the place of this button.
    await shelf.remove(project.id);
    throw cause;
  }
}

export function OpenSample(): ReactElement {
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);

  async function open(): Promise<void> {
    setBusy(true);
    try {
      await workspace.switchTo(await createSample(workspace.shelf));
    } catch (cause) {
      notify.failed(`The sample could not be made. ${failureText(cause)}`);
      setBusy(false);
    }
  }

  return <ActionButton kind="secondary" label="Open a sample project" busy={busy} onPress={open} />;
}
