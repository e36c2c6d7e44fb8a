import { useCallback } from 'react';

import { changeVisibility, currentSight, watchSights } from '@/state/sights';
import type { VisibilityAction } from '@/visibility/actions';
import type { Sight } from '@/visibility/sight';
import type { MarkerKind, Visibility } from '@/visibility/view';

import { useAppState } from './useAppState';
import { useProject } from './useProject';
import { useWhileInFront } from './useWhileInFront';

/** What is shown of one kind. It redraws when the records, the choices or the day change. */
export function useSight(kind: MarkerKind): Sight {
  const project = useProject();
  const subscribe = useCallback((listener: () => void) => watchSights(project, listener), [project]);
  return useWhileInFront(subscribe, () => currentSight(project, kind));
}

export function useVisibility(): Visibility {
  return useAppState((state) => state.visibility.present);
}

export function useChangeVisibility(): (action: VisibilityAction) => void {
  const project = useProject();
  return useCallback((action) => changeVisibility(project, action), [project]);
}
