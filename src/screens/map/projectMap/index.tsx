import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '@/assets/theme';
import { MAP_NEEDS_TOKEN } from '@/device/map/MapView';
import { useMapboxAccess } from '@/hooks/map/useMapbox';
import type { MapSize } from '@/mapping/viewport';
import { TabScreen } from '@/navigation/TabScreen';

import { ProjectMap } from './components/ProjectMap';
import { TokenPrompt } from './components/TokenPrompt';

export function MapScreen(): ReactElement {
  const { token } = useMapboxAccess();
  const [size, setSize] = useState<MapSize>();
  return (
    <TabScreen>
      {MAP_NEEDS_TOKEN && !token ? (
        <TokenPrompt />
      ) : (
        <View
          style={styles.frame}
          // A tab that is not in front may have no size.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setSize({ width: layout.width, height: layout.height })
          }
        >
          {size && <ProjectMap size={size} token={token} />}
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
});
