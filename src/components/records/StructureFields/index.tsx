// A structure's fields, in pieces, for its own editor and for a form that adds one in place.
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { FieldRow } from '@/components/controls/FieldRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { CodePicker } from '@/components/records/CodePicker';
import { showsVeinFields, typeValues } from '@/geology/structures/structureForm';
import { CONFIDENCES, STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES } from '@/records/kinds/structure';
import { capitalised } from '@/util/wording';

import type { StructureForm } from './useStructureForm';

export { AngleFields, ModeField, PlaneResult } from './AngleFields';
export { type StructureSeries, useStructureForm } from './useStructureForm';

const TYPE_OPTIONS = STRUCTURE_TYPES.map((value) => ({
  value,
  label: STRUCTURE_TYPE_LABELS[value],
  detail: value === 'other' ? 'Or a lineation: type only its trend and plunge' : undefined,
}));

interface Props {
  form: StructureForm;
}

export function TypeField({ form: { values, set } }: Props): ReactElement {
  return (
    <PickerField
      label="Type"
      options={TYPE_OPTIONS}
      value={values.type}
      onChange={(type) => set(typeValues(type, values))}
    />
  );
}

export function LineFields({ form: { field } }: Props): ReactElement {
  return (
    <FieldRow>
      <NumberField label="Trend" unit="°" hint="Of a line, if any" {...field('trendDeg')} />
      <NumberField label="Plunge" unit="°" hint="0 to 90, downward" {...field('plungeDeg')} />
    </FieldRow>
  );
}

export function VeinFields({ form: { values, field } }: Props): ReactElement | null {
  if (!showsVeinFields(values)) return null;
  return (
    <>
      <FieldRow>
        <NumberField label="Thickness" unit="cm" {...field('veinThicknessCm')} />
        <NumberField label="Density" unit="per m" {...field('veinDensityPerM')} />
      </FieldRow>
      <TextField label="Mineralogy" placeholder="Quartz, pyrite" {...field('veinMineralogy')} />
    </>
  );
}

/** Roughness and infill, each one tap away on a chip, and the width. */
export function SurfaceFields({ form, compact }: Props & { compact?: boolean }): ReactElement {
  return (
    <>
      <CodePicker kind="structure" field="roughness" form={form} compact={compact} />
      <CodePicker kind="structure" field="infill" form={form} compact={compact} />
      <NumberField label="Width" unit="mm" {...form.field('widthMm')} />
    </>
  );
}

/** How far the orientation of the core can be trusted. */
export function ConfidenceField({ form: { values, fields, set } }: Props): ReactElement | null {
  if (fields.holeId === null && values.confidence === null) return null;
  return (
    <FieldFrame label="Orientation confidence" hint="Carries to the next structure">
      <ChipRow>
        {CONFIDENCES.map((confidence) => (
          <Chip
            key={confidence}
            label={capitalised(confidence)}
            accessibleName={`${capitalised(confidence)} confidence`}
            selected={confidence === values.confidence}
            onPress={() => set({ confidence: confidence === values.confidence ? null : confidence })}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
