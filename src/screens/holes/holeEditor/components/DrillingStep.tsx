import type { ReactElement } from 'react';

import { Detail } from '@/components/controls/Detail';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { DipFields } from '@/components/records/DipFields';
import type { HoleValues } from '@/geology/holes/holeForm';
import { toeLabel, toeOffset } from '@/geology/holes/holeGeometry';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useChildren } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';

const CORE_LINES = [
  { value: 'bottom', label: 'Bottom of hole' },
  { value: 'top', label: 'Top of hole' },
] as const;

export function DrillingStep({ form }: { form: RecordForm<'hole', HoleValues> }): ReactElement {
  const { lengthUnit } = useSettings();
  const toe = toeOffset(form.fields, useChildren('surveyStation', form.recordId));
  return (
    <>
      <NumberField
        label="Azimuth"
        unit="°"
        hint="From true north. Blank if unknown"
        {...form.field('azimuth')}
      />
      <DipFields form={form} />
      <NumberField
        label="Total depth"
        unit={lengthUnit}
        hint="Blank while drilling"
        {...form.field('totalDepth')}
      />
      <Segmented
        label="Orientation line on the core"
        hint="Beta angles are measured from this line"
        options={CORE_LINES}
        value={form.values.coreLine}
        onChange={(coreLine) => form.set({ coreLine })}
      />
      {toe && <Detail label="Toe, from the collar" value={toeLabel(toe, lengthUnit)} />}
    </>
  );
}
