import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';

interface Props<T> {
  steps: readonly { value: T; label: string; hasError?: boolean }[];
  value: T;
  onChange: (value: T) => void;
  /** Rows of three, for more labels than a phone's width holds. */
  inThrees?: boolean;
}

/** A long form's steps, or a screen's tabs. Any of them is one tap away. */
export function FormSteps<T>({ steps, value, onChange, inThrees }: Props<T>): ReactElement {
  return (
    <View role="tablist" style={styles.steps}>
      {steps.map((step) => {
        const current = step.value === value;
        return (
          <Tappable
            key={step.label}
            role="tab"
            aria-label={step.hasError ? `${step.label}, has an error` : step.label}
            aria-selected={current}
            onPress={() => onChange(step.value)}
            style={[styles.step, inThrees && styles.third]}
          >
            <View style={styles.caption}>
              {step.hasError && <Icon name="alert-circle" size={16} tone="error" />}
              <AppText
                variant="label"
                tone={step.hasError ? 'error' : current ? 'text' : 'label'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {step.label}
              </AppText>
            </View>
            <View style={[styles.rule, current && styles.currentRule]} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  step: { flexGrow: 1, flexShrink: 1, minWidth: size.smallControl, height: 48 },
  third: { flexBasis: '30%', height: size.smallControl },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  label: { flexShrink: 1 },
  rule: { height: 2, marginVertical: 1, borderRadius: 2, backgroundColor: palette.outline },
  currentRule: { height: 4, marginVertical: 0, backgroundColor: palette.accent },
});
