import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, rqdColors } from '@/assets/theme';
import { rqdClassOf } from '@/geology/intervals/runs/recovery';

/** RQD as a length, in its class's colour. The figure beside it carries the meaning. */
export function RqdBar({ rqdPct, height = 8 }: { rqdPct: number | null; height?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {rqdPct !== null && (
        <View
          style={[styles.fill, { width: `${rqdPct}%`, backgroundColor: rqdColors[rqdClassOf(rqdPct)] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: 3, overflow: 'hidden', backgroundColor: palette.bar },
  // An RQD of 0 still shows a sliver, unlike one that was not measured.
  fill: { flex: 1, minWidth: 3 },
});
