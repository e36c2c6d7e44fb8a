import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { NumberField } from '@/components/form/NumberField';
import { SaveForm } from '@/components/form/SaveForm';
import { DEFAULT_PULKOVO_SHIFT } from '@/coordinates/system';
import { pulkovoRules, SHIFT_PARAMETERS, shiftValues } from '@/geology/project/pulkovoForm';
import { useProjectForm } from '@/hooks/form/useProjectForm';
import type { ScreenProps } from '@/navigation/routes';

export function PulkovoScreen({ navigation }: ScreenProps<'Pulkovo'>): ReactElement {
  const form = useProjectForm(pulkovoRules);
  return (
    <SaveForm
      title="Pulkovo parameters"
      subtitle="This project"
      onBack={navigation.goBack}
      onSave={form.saveAndClose}
    >
      <Banner message="Pulkovo 1942 to WGS 84, with coordinate-frame rotations as in GOST. A change alters the Gauss-Krüger figures shown, and moves no record." />
      <ActionButton
        kind="secondary"
        icon="refresh"
        label="Reset to EPSG:5044"
        onPress={() => form.set(shiftValues(DEFAULT_PULKOVO_SHIFT))}
      />
      {SHIFT_PARAMETERS.map(({ key, label, unit }) => (
        <NumberField key={key} signed label={label} unit={unit} {...form.field(key)} />
      ))}
    </SaveForm>
  );
}
