import { useCallback } from 'react';

import { changeVisibility, currentShownSet, watchShownSets } from '@/state/shownSets';
import type { VisibilityAction } from '@/visibility/actions';
import type { ShownSet } from '@/visibility/shownSet';
import type { MarkerKind, Visibility } from '@/visibility/view';

import { useProject } from '../project/useProject';
import { useAppState } from '../useAppState';
import { useWhileInFront } from '../useWhileInFront';

/** What is shown of one kind. It redraws when the records, the choices or the day change. */
export function useShownSet(kind: MarkerKind): ShownSet {
  const project = useProject();
  const subscribe = useCallback((listener: () => void) => watchShownSets(project, listener), [project]);
  return useWhileInFront(subscribe, () => currentShownSet(project, kind));
}

export function useVisibility(): Visibility {
  return useAppState((state) => state.visibility.present);
}

export function useChangeVisibility(): (action: VisibilityAction) => void {
  const project = useProject();
  return useCallback((action) => changeVisibility(project, action), [project]);
}
