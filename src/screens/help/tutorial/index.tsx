import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { manualAsset } from '@/assets/manual';
import { palette } from '@/assets/theme';
import { Screen } from '@/components/controls/Screen';
import type { HelpScreenProps } from '@/navigation/routes';

export function TutorialScreen({ navigation, route }: HelpScreenProps<'Tutorial'>): ReactElement {
  const { video, title } = route.params;
  const player = useVideoPlayer(manualAsset(video));
  // In a browser the player can start only once its view is there.
  useEffect(() => player.play(), [player]);
  return (
    <Screen title={title} subtitle="Captioned video, no sound" onBack={navigation.goBack}>
      <VideoView
        aria-label={title}
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, minHeight: 0, width: '100%', backgroundColor: palette.bar },
});
