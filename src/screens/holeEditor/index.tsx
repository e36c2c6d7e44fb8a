import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FormScreen } from '@/components/FormScreen';
import { FormSteps } from '@/components/FormSteps';
import { IconAction } from '@/components/IconAction';
import { PositionFields } from '@/components/PositionFields';
import { TextField } from '@/components/TextField';
import type { HoleValues } from '@/geology/holeForm';
import type { ScreenProps } from '@/navigation/routes';

import { DrillingStep } from './components/DrillingStep';
import { useHoleForm } from './useHoleForm';

const FIELDS_OF_STEP = {
  Collar: ['name', 'position'],
  Drilling: ['azimuth', 'dip', 'totalDepth'],
} satisfies Record<string, (keyof HoleValues)[]>;

type Step = keyof typeof FIELDS_OF_STEP;

const STEPS = Object.keys(FIELDS_OF_STEP) as Step[];

export function HoleEditorScreen({ navigation, route }: ScreenProps<'HoleEditor'>): ReactElement {
  const holeId = route.params?.holeId;
  const form = useHoleForm(holeId);
  const [step, setStep] = useState(STEPS[0]);
  const hasError = (each: Step): boolean => FIELDS_OF_STEP[each].some((key) => form.errors[key]);

  // A blocked save opens the step at fault in the same draw, so that its error can scroll into view.
  const [refusals, setRefusals] = useState(form.refusals);
  if (refusals !== form.refusals) {
    setRefusals(form.refusals);
    setStep(STEPS.find(hasError) ?? step);
  }

  const createdId = holeId || form.unsaved ? undefined : form.record?.id;
  useEffect(() => {
    if (createdId) navigation.replace('HoleLog', { holeId: createdId });
  }, [createdId, navigation]);

  function goTo(chosen: Step): void {
    Keyboard.dismiss();
    setStep(chosen);
  }

  const atCollar = step === 'Collar';
  return (
    <FormScreen
      title={holeId ? (form.record?.name ?? 'Drillhole') : 'New drillhole'}
      onBack={navigation.goBack}
      actions={holeId && <IconAction icon="trash-outline" label="Delete drillhole" onPress={form.remove} />}
      step={step}
      pinned={
        <FormSteps
          steps={STEPS.map((each) => ({ value: each, label: each, hasError: hasError(each) }))}
          value={step}
          onChange={goTo}
        />
      }
      footer={
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={atCollar ? 'Next: Drilling' : 'Previous'}
            onPress={() => goTo(atCollar ? 'Drilling' : 'Collar')}
          />
          <ActionButton label="Save" onPress={holeId ? form.saveAndClose : form.save} />
        </ButtonRow>
      }
    >
      {/* Stays mounted while hidden, so that a fix still arrives during the other step. */}
      <View style={atCollar ? styles.shown : styles.hidden}>
        <TextField label="Hole ID" autoCapitalize="characters" {...form.field('name')} />
        <PositionFields
          value={form.values.position}
          error={form.errors.position}
          onChange={(position) => form.set({ position })}
          onAdopt={(position) => form.adopt({ position })}
        />
      </View>
      {!atCollar && <DrillingStep form={form} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ shown: { gap: size.gap }, hidden: { display: 'none' } });
