// Plain reducers: Immer would walk and freeze lists of 10,000 ids on every switch.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { LatLon } from '@/coordinates/position';
import { historyFrom, type VisibilityHistory } from '@/visibility/history';
import { FIRST_VISIBILITY, type Visibility } from '@/visibility/view';

import { projectOpened } from './projectOpened';

export const visibilityChanged = createAction<VisibilityHistory>('visibility/changed');

export function visibility(
  history = historyFrom(FIRST_VISIBILITY),
  action: UnknownAction,
): VisibilityHistory {
  if (projectOpened.match(action))
    return historyFrom((action.payload.visibility as Visibility) ?? FIRST_VISIBILITY);
  return visibilityChanged.match(action) ? action.payload : history;
}

export const hereChanged = createAction<LatLon | null>('here/changed');

/** Where the distance filter measures from. */
export function here(place: LatLon | null = null, action: UnknownAction): LatLon | null {
  return hereChanged.match(action) ? action.payload : place;
}
