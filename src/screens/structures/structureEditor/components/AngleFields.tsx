import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/controls/Banner';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { declinationLabel } from '@/geology/project/declination';
import { planeLabel, planeOf } from '@/geology/structures/orientation';
import { whyUnoriented } from '@/geology/structures/structureChecks';
import type { StructureValues } from '@/geology/structures/structureForm';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useSurveyedHole } from '@/hooks/project/useSurveyedHole';
import type { Hole } from '@/records/register';

const MODES = [
  { value: 'core', label: 'Alpha and beta' },
  { value: 'dip', label: 'Dip and direction' },
] as const;

interface Props {
  form: RecordForm<'structure', StructureValues>;
  hole: Hole | undefined;
  /** The first angle's field. */
  ref?: Ref<TextInput>;
}

export function AngleFields({ form, hole, ref }: Props): ReactElement {
  const { fields, values } = form;
  const onCore = values.mode === 'core';
  const surveyedHole = useSurveyedHole(hole?.id);
  const plane = planeOf(fields, surveyedHole);
  const hasInclination = (fields.alphaDeg ?? fields.dipDeg) !== null;
  return (
    <>
      {(hole || onCore) && (
        <Segmented
          label="Measured as"
          hideLabel
          options={MODES}
          value={values.mode}
          onChange={(mode) => form.set({ mode })}
        />
      )}
      {onCore ? (
        <FieldRow key="core">
          <NumberField ref={ref} label="Alpha" unit="°" hint="To the core axis" {...form.field('alphaDeg')} />
          <NumberField
            label="Beta"
            unit="°"
            hint={`From the ${hole?.coreLine ?? 'bottom'} line`}
            {...form.field('betaDeg')}
          />
        </FieldRow>
      ) : (
        <FieldRow key="dip">
          <NumberField
            ref={ref}
            label="Dip direction"
            unit="°"
            hint="From true north"
            {...form.field('dipDirDeg')}
          />
          <NumberField label="Dip" unit="°" hint="0 to 90" {...form.field('dipDeg')} />
        </FieldRow>
      )}
      {fields.compass && (
        <Detail
          label="Compass reading"
          value={`${fields.compass.magneticDipDirDeg}° magnetic, declination ${declinationLabel(fields.compass.declinationDeg)}`}
        />
      )}
      {onCore && plane && <Detail large label="Dip direction / dip" value={planeLabel(plane)} />}
      {hole && hasInclination && !plane && (
        <Banner message={`Unoriented. ${whyUnoriented(fields, surveyedHole)}`} />
      )}
    </>
  );
}
