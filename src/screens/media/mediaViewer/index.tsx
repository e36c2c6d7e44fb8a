import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { MarkedPicture } from '@/components/media/MarkedPicture';
import { useCloseWhenDeleted } from '@/hooks/project/useCloseWhenDeleted';
import { useOwnerTitle } from '@/hooks/project/useOwnerTitle';
import { useRecord } from '@/hooks/project/useProject';
import { useRemoveRecord } from '@/hooks/project/useRemoveRecord';
import type { ScreenProps } from '@/navigation/routes';
import { MEDIA_LABELS, pictureSize } from '@/records/kinds/media';
import { FindSimilar } from '@/screens/references/findSimilar/components/FindSimilar';

import { Playback } from './components/Playback';
import { Zoomable } from './components/Zoomable';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const media = useRecord('media', route.params.mediaId);
  const ownerTitle = useOwnerTitle(media?.ownerId ?? '');
  const removeRecord = useRemoveRecord();
  const box = useRecord('coreBox', media?.ownerId);
  const [zoomed, setZoomed] = useState(false);
  const [bare, setBare] = useState(false);
  useCloseWhenDeleted(!media);
  if (!media) return <Screen title="Media" onBack={navigation.goBack} />;

  const { type, ownerId } = media;
  const picture = type === 'photo' || type === 'sketch';
  const { width, height } = pictureSize(media);
  const covered = type === 'photo' && (media.marks.length > 0 || !!media.tray);
  const annotate = (
    <ActionButton
      kind={box ? 'secondary' : 'primary'}
      icon="brush-outline"
      label={type === 'photo' ? 'Annotate' : 'Edit sketch'}
      onPress={() => navigation.navigate('MarkEditor', { ownerId, mediaId: media.id })}
    />
  );
  return (
    <Screen
      title={MEDIA_LABELS[type]}
      subtitle={ownerTitle}
      onBack={navigation.goBack}
      actions={
        <>
          {covered && (
            <IconAction
              icon={bare ? 'eye-off-outline' : 'eye-outline'}
              label={bare ? 'Show marks' : 'Hide marks'}
              onPress={() => setBare(!bare)}
            />
          )}
          <IconAction icon="trash-outline" label={`Delete ${type}`} onPress={() => removeRecord(media)} />
        </>
      }
      footer={
        <>
          <AppText variant="meta" tone="label" style={styles.caption}>
            {format(Date.parse(media.capturedAt) || 0, 'd MMM yyyy, HH:mm')}
            {picture && '. Pinch or double-tap to zoom.'}
          </AppText>
          {type === 'photo' && <FindSimilar photo={media} />}
          {box ? (
            <ButtonRow>
              {annotate}
              <ActionButton
                label={media.tray ? 'Move ticks' : 'Place ticks'}
                onPress={() => navigation.navigate('TrayEditor', { mediaId: media.id })}
              />
            </ButtonRow>
          ) : (
            picture && annotate
          )}
        </>
      }
    >
      {picture ? (
        <Zoomable aspect={width / height} onZoom={() => setZoomed(true)}>
          <MarkedPicture media={bare ? { ...media, marks: [], tray: null } : media} sharp={zoomed} />
        </Zoomable>
      ) : (
        <Playback media={media} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
