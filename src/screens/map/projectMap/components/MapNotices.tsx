import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { IconAction } from '@/components/controls/IconAction';
import { SavedViewSwitcher } from '@/components/visibility/SavedViewSwitcher';
import { VisibilityChip } from '@/components/visibility/VisibilityChip';
import { CREDITS_HEIGHT } from '@/device/map/mapViewProps';

interface Props {
  /** A card or a sheet is up, and leaves no room for banners. */
  hideBanners: boolean;
  denied: boolean;
  empty: boolean;
  children: ReactNode;
}

export function MapNotices({ hideBanners, denied, empty, children }: Props): ReactElement {
  const [dismissed, setDismissed] = useState(false);
  const warns = denied && !dismissed;
  return (
    <View style={styles.notices}>
      <View style={styles.chips}>
        <VisibilityChip />
        <SavedViewSwitcher />
      </View>
      {children}
      {!hideBanners && warns && (
        <View style={styles.warning}>
          <View style={styles.fill}>
            <Banner kind="warning" message="Location is not allowed. Tap + to type coordinates." />
          </View>
          <IconAction filled icon="close" label="Dismiss" onPress={() => setDismissed(true)} />
        </View>
      )}
      {!hideBanners && !warns && empty && (
        <Banner message="Nothing is logged yet. Tap + for a point where you stand, or hold a place on the map." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    top: CREDITS_HEIGHT + 4,
    left: size.gap,
    right: size.gap,
    gap: 6,
    pointerEvents: 'box-none',
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  chips: { flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
});
