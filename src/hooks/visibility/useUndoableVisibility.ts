import { useCallback } from 'react';

import type { LiveRecords } from '@/records/register';
import { notify } from '@/state/notify';
import { changeVisibility, currentShownSets, undoVisibility } from '@/state/shownSets';
import { store } from '@/state/store';
import type { VisibilityAction } from '@/visibility/actions';
import { outcomeOf } from '@/visibility/outcome';
import type { Visibility } from '@/visibility/view';

import { useProject } from '../project/useProject';

const present = (): Visibility => store.getState().visibility.present;

export function changeWithUndo(source: LiveRecords, action: VisibilityAction, message?: string): void {
  const before = present();
  changeVisibility(source, action);
  const after = present();
  if (after === before) return notify.info('Already so: nothing changed');
  notify.info(message ?? outcomeOf(action, currentShownSets(source)), {
    label: 'Undo',
    // The notice may still show after a later change, which its Undo must not revert.
    onPress: () =>
      present() === after
        ? undoVisibility()
        : notify.info('The view has changed since. Undo is under Visibility'),
  });
}

/** Does an action, says what it did, and offers Undo. `message` replaces the usual words. */
export function useUndoableVisibility(): (action: VisibilityAction, message?: string) => void {
  const project = useProject();
  return useCallback((action, message) => changeWithUndo(project, action, message), [project]);
}
