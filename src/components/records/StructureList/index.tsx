import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { RecordList } from '@/components/records/RecordList';
import { inLogOrder } from '@/geology/structures/structureSummary';
import { useChildren } from '@/hooks/project/useProject';
import type { Structure } from '@/records/register';

import { StructureCard } from './StructureCard';

type Parent = { pointId: string; holeId?: undefined } | { holeId: string; pointId?: undefined };

type Props = Parent & {
  /** Takes over "Add structure", for a parent that has to save itself first. */
  onAdd?: () => void;
  /** Opens the compass. */
  onMeasure?: () => void;
};

/**
 * A point's few structures are plain cards, for a form that scrolls. A hole's hundreds are a
 * virtualised list with a floating add button, which fills a screen that does not.
 */
export function StructureList({ pointId, holeId, onAdd, onMeasure }: Props): ReactElement {
  const navigation = useNavigation();
  const children = useChildren('structure', holeId ?? pointId);
  const structures = useMemo(() => inLogOrder(children), [children]);

  const add = onAdd ?? ((): void => navigation.navigate('StructureEditor', { pointId, holeId }));
  const card = (structure: Structure): ReactElement => (
    <StructureCard
      structure={structure}
      onPress={() => navigation.navigate('StructureEditor', { structureId: structure.id })}
    />
  );
  const stereonetButton =
    structures.length === 0 ? null : (
      <ActionButton
        kind="secondary"
        icon="globe-outline"
        label="Show on stereonet"
        onPress={() => navigation.navigate('Stereonet', { pointId, holeId })}
      />
    );

  if (holeId !== undefined) {
    return (
      <View style={styles.fill}>
        <RecordList
          items={structures}
          keyOf={(structure) => structure.id}
          renderItem={card}
          header={stereonetButton}
          empty={<EmptyState message="No structures in this hole yet. Tap + to log one at its depth." />}
        />
        <AddButton label="Add structure" onPress={add} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {structures.length === 0 && (
        <EmptyState message="No structures here yet. Add bedding, a joint, a fault or a vein." />
      )}
      {structures.map((structure) => (
        <View key={structure.id}>{card(structure)}</View>
      ))}
      {onMeasure && (
        <ActionButton kind="secondary" icon="compass-outline" label="Compass" onPress={onMeasure} />
      )}
      <ActionButton kind="secondary" icon="add" label="Add structure" onPress={add} />
      {stereonetButton}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, stack: { gap: size.gap } });
