import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { useSights } from '@/hooks/useSights';
import { useUndoableVisibility } from '@/hooks/useUndoableVisibility';
import { isHidden } from '@/visibility/hiddenAmong';
import { hiddenAmongText } from '@/visibility/outcome';

interface Props {
  /** Of points and holes. Repeats, and ids of other records, are passed over. */
  ids: readonly string[];
  /** Completes "2 of the 5 points … are hidden", as "in this import" does. */
  where: string;
}

/** Says how many of these records are hidden, and offers to reveal them. Nothing while all are shown. */
export function HiddenAmong({ ids, where }: Props): ReactElement | null {
  const sights = useSights();
  const change = useUndoableVisibility();
  const hidden = useMemo(() => {
    const markerIds = [...new Set(ids)].filter((id) => sights.point.has(id) || sights.hole.has(id));
    const hiddenIds = markerIds.filter((id) => isHidden(sights, id));
    return (
      hiddenIds.length > 0 && { ids: hiddenIds, text: hiddenAmongText(hiddenIds, markerIds, where, sights) }
    );
  }, [ids, sights, where]);

  if (!hidden) return null;
  return (
    <Banner
      kind="warning"
      icon="eye-off-outline"
      message={hidden.text}
      action={{
        label: hidden.ids.length === 1 ? 'Reveal it' : 'Reveal them',
        onPress: () => change({ type: 'show', ids: hidden.ids }),
      }}
    />
  );
}
