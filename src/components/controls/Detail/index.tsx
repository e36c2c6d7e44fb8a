import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** For a headline figure. */
  large?: boolean;
}

export function Detail({ label, value, tone, large }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.detail}>
      <AppText variant="label" tone="label">
        {label}
      </AppText>
      <AppText variant={large ? 'figure' : 'cardTitle'} tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: 2 } });
