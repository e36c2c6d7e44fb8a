import { type ReactElement, useMemo } from 'react';

import { PickerField } from '@/components/form/PickerField';
import type { SampleSite } from '@/geology/samples/sampleSeries';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { inNameOrder } from '@/util/names';

interface Props {
  site: SampleSite;
  error?: string;
  onChange: (site: SampleSite) => void;
}

export function SitePicker({ site, error, onChange }: Props): ReactElement {
  const project = useProject();
  const holes = useRecords('hole');
  const points = useRecords('point');
  const options = useMemo(
    () =>
      [...inNameOrder(holes), ...inNameOrder(points)].map(({ id, name, kind }) => ({
        value: id,
        label: name,
        detail: kind === 'hole' ? 'Drillhole' : 'Point',
      })),
    [holes, points],
  );
  const value = site.holeId ?? site.pointId;
  function pick(id: string): void {
    if (id === value) return;
    onChange(project.get('hole', id) ? { holeId: id, pointId: null } : { holeId: null, pointId: id });
  }
  return <PickerField label="Hole or point" options={options} value={value} error={error} onChange={pick} />;
}
