import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';
import { RecordList } from '@/components/records/RecordList';
import { accuracyLabel } from '@/coordinates/fix';
import { positionLabel } from '@/coordinates/positionLabel';
import { breaksBetween } from '@/geology/tracks/trackRules';
import { trackDetail } from '@/geology/tracks/trackText';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useTracks } from '@/hooks/sensors/useTracks';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { unpackVertices } from '@/records/packedVertices';

export function TrackVerticesScreen({ route, navigation }: ScreenProps<'TrackVertices'>): ReactElement {
  const track = useTracks().find(({ id }) => id === route.params.trackId);
  const system = useProjectSettings();
  const { lengthUnit } = useSettings();
  const vertices = track ? unpackVertices(track.vertices) : [];

  return (
    <Screen
      title={track?.name ?? 'Track'}
      subtitle={track && trackDetail(track, lengthUnit)}
      onBack={navigation.goBack}
    >
      <RecordList
        items={vertices}
        keyOf={({ timeMs }) => String(timeMs)}
        empty={
          <EmptyState message="No vertices. A track takes only fixes that meet the GPS threshold in Settings." />
        }
        renderItem={(vertex, index) => (
          <View>
            {index > 0 && breaksBetween(vertices[index - 1], vertex) && (
              <AppText variant="label" tone="warning">
                Break: no good fix for over a minute
              </AppText>
            )}
            <View style={styles.line}>
              <AppText>{format(vertex.timeMs, 'HH:mm:ss')}</AppText>
              <AppText variant="strong">{accuracyLabel(vertex.accuracyM, lengthUnit)}</AppText>
            </View>
            <AppText variant="meta" tone="label">
              {positionLabel(vertex, system)}
            </AppText>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: size.gap },
});
