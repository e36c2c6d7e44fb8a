import { notify } from '@/components/notify';
import type { AnyRecord } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/failure';

import { useProject } from './useProject';
import { useSettings } from './useSettings';

/** Deletes a record and offers Undo. It asks first where other records would go with it. False if it stays. */
export function useRemoveRecord(): (record: AnyRecord) => Promise<boolean> {
  const project = useProject();
  const { lengthUnit } = useSettings();

  return async (record) => {
    const title = recordTitle(record, lengthUnit);
    const dependants = project.descendantsOf(record.id).length;
    const confirmed =
      dependants === 0 ||
      (await ask({
        title: `Delete ${title}?`,
        message: `${dependants === 1 ? 'One record' : `${dependants} records`} logged under it will go too. You can bring them back from Deleted records in the menu.`,
        icon: 'trash-outline',
        confirmLabel: 'Delete',
        destructive: true,
      }));
    if (!confirmed) return false;
    try {
      await project.remove(record.id);
    } catch (cause) {
      notify.failed(`Not deleted. ${failureText(cause)}`);
      return false;
    }
    const undo = (): void =>
      void project.restore(record.id).catch((cause) => notify.failed(`Not restored. ${failureText(cause)}`));
    notify.info(`Deleted ${title}`, { label: 'Undo', onPress: undo });
    return true;
  };
}
