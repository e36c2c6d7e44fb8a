import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { IconAction } from '@/components/controls/IconAction';
import { clamp } from '@/util/arithmetic';

// Never quite clear, so that a layer that is switched on can be seen.
const LEAST_PCT = 10;
const STEP_PCT = 5;

export function OpacitySlider({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  const set = (nextPct: number): void =>
    onChange(clamp(Math.round(nextPct / STEP_PCT) * STEP_PCT, LEAST_PCT, 100) / 100);
  const percent = Math.round(value * 100);
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="label" style={styles.label}>{`Opacity\n${percent}%`}</AppText>
      <IconAction icon="remove" label="Less opaque" repeatable onPress={() => set(percent - 10)} />
      <Slider
        aria-label="Opacity"
        aria-valuemin={LEAST_PCT}
        aria-valuemax={100}
        aria-valuenow={percent}
        value={percent}
        maximumValue={100}
        lowerLimit={LEAST_PCT}
        step={STEP_PCT}
        tapToSeek
        onValueChange={set}
        thumbSize={24}
        thumbTintColor={palette.accent}
        minimumTrackTintColor={palette.hint}
        maximumTrackTintColor={palette.hint}
        style={styles.slider}
      />
      <IconAction icon="add" label="More opaque" repeatable onPress={() => set(percent + 10)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { paddingLeft: 10 },
  slider: { flex: 1, height: size.smallControl },
});
