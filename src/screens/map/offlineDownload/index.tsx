import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_FILES, SCENE_INDEX } from '@/assets/scenes';
import { size } from '@/assets/theme';
import { Screen } from '@/components/controls/Screen';
import { Segmented } from '@/components/form/Segmented';
import { type Bbox, bboxBetween } from '@/mapping/imagery/tiles';
import { indexedScenes } from '@/mapping/scenes/sceneSource';
import type { ScreenProps } from '@/navigation/routes';

import { AreaMap } from './components/AreaMap';
import { ImageryTab } from './components/ImageryTab';
import { SpectralTab } from './components/SpectralTab';

const TABS = ['Imagery', 'Spectral'].map((label) => ({ value: label, label }));
const BUNDLED_SCENES = indexedScenes(SCENE_INDEX, SCENE_FILES);

export function OfflineScreen({ navigation, route }: ScreenProps<'Offline'>): ReactElement {
  const [tab, setTab] = useState('Imagery');
  // This map is half as high as the one that was left, so it zooms out to show the same area.
  const left = route.params.viewport;
  const [viewport, setViewport] = useState({ ...left, zoom: Math.max(0, left.zoom - 1), bearingDeg: 0 });
  const [rectangle, setRectangle] = useState<Bbox | null>(null);
  return (
    <Screen title="Offline download" onBack={navigation.goBack}>
      <View style={styles.tabs}>
        <Segmented label="What to download" hideLabel options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'Imagery' ? (
        <>
          <AreaMap
            viewport={viewport}
            onViewport={setViewport}
            rectangle={rectangle}
            onRectangle={setRectangle}
          />
          <ImageryTab rectangle={rectangle} onStarted={() => setRectangle(null)} />
        </>
      ) : (
        <SpectralTab
          source={BUNDLED_SCENES}
          bbox={rectangle ?? bboxBetween(viewport, { x: 0, y: 0 }, { x: viewport.width, y: viewport.height })}
          where={rectangle ? 'in the rectangle' : 'in the map’s view'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });
