import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { MarkedPicture } from '@/components/media/MarkedPicture';
import { MEDIA_LABELS, type MediaType } from '@/records/kinds/media';
import type { Media } from '@/records/register';

export const MEDIA_ICONS: Record<MediaType, IconName> = {
  photo: 'camera-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  sketch: 'brush-outline',
};

/** A square thumbnail, as wide as its parent, that opens the viewer. */
export function MediaTile({ media, caption }: { media: Media; caption: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={`${MEDIA_LABELS[media.type]}, ${caption}`}
      onPress={() => navigation.navigate('MediaViewer', { mediaId: media.id })}
    >
      <View style={styles.square}>
        {media.type === 'photo' || media.type === 'sketch' ? (
          <MarkedPicture media={media} thumbnail />
        ) : (
          <View style={styles.symbol}>
            <Icon name={MEDIA_ICONS[media.type]} size={34} tone="label" />
          </View>
        )}
      </View>
      <AppText variant="meta" tone="label" numberOfLines={1} style={styles.caption}>
        {caption}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: size.radius, overflow: 'hidden', backgroundColor: palette.card },
  symbol: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { paddingTop: 4 },
});
