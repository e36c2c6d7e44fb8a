import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FormScreen } from '@/components/FormScreen';
import { FormSteps } from '@/components/FormSteps';
import { IconAction } from '@/components/IconAction';
import { StructureList } from '@/components/StructureList';
import type { ScreenProps } from '@/navigation/routes';

import { GeologyStep } from './components/GeologyStep';
import { LocationStep } from './components/LocationStep';
import { hasError, type Step, STEPS } from './steps';
import { usePointForm } from './usePointForm';

export function PointEditorScreen({ navigation, route }: ScreenProps<'PointEditor'>): ReactElement {
  const form = usePointForm(route.params?.pointId, route.params?.position);
  const [step, setStep] = useState(STEPS[0]);

  // A blocked save opens the step at fault in the same draw, so that its error can scroll into view.
  const [refusals, setRefusals] = useState(form.refusals);
  if (refusals !== form.refusals) {
    setRefusals(form.refusals);
    setStep(STEPS.find((each) => hasError(each, form.errors)) ?? step);
  }

  function goTo(chosen: Step): void {
    Keyboard.dismiss();
    setStep(chosen);
  }

  async function addStructure(): Promise<void> {
    const point = form.record ?? (await form.save());
    if (point) navigation.navigate('StructureEditor', { pointId: point.id });
  }

  const following = STEPS.at(STEPS.indexOf(step) + 1);
  return (
    <FormScreen
      title={form.record?.name ?? 'New point'}
      onBack={navigation.goBack}
      actions={form.record && <IconAction icon="trash-outline" label="Delete point" onPress={form.remove} />}
      step={step}
      pinned={
        <FormSteps
          steps={STEPS.map((each) => ({ value: each, label: each, hasError: hasError(each, form.errors) }))}
          value={step}
          onChange={goTo}
        />
      }
      footer={
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={following ? `Next: ${following}` : 'Previous'}
            onPress={() => goTo(following ?? STEPS[STEPS.length - 2])}
          />
          <ActionButton label="Save" onPress={form.saveAndClose} />
        </ButtonRow>
      }
    >
      <LocationStep form={form} shown={step === 'Location'} />
      {step === 'Geology' && <GeologyStep form={form} />}
      {step === 'Structures' && <StructureList pointId={form.recordId} onAdd={addStructure} />}
    </FormScreen>
  );
}
