import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/assets/theme';

/** Only drawn: a real Switch inside a larger control would be a second, nameless one. */
export function SwitchTrack({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 15, borderWidth: 2, borderColor: palette.label },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: palette.label },
  thumbOn: { backgroundColor: palette.onAccent },
});
