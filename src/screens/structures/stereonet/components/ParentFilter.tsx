import { type ReactElement, useMemo } from 'react';

import { PickerField, type PickerOption } from '@/components/form/PickerField';
import { ALL_HOLES, ALL_POINTS, WHOLE_PROJECT } from '@/geology/structures/stereonetPlot';
import { distinctName } from '@/geology/twins';
import { useProject, useRecord, useRecords } from '@/hooks/project/useProject';
import { compareNames } from '@/util/names';

interface Props {
  /** The point that the net was opened from. Other points are not offered: there may be thousands. */
  pointId?: string;
  value: string;
  onChange: (parent: string) => void;
}

export function ParentFilter({ pointId, value, onChange }: Props): ReactElement {
  const project = useProject();
  const holes = useRecords('hole');
  const point = useRecord('point', pointId);
  const options = useMemo(
    (): PickerOption<string>[] => [
      { value: WHOLE_PROJECT, label: 'Whole project' },
      { value: ALL_POINTS, label: 'All points' },
      { value: ALL_HOLES, label: 'All holes' },
      ...[...(point ? [point] : []), ...[...holes].sort((a, b) => compareNames(a.name, b.name))].map(
        (site) => ({ value: site.id, label: distinctName(site, project) }),
      ),
    ],
    [holes, point, project],
  );
  return <PickerField label="Structures from" options={options} value={value} onChange={onChange} />;
}
