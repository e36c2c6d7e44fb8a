import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { RecordCard } from '@/components/records/RecordCard';
import { askToStopTrack } from '@/components/records/RecordingStrip';
import { RecordList } from '@/components/records/RecordList';
import { trackDetail } from '@/geology/tracks/trackText';
import { useProject } from '@/hooks/project/useProject';
import { useRecording, useRemoveTrack, useTracks } from '@/hooks/sensors/useTracks';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { startTrack } from '@/state/trackRecording';
import { momentLabel } from '@/util/wording';

export function TracksScreen({ navigation }: ScreenProps<'Tracks'>): ReactElement {
  const project = useProject();
  const tracks = useTracks();
  const recording = useRecording();
  const remove = useRemoveTrack();
  const { lengthUnit } = useSettings();

  return (
    <Screen
      title="Tracks"
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label={recording ? 'Stop recording' : 'Record a track'}
          onPress={() => (recording ? askToStopTrack() : startTrack(project))}
        />
      }
    >
      <RecordList
        items={[...tracks].reverse()}
        keyOf={({ id }) => id}
        empty={<EmptyState message="No tracks yet. Record one to keep the line of your traverse." />}
        renderItem={(track) => (
          <RecordCard
            title={track.name}
            subtitle={
              track.endedAt
                ? `Ended ${momentLabel(track.endedAt)}`
                : track.id === recording?.id
                  ? 'Being recorded'
                  : 'Unfinished'
            }
            facts={[{ icon: 'footsteps-outline', text: trackDetail(track, lengthUnit) }]}
            onPress={() => navigation.navigate('TrackVertices', { trackId: track.id })}
            trailing={
              <IconAction
                icon="trash-outline"
                label={`Delete track ${track.name}`}
                onPress={() => remove(track)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
