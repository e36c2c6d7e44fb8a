import type { AnyRecord } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';
import type { LengthUnit } from '@/geology/units';
import { counted } from '@/geology/wording';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/failure';
import type { OpenProject } from '@/storage/openProject';

import { prepareSavedNotice } from './savedNotice';
import { useProject } from './useProject';
import { useSettings } from './useSettings';

export function restoreRecord(project: OpenProject, record: AnyRecord, unit: LengthUnit): void {
  const announce = prepareSavedNotice(project, unit, 'Restored');
  project.restore(record.id).then(
    () => announce(record),
    (cause) => notify.failed(`Not restored. ${failureText(cause)}`),
  );
}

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
        message: `${counted(dependants, 'record')} logged under it will go too. You can bring them back from Deleted records in the menu.`,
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
    notify.info(`Deleted ${title}`, {
      label: 'Undo',
      onPress: () => restoreRecord(project, record, lengthUnit),
    });
    return true;
  };
}
