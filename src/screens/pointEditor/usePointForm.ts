import { useState } from 'react';

import type { Position } from '@/coordinates/position';
import { blankPoint, nextPointName, pointRules, type PointValues } from '@/geology/pointForm';
import { useInterruptedDraft } from '@/hooks/useDraft';
import { useProject, useProjectSettings, useRecord, useRecords } from '@/hooks/useProject';
import { type RecordForm, useRecordForm } from '@/hooks/useRecordForm';
import { useSettings } from '@/hooks/useSettings';

export type PointForm = RecordForm<'point', PointValues>;

export function usePointForm(pointId?: string, position?: Position): PointForm {
  const project = useProject();
  const system = useProjectSettings();
  const { lengthUnit: unit, initials } = useSettings();
  const points = useRecords('point');
  // The rules need the id before the form exists: once saved, a new point must not be its own twin.
  const draft = useInterruptedDraft();
  const [recordId] = useState(() => draft?.recordId ?? pointId ?? project.newId());
  const saved = useRecord('point', recordId);

  return useRecordForm({
    kind: 'point',
    recordId,
    blank: () =>
      blankPoint(nextPointName(project.everLogged('point'), project.author.deviceId, initials), position),
    rules: pointRules({ points, saved, system, unit }),
  });
}
