import { type ReactElement, useMemo } from 'react';

import { Banner } from '@/components/controls/Banner';
import { useShownSets } from '@/hooks/visibility/useShownSets';
import { useUndoableVisibility } from '@/hooks/visibility/useUndoableVisibility';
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
  const shownSets = useShownSets();
  const change = useUndoableVisibility();
  const hidden = useMemo(() => {
    const markerIds = [...new Set(ids)].filter((id) => shownSets.point.has(id) || shownSets.hole.has(id));
    const hiddenIds = markerIds.filter((id) => isHidden(shownSets, id));
    return (
      hiddenIds.length > 0 && {
        ids: hiddenIds,
        text: hiddenAmongText(hiddenIds, markerIds, where, shownSets),
      }
    );
  }, [ids, shownSets, where]);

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
