import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { RecordCard } from '@/components/records/RecordCard';
import { writerOf } from '@/exchange/archive/review';
import { useForkedVersions } from '@/hooks/project/useDispute';
import { useProject } from '@/hooks/project/useProject';
import { sidesOf } from '@/records/versions';
import type { Marker } from '@/visibility/view';

/** The other devices' versions of a point or hole in conflict, as rows beneath its own. */
export function ConflictingVersions({ id }: { id: string }): ReactElement[] {
  const navigation = useNavigation();
  const project = useProject();
  const heads = useForkedVersions(id);
  return sidesOf(heads)
    .slice(1)
    .map(([side]) => (
      <View key={side.version} style={styles.row}>
        <RecordCard
          title={`${(side as Marker).name} (${writerOf(project, side)})`}
          facts={[{ icon: 'git-compare-outline', tone: 'warning', text: 'Other version. Tap to compare' }]}
          onPress={() => navigation.navigate('Compare', { recordId: id })}
        />
      </View>
    ));
}

const styles = StyleSheet.create({ row: { marginTop: size.gap } });
