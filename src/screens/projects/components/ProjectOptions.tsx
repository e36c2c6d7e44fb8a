import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ChoiceRow';
import { Icon } from '@/components/Icon';
import { notify } from '@/state/notify';
import { Sheet } from '@/components/Sheet';
import { counted } from '@/geology/wording';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/failure';
import type { ShelfEntry } from '@/storage/projectShelf';

import { nameOf } from './ProjectEntry';

interface Props {
  entry: ShelfEntry;
  onClose: () => void;
  onEdit: () => void;
  onChanged: () => void;
}

export function ProjectOptions({ entry, onClose, onEdit, onChanged }: Props): ReactElement {
  const { shelf } = useWorkspace();
  const { summary } = entry;

  async function remove(): Promise<void> {
    onClose();
    const content = summary
      ? `Its ${counted(summary.pointCount, 'point')} and ${counted(summary.holeCount, 'hole')}`
      : 'Its files';
    const confirmed = await ask({
      title: `Delete ${nameOf(entry)}?`,
      message: `${content} will be removed from this device. This cannot be undone.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await shelf.remove(entry.id).catch((cause) => notify.failed(`Not deleted. ${failureText(cause)}`));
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
        label="Delete project"
        leading={<Icon name="trash-outline" tone="error" />}
        onPress={remove}
      />
    </Sheet>
  );
}
