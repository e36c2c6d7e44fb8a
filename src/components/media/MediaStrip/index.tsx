import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { TileButton } from '@/components/controls/TileButton';
import { MEDIA_ICONS, MediaTile } from '@/components/media/MediaTile';
import { useChildren } from '@/hooks/project/useProject';
import { MEDIA_LABELS, type MediaType, newestFirst } from '@/records/kinds/media';

import { type OwnerForm, useOwnerReady } from './useOwnerReady';

interface Props {
  ownerId: string;
  /** In an editor: a new record is saved before anything is added to it. */
  form?: OwnerForm;
  /** What can be added. */
  types?: readonly MediaType[];
  /** Where it has the screen to itself: the tiles wrap into rows. */
  fullScreen?: boolean;
}

const ALL_TYPES = Object.keys(MEDIA_LABELS) as MediaType[];

/** A record's media, newest first, under the buttons that add more. */
export function MediaStrip({ ownerId, form, types = ALL_TYPES, fullScreen }: Props): ReactElement {
  const navigation = useNavigation();
  const whenReady = useOwnerReady(form);
  const owned = newestFirst(useChildren('media', ownerId));

  const add = (type: MediaType): void =>
    type === 'sketch'
      ? navigation.navigate('MarkEditor', { ownerId })
      : navigation.navigate('MediaCapture', { ownerId, type });

  const tiles = owned.map((media) => (
    <View key={media.id} style={fullScreen ? styles.third : styles.tile}>
      <MediaTile media={media} caption={format(Date.parse(media.capturedAt) || 0, 'd MMM HH:mm')} />
    </View>
  ));

  return (
    <View style={styles.strip}>
      {types.length > 0 && (
        <View style={styles.buttons}>
          {types.map((type) => (
            <TileButton
              key={type}
              icon={MEDIA_ICONS[type]}
              label={MEDIA_LABELS[type]}
              onPress={() => whenReady(() => add(type))}
            />
          ))}
        </View>
      )}
      {fullScreen && owned.length === 0 && (
        <EmptyState message="No media yet. Add some with the buttons above." />
      )}
      {fullScreen ? (
        <View style={styles.rows}>{tiles}</View>
      ) : (
        owned.length > 0 && (
          <ScrollView horizontal contentContainerStyle={styles.tiles}>
            {tiles}
          </ScrollView>
        )
      )}
      {form && !form.record && (
        <AppText variant="meta" tone="hint">
          Adding one saves this record first.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: size.gap },
  buttons: { flexDirection: 'row', gap: 8 },
  tiles: { gap: 8 },
  tile: { width: 94 },
  rows: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  third: { width: '33.33%', padding: 4 },
});
