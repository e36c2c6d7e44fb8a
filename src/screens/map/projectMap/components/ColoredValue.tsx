import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { useShownSet, useVisibility } from '@/hooks/visibility/useShownSet';
import { groupWithKey, valueLabel } from '@/visibility/groups';
import type { Marker } from '@/visibility/view';

/** Says in words what a marker's colour on the map stands for, while a group colours it. */
export function ColoredValue({ marker: { id, kind } }: { marker: Marker }): ReactElement | null {
  const shownSet = useShownSet(kind);
  const group = groupWithKey(kind, useVisibility().view.drawing[kind].colorBy);
  const value =
    group && shownSet.mainValuesOf(group)[shownSet.markers.findIndex((marker) => marker.id === id)];
  if (!group || value === undefined) return null;
  return (
    <AppText variant="label" tone="label">
      {`${group.title} on the map: ${valueLabel(group, value, shownSet.reach.source)}`}
    </AppText>
  );
}
