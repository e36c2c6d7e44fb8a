import { recordTitle } from '@/geology/recordTitle';
import type { AnyRecord, LiveRecords } from '@/records/register';
import { notify } from '@/state/notify';
import { currentShownSets } from '@/state/shownSets';
import { store } from '@/state/store';
import type { LengthUnit } from '@/util/units';
import { isHidden, markerIdOf } from '@/visibility/hiddenAmong';
import { reasonLine } from '@/visibility/outcome';

import { changeWithUndo } from '../visibility/useUndoableVisibility';

/**
 * Call it before a save, and call the returned function after. That shows "Saved", and adds a note if the
 * record is a hidden point or hole, or if the save hid its parent (a run can, by changing the hole's RQD).
 */
export function prepareSavedNotice(
  source: LiveRecords,
  unit: LengthUnit,
  verb = 'Saved',
): (saved: AnyRecord) => void {
  const before = currentShownSets(source);
  return (saved) => {
    const text = `${verb} ${recordTitle(saved, unit, store.getState().settings.planeNotation)}`;
    const id = markerIdOf(saved);
    const marker = source.get('point', id) ?? source.get('hole', id);
    const after = currentShownSets(source);
    const itself = id === saved.id;
    if (!marker || !isHidden(after, id) || (!itself && isHidden(before, id))) return notify.saved(text);
    const reason = reasonLine(after[marker.kind], id, unit);
    notify.saved(itself ? `${text}. ${reason}` : `${text}. ${marker.name} has left the map. ${reason}`, {
      label: 'Reveal',
      onPress: () => changeWithUndo(source, { type: 'show', kind: marker.kind, ids: [id] }),
    });
  };
}
