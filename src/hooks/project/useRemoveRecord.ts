import { remarksOnRestored } from '@/exchange/archive/review';
import { recordTitle } from '@/geology/recordTitle';
import type { AnyRecord } from '@/records/register';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import type { OpenProject } from '@/storage/project/openProject';
import type { LengthUnit } from '@/util/units';
import { counted } from '@/util/wording';

import { prepareSavedNotice } from '../form/savedNotice';
import { useSettings } from '../useSettings';
import { useProject } from './useProject';

export function restoreRecord(project: OpenProject, record: AnyRecord, unit: LengthUnit): void {
  const announce = prepareSavedNotice(project, unit, 'Restored');
  project.restore(record.id).then(
    () => {
      const remarks = remarksOnRestored(project, record, unit);
      if (remarks.length === 0) announce(record);
      else notify.info([`Restored ${recordTitle(record, unit)}`, ...remarks].join('. '));
    },
    (cause) => notify.failed(`Not restored. ${failureText(cause)}`),
  );
}

/** Deletes a record and offers Undo. It asks first where other records would go with it. False if it stays. */
export function useRemoveRecord(): (record: AnyRecord) => Promise<boolean> {
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();

  return async (record) => {
    const title = recordTitle(record, lengthUnit, planeNotation);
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
