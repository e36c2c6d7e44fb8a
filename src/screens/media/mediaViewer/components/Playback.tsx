import { useEvent } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { useMediaUri } from '@/hooks/project/useMediaUri';
import { clockText } from '@/records/kinds/media';
import type { Media } from '@/records/register';

function VideoPlayback({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error')
    return (
      <EmptyState
        icon="alert-circle-outline"
        message="This device cannot play the video. Its file is kept, and goes into archives."
      />
    );
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

function AudioPlayback({ uri }: { uri: string }): ReactElement {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  async function play(): Promise<void> {
    if (duration > 0 && currentTime >= duration - 0.1) await player.seekTo(0);
    player.play();
  }

  return (
    <View style={styles.audio}>
      <AppText variant="figure" style={styles.clock}>
        {clockText(currentTime)}
        {duration > 0 && Number.isFinite(duration) && ` of ${clockText(duration)}`}
      </AppText>
      <ActionButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        onPress={() => (playing ? player.pause() : play())}
      />
    </View>
  );
}

export function Playback({ media }: { media: Media }): ReactElement | null {
  const { uri, failure } = useMediaUri(media.file, 'original');
  // While recording is allowed, an iPhone plays through its earpiece.
  useEffect(() => void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }), []);
  if (failure) return <EmptyState icon="alert-circle-outline" message={failure} />;
  if (!uri) return null;
  return media.type === 'video' ? <VideoPlayback uri={uri} /> : <AudioPlayback uri={uri} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, width: '100%', minHeight: 0 },
  audio: { flex: 1, justifyContent: 'center', gap: size.sectionGap, padding: size.gutter },
  clock: { textAlign: 'center' },
});
