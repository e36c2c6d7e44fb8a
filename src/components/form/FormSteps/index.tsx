import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, size, type Tone } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface StepProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  /** Keeps a margin round its label, where it would otherwise share out a row. */
  padded?: boolean;
  current: boolean;
  onPress: () => void;
  /** Marks the step, and gives screen readers `name` in place of the label. */
  alert?: { icon: IconName; tone: Tone; name: string };
}

/** One step or tab, for a parent whose role is tablist. */
export function Step({ label, current, alert, padded, ...tappable }: StepProps): ReactElement {
  return (
    <Tappable
      {...tappable}
      role="tab"
      aria-label={alert?.name ?? label}
      aria-selected={current}
      style={[styles.step, padded && styles.padded]}
    >
      <View style={[styles.caption, padded && styles.margins]}>
        {alert && <Icon name={alert.icon} size={16} tone={alert.tone} />}
        <AppText
          variant="label"
          tone={alert?.tone ?? (current ? 'text' : 'label')}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <View style={[styles.rule, current && styles.currentRule]} />
    </Tappable>
  );
}

interface Props<T> {
  steps: readonly { value: T; label: string; hasError?: boolean }[];
  value: T;
  onChange: (value: T) => void;
}

/** A long form's steps, or a screen's tabs. Any of them is one tap away. */
export function FormSteps<T>({ steps, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="tablist" style={styles.steps}>
      {steps.map(({ label, hasError, ...step }) => (
        <Step
          key={label}
          label={label}
          current={step.value === value}
          alert={
            hasError ? { icon: 'alert-circle', tone: 'error', name: `${label}, has an error` } : undefined
          }
          onPress={() => onChange(step.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  step: { flexGrow: 1, flexShrink: 1, minWidth: size.smallControl, height: 48 },
  padded: { flexGrow: 0, flexShrink: 0 },
  margins: { paddingHorizontal: 6 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  label: { flexShrink: 1 },
  rule: { height: 2, marginVertical: 1, borderRadius: 2, backgroundColor: palette.outline },
  currentRule: { height: 4, marginVertical: 0, backgroundColor: palette.accent },
});
