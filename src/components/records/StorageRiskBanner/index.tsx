import { type ReactElement, useSyncExternalStore } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '@/components/controls/Banner';
import { storageRisk } from '@/device/files/storageRisk';

export function StorageRiskBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const risk = useSyncExternalStore(storageRisk.subscribe, storageRisk.current);
  if (!risk) return null;
  return (
    <View style={style}>
      <Banner
        icon="warning"
        message="This browser may delete your projects to free space. Install the app to ask it to keep them, and export an archive often."
        action={risk.install ? { label: 'Install', onPress: risk.install } : undefined}
      />
    </View>
  );
}
