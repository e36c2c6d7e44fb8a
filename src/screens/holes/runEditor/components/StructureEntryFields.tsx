import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { ExtendHole } from '@/components/records/ExtendHole';
import {
  AngleFields,
  ConfidenceField,
  ModeField,
  PlaneResult,
  type StructureSeries,
  SurfaceFields,
  TypeField,
  VeinFields,
} from '@/components/records/StructureFields';
import { holdsDepth, type Interval, intervalLabel, intervalLengthM } from '@/geology/intervals/intervals';
import { useSettings } from '@/hooks/useSettings';

interface Props {
  entry: StructureSeries;
  run: Interval;
  /** The depth field. */
  ref: Ref<TextInput>;
}

/** What is logged on core. A line or a photo is added in the structure's own editor. */
export function StructureEntryFields({ entry, run, ref }: Props): ReactElement {
  const { lengthUnit: unit } = useSettings();
  const { depthM } = entry.fields;
  const hasDepths = intervalLengthM(run) > 0;
  const outside = hasDepths && depthM !== null && !holdsDepth(run, depthM);
  return (
    <>
      <ModeField form={entry} />
      <FieldRow>
        <TypeField form={entry} />
        <NumberField
          ref={ref}
          label="Depth"
          unit={unit}
          autoFocus
          {...entry.field('depthM')}
          hint={hasDepths ? intervalLabel(run, unit) : undefined}
          warning={outside ? 'Outside this run' : undefined}
        />
      </FieldRow>
      <ExtendHole form={entry} />
      <AngleFields form={entry} />
      <VeinFields form={entry} />
      <SurfaceFields compact form={entry} />
      <ConfidenceField form={entry} />
      <TextField label="Notes" {...entry.field('notes')} />
      <PlaneResult form={entry} />
    </>
  );
}
