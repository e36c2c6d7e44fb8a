import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSteps } from '@/components/form/FormSteps';
import type { Messages } from '@/util/formRules';

interface FormStep<V> {
  label: string;
  /** The values whose errors belong to this step. */
  fields?: readonly (keyof V)[];
  /** Stays mounted while another step shows, so that a position can still receive its GPS fix. */
  staysMounted?: boolean;
  content: ReactNode;
}

interface Props<V> extends Omit<
  ComponentProps<typeof FormScreen>,
  'step' | 'pinned' | 'footer' | 'children'
> {
  form: { errors: Messages<V>; blockedSaves: number };
  steps: readonly FormStep<V>[];
  onSave: () => void;
  /** Above the fields of every step. */
  note?: ReactNode;
}

/** A long form in short steps, which can be jumped between and saved from any. */
export function SteppedForm<V>({ form, steps, onSave, note, ...screen }: Props<V>): ReactElement {
  const [place, setPlace] = useState(0);
  const hasError = ({ fields = [] }: FormStep<V>): boolean => fields.some((key) => form.errors[key]);

  // A blocked save opens the step with the error in the same render, so that its error can scroll into view.
  const [blockedSaves, setBlockedSaves] = useState(form.blockedSaves);
  if (blockedSaves !== form.blockedSaves) {
    setBlockedSaves(form.blockedSaves);
    if (steps.some(hasError)) setPlace(steps.findIndex(hasError));
  }

  function goTo(chosen: number): void {
    Keyboard.dismiss();
    setPlace(chosen);
  }

  const following = steps.at(place + 1);
  return (
    <FormScreen
      {...screen}
      step={place}
      pinned={
        <FormSteps
          steps={steps.map((step, value) => ({ value, label: step.label, hasError: hasError(step) }))}
          value={place}
          onChange={goTo}
        />
      }
      footer={
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={following ? `Next: ${following.label}` : 'Previous'}
            onPress={() => goTo(following ? place + 1 : place - 1)}
          />
          <ActionButton label="Save" onPress={onSave} />
        </ButtonRow>
      }
    >
      {note}
      {steps.map(
        (step, index) =>
          (index === place || step.staysMounted) && (
            <View key={step.label} style={index === place ? styles.shown : styles.hidden}>
              {step.content}
            </View>
          ),
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ shown: { gap: size.gap }, hidden: { display: 'none' } });
