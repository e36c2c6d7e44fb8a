import type { AnyRecord, LiveRecords } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';
import type { LengthUnit } from '@/geology/units';
import { notify } from '@/state/notify';
import { currentSights } from '@/state/sights';
import { isHidden, markerIdOf } from '@/visibility/hiddenAmong';
import { reasonLine } from '@/visibility/outcome';

import { changeWithUndo } from './useUndoableVisibility';

/**
 * Call it before a save, and what it returns after. That says "Saved", and also says so where the record
 * is a hidden marker, or has just hidden its own, as a run can by changing the hole's RQD.
 */
export function prepareSavedNotice(
  source: LiveRecords,
  unit: LengthUnit,
  verb = 'Saved',
): (saved: AnyRecord) => void {
  const before = currentSights(source);
  return (saved) => {
    const text = `${verb} ${recordTitle(saved, unit)}`;
    const id = markerIdOf(saved);
    const marker = source.get('point', id) ?? source.get('hole', id);
    const after = currentSights(source);
    const itself = id === saved.id;
    if (!marker || !isHidden(after, id) || (!itself && isHidden(before, id))) return notify.saved(text);
    const reason = reasonLine(after[marker.kind], id, unit);
    notify.saved(itself ? `${text}. ${reason}` : `${text}. ${marker.name} has left the map. ${reason}`, {
      label: 'Reveal',
      onPress: () => changeWithUndo(source, { type: 'show', kind: marker.kind, ids: [id] }),
    });
  };
}
