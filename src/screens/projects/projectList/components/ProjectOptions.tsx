import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { Sheet } from '@/components/controls/Sheet';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import type { ProjectListing } from '@/storage/project/projectLibrary';
import { counted } from '@/util/wording';

import { nameOf } from './ProjectEntry';

interface Props {
  entry: ProjectListing;
  onClose: () => void;
  onEdit: () => void;
  onChanged: () => void;
  /** Resolves to whether the archive was sent. */
  onExport: () => Promise<boolean>;
}

export function ProjectOptions({ entry, onClose, onEdit, onChanged, onExport }: Props): ReactElement {
  const { library } = useWorkspace();
  const { summary } = entry;

  async function remove(): Promise<void> {
    onClose();
    if (summary && entry.problem === null && !summary.backedUp) {
      const { unexportedCount } = summary;
      const exportFirst = await ask({
        title: 'Export it first?',
        message:
          unexportedCount > 0
            ? `${nameOf(entry)} has ${counted(unexportedCount, 'change')}, made here or merged in, that this device has not exported.`
            : `${nameOf(entry)} was imported, and this device has not exported it since.`,
        icon: 'share-outline',
        confirmLabel: 'Export',
        cancelLabel: 'Skip',
      });
      if (exportFirst && !(await onExport())) return;
    }
    const content = summary
      ? `Its ${counted(summary.pointCount, 'point')} and ${counted(summary.holeCount, 'hole')}`
      : 'Its files';
    const confirmed = await ask({
      title: `Delete ${nameOf(entry)}?`,
      message: `${content} will be removed from this device. This cannot be undone: check that your last archive arrived where you sent it.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await library.remove(entry.id).catch((cause) => notify.failed(`Not deleted. ${failureText(cause)}`));
    onChanged();
  }

  return (
    <Sheet visible title={nameOf(entry)} onClose={onClose}>
      <ChoiceRow
        label="Rename or change system"
        leading={<Icon name="create-outline" />}
        disabled={entry.problem !== null}
        onPress={() => {
          onClose();
          onEdit();
        }}
      />
      <ChoiceRow
        label="Export full archive"
        leading={<Icon name="share-outline" />}
        disabled={entry.problem !== null}
        onPress={() => {
          onClose();
          void onExport();
        }}
      />
      <ChoiceRow
        label="Delete project"
        leading={<Icon name="trash-outline" tone="error" />}
        onPress={remove}
      />
    </Sheet>
  );
}
