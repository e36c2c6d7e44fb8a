import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/ActionButton';
import { IconAction } from '@/components/IconAction';
import { MarkedPicture } from '@/components/MarkedPicture';
import { Screen } from '@/components/Screen';
import { MEDIA_LABELS } from '@/geology/media';
import { useOwnerTitle } from '@/hooks/useOwnerTitle';
import { useRecord } from '@/hooks/useProject';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import type { ScreenProps } from '@/navigation/routes';

import { Playback } from './components/Playback';
import { PHOTO_ACTIONS } from './photoActions';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const media = useRecord('media', route.params.mediaId);
  const ownerTitle = useOwnerTitle(media?.ownerId ?? '');
  const removeRecord = useRemoveRecord();
  if (!media) return <Screen title="Media" onBack={navigation.goBack} />;

  const { type, ownerId } = media;
  const picture = type === 'photo' || type === 'sketch';
  return (
    <Screen
      title={MEDIA_LABELS[type]}
      subtitle={ownerTitle}
      onBack={navigation.goBack}
      actions={
        <IconAction
          icon="trash-outline"
          label={`Delete ${type}`}
          onPress={async () => (await removeRecord(media)) && navigation.goBack()}
        />
      }
      footer={
        picture && (
          <View style={styles.actions}>
            {type === 'photo' && PHOTO_ACTIONS.map((Action, place) => <Action key={place} photo={media} />)}
            <ActionButton
              icon="brush-outline"
              label={type === 'photo' ? 'Annotate' : 'Edit sketch'}
              onPress={() => navigation.navigate('MarkEditor', { ownerId, mediaId: media.id })}
            />
          </View>
        )
      }
    >
      {picture ? <MarkedPicture media={media} /> : <Playback media={media} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: size.gap } });
