import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Detail } from '@/components/controls/Detail';
import { Icon } from '@/components/controls/Icon';
import { Screen } from '@/components/controls/Screen';
import { Tappable } from '@/components/controls/Tappable';
import { ReferencePhoto } from '@/components/media/ReferencePhoto';
import { useCloseWhenDeleted } from '@/hooks/project/useCloseWhenDeleted';
import { useRecord } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { scoreText } from '@/similarity/ranking';

export function PhotoComparisonScreen({ navigation, route }: ScreenProps<'Comparison'>): ReactElement {
  const { mediaId, photoId, score } = route.params;
  const own = useRecord('media', mediaId);
  const reference = useRecord('media', photoId);
  const specimen = useRecord('specimen', reference?.ownerId);
  const collection = useRecord('collection', specimen?.collectionId);
  useCloseWhenDeleted(!own || !reference);
  const sides = [
    { label: 'Your photo', photo: own },
    { label: 'Reference photo', photo: reference },
  ];
  return (
    <Screen scroll title="Compare" onBack={navigation.goBack}>
      <View style={styles.pair}>
        {sides.map(({ label, photo }) => (
          <Tappable
            key={label}
            aria-label={`Enlarge ${label.toLowerCase()}`}
            disabled={!photo}
            onPress={() => photo && navigation.push('MediaViewer', { mediaId: photo.id })}
            style={styles.side}
          >
            <View style={styles.caption}>
              <AppText variant="label" tone="label">
                {label}
              </AppText>
              <Icon name="expand-outline" size={14} tone="label" />
            </View>
            <ReferencePhoto file={photo?.file} label={label} />
          </Tappable>
        ))}
      </View>
      {specimen && <Detail large label="Rock name" value={specimen.rockName} />}
      <Detail label="Score" value={scoreText(score)} />
      {!!specimen?.description && <Detail label="Description" value={specimen.description} />}
      {!!specimen?.notes && <Detail label="Notes" value={specimen.notes} />}
      {collection && <Detail label="Collection" value={collection.name} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 4, marginHorizontal: size.gap - size.gutter },
  side: { flex: 1, alignItems: 'center', gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
