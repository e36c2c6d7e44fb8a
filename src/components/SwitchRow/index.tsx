import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/assets/theme';
import { ChoiceRow, type ChoiceRowProps } from '@/components/ChoiceRow';

interface Props extends ChoiceRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its track is only drawn: a real Switch inside would be a second, nameless control. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <ChoiceRow
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: 16, borderWidth: 2, borderColor: palette.label },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.label },
  thumbOn: { backgroundColor: palette.onAccent },
});
