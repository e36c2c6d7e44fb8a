import type { Position } from '@/coordinates/position';
import { lastUsedStyleId } from '@/geology/markers/markerStyleForm';
import { blankPoint, nextPointName, pointRules, type PointValues } from '@/geology/points/pointForm';
import { type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject, useProjectSettings, useRecords } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';

export type PointForm = RecordForm<'point', PointValues>;

export function usePointForm(pointId?: string, position?: Position): PointForm {
  const project = useProject();
  const system = useProjectSettings();
  const { lengthUnit: unit, initials } = useSettings();
  const { deviceId } = project.author;
  const points = useRecords('point');

  return useRecordForm({
    kind: 'point',
    recordId: pointId,
    blank: () => ({
      ...blankPoint(nextPointName(project.everLogged('point'), deviceId, initials), position),
      styleId: lastUsedStyleId(project, 'point', deviceId),
    }),
    rules: (saved) => pointRules({ points, saved, system, unit }),
  });
}
