import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors, palette } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { CREDITS_HEIGHT } from '@/device/map/mapViewProps';
import { useSettings } from '@/hooks/useSettings';
import { scaleBar } from '@/mapping/measures';
import type { Viewport } from '@/mapping/viewport';

const LONGEST_PX = 100;

export function ScaleBar({ viewport }: { viewport: Viewport }): ReactElement {
  const { label, widthPx } = scaleBar(viewport, useSettings().lengthUnit, LONGEST_PX);
  return (
    <View accessible role="img" aria-label={`Scale bar, ${label}`} style={styles.plate}>
      <AppText variant="meta">{label}</AppText>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Beside the imagery's logo and credits.
  plate: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: CREDITS_HEIGHT,
    alignItems: 'flex-end',
    paddingHorizontal: 8,
    paddingTop: 3,
    paddingBottom: 5,
    borderBottomLeftRadius: 6,
    backgroundColor: mapColors.plate,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: palette.text },
});
