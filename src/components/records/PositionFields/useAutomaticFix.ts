import { useEffect, useEffectEvent, useState } from 'react';

import { withLiveFix } from '@/coordinates/automaticFix';
import { hasOwnElevation, type PositionValues } from '@/coordinates/positionForm';
import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useSettings } from '@/hooks/useSettings';
import type { MarkerKind } from '@/visibility/view';

/** The part of a point's or a collar's form that its position needs. */
export type PositionForm = Pick<
  RecordForm<MarkerKind, { position: PositionValues }>,
  'record' | 'values' | 'errors' | 'unsaved' | 'set' | 'adopt'
>;

/** Gives a new record its position from the GPS. `mustType` turns true for good if that is denied at the start. */
export function useAutomaticFix(form: PositionForm): { mustType: boolean } {
  const { gpsThresholdM: thresholdM, lengthUnit: unit } = useSettings();
  const [opening] = useState(() => ({ openedMs: Date.now(), resumed: form.unsaved }));
  const [mustType, setMustType] = useState(false);

  const follow = useEffectEvent(({ fix, problem }: GpsState): void => {
    const before = form.values.position;
    if (problem === 'denied' && !before.exact && (opening.resumed || !form.unsaved)) setMustType(true);
    const moment = { ...opening, nowMs: Date.now(), described: form.unsaved, thresholdM, unit };
    const position = fix ? withLiveFix(before, fix, moment) : before;
    // An elevation typed before the fix came is the user's edit, so the form must still count as unsaved.
    if (position !== before) (hasOwnElevation(before, unit) ? form.set : form.adopt)({ position });
  });

  const isNew = !form.record;
  useEffect(() => {
    if (!isNew) return;
    const stop = watchGps((state) => follow(state));
    queueMicrotask(() => follow(gpsState()));
    return stop;
  }, [isNew]);

  return { mustType };
}
