import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { type Interval, intervalLabel, intervalLengthM } from '@/geology/intervals/intervals';
import { lengthLabel, type LengthUnit } from '@/util/units';

interface Props {
  kind: 'notCored' | 'gap' | 'notLogged';
  interval: Interval;
  unit: LengthUnit;
  /** Logs a run in this interval. */
  onPress?: () => void;
}

/** An interval of the hole that no run covers. */
export function NoRunRow({ kind, interval, unit, onPress }: Props): ReactElement {
  const gap = `Gap of ${lengthLabel(intervalLengthM(interval), unit)}`;
  const name = { notCored: 'No runs', gap, notLogged: 'Still to log' }[kind];
  const depths = intervalLabel(interval, unit);
  const text = (
    <>
      <AppText variant="label" tone={kind === 'gap' ? 'warning' : 'label'} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="meta" tone="label">
        {depths}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.row}>{text}</View>;
  return (
    <Tappable
      aria-label={`${name}, ${depths}. Log a run here`}
      onPress={onPress}
      style={[styles.row, styles.gap]}
    >
      {text}
      <Icon name="add-circle-outline" size={20} tone="warning" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.smallControl,
    paddingHorizontal: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  gap: { borderColor: palette.warning },
  name: { flex: 1 },
});
