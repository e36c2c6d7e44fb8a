import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type CardFact, RecordCard } from '@/components/RecordCard';
import { StructureSymbol } from '@/components/StructureSymbol';
import type { Structure } from '@/geology/records';
import { structureFlags } from '@/geology/structureChecks';
import { structureDetails, structureTitle } from '@/geology/structureSummary';
import { lengthLabel } from '@/geology/units';
import { useRecord } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';

export function StructureCard({
  structure,
  onPress,
}: {
  structure: Structure;
  onPress: () => void;
}): ReactElement {
  const hole = useRecord('hole', structure.holeId);
  const { lengthUnit } = useSettings();
  const flags = structureFlags(structure, hole, lengthUnit);
  return (
    <RecordCard
      leading={
        <View style={structure.depthM !== null && styles.depth}>
          <StructureSymbol type={structure.type} />
          {structure.depthM !== null && (
            <AppText variant="label">{lengthLabel(structure.depthM, lengthUnit)}</AppText>
          )}
        </View>
      }
      title={structureTitle(structure, hole)}
      subtitle={structureDetails(structure)}
      facts={flags.map((text): CardFact => ({ icon: 'warning', text, tone: 'warning' }))}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ depth: { minWidth: 62, alignItems: 'center', gap: 4 } });
