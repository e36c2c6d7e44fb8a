import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/AppText';
import { Detail } from '@/components/Detail';
import { ReferencePhoto } from '@/components/ReferencePhoto';
import { Screen } from '@/components/Screen';
import { useRecord } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { scoreText } from '@/similarity/ranking';

export function ComparisonScreen({ navigation, route }: ScreenProps<'Comparison'>): ReactElement {
  const { mediaId, photoId, score } = route.params;
  const own = useRecord('media', mediaId);
  const reference = useRecord('media', photoId);
  const specimen = useRecord('specimen', reference?.ownerId);
  const sides = [
    { label: 'Your photo', file: own?.file },
    { label: 'Reference photo', file: reference?.file },
  ];
  return (
    <Screen scroll title="Compare" onBack={navigation.goBack}>
      <View style={styles.pair}>
        {sides.map(({ label, file }) => (
          <View key={label} style={styles.side}>
            <AppText variant="label" tone="label">
              {label}
            </AppText>
            <ReferencePhoto file={file} label={label} />
          </View>
        ))}
      </View>
      <Detail large label="Score" value={scoreText(score)} />
      <Detail label="Rock name" value={specimen?.rockName ?? ''} />
      {!!specimen?.description && <Detail label="Description" value={specimen.description} />}
      {!!specimen?.notes && <Detail label="Notes" value={specimen.notes} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 4, marginHorizontal: size.gap - size.gutter },
  side: { flex: 1, alignItems: 'center', gap: 6 },
});
