import type { ReactElement } from 'react';

import { IconAction } from '@/components/IconAction';
import { useSight } from '@/hooks/useSight';
import { useUndoableVisibility } from '@/hooks/useUndoableVisibility';
import type { Marker } from '@/visibility/view';

/** A record's own eye. It is open exactly when the record is on the map, whatever decides that. */
export function EyeAction({ marker: { id, kind, name } }: { marker: Marker }): ReactElement {
  const shown = useSight(kind).isShown(id);
  const change = useUndoableVisibility();
  return (
    <IconAction
      icon={shown ? 'eye' : 'eye-off-outline'}
      tone={shown ? 'text' : 'hint'}
      label={`${shown ? 'Hide' : 'Show'} ${name}`}
      onPress={() => change({ type: shown ? 'hide' : 'show', kind, ids: [id] })}
    />
  );
}
