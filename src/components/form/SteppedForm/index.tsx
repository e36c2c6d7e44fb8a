import { type ComponentProps, Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSteps } from '@/components/form/FormSteps';
import { useRouteState } from '@/components/form/useRouteState';
import type { Messages } from '@/util/formRules';

interface FormStep<V> {
  label: string;
  /** The values whose errors belong to this step. */
  fields?: readonly (keyof V)[];
  /** As a function, it is given the way to another step. */
  content: ReactNode | ((goTo: (place: number) => void) => ReactNode);
  /** Buttons that stand beside Save, in place of Next. */
  actions?: ReactNode;
}

interface Props<V> extends Omit<
  ComponentProps<typeof FormScreen>,
  'step' | 'pinned' | 'footer' | 'children'
> {
  form: { errors: Messages<V>; blockedSaves: number };
  steps: readonly FormStep<V>[];
  /** The step on show until the user chooses one. */
  opensOn?: number;
  onSave: () => void;
  /** Above the fields of every step. */
  note?: ReactNode;
}

/** A long form in short steps, which can be jumped between and saved from any. */
export function SteppedForm<V>({
  form,
  steps,
  opensOn = 0,
  onSave,
  note,
  ...screen
}: Props<V>): ReactElement {
  const [chosenPlace, setPlace] = useRouteState<number>('step');
  const place = chosenPlace ?? opensOn;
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

  const { content, actions } = steps[place];
  const save = <ActionButton label="Save" onPress={onSave} />;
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
        actions ? (
          <View style={styles.actions}>
            {actions}
            <View style={styles.save}>{save}</View>
          </View>
        ) : (
          <ButtonRow>
            <ActionButton
              kind="secondary"
              label={following ? `Next: ${following.label}` : 'Previous'}
              onPress={() => goTo(following ? place + 1 : place - 1)}
            />
            {save}
          </ButtonRow>
        )
      }
    >
      {note}
      <Fragment key={place}>{typeof content === 'function' ? content(goTo) : content}</Fragment>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 8 }, save: { flex: 1.3 } });
