import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { StructureSymbol } from '@/components/records/StructureSymbol';
import { lineSlip, structureFlags } from '@/geology/structures/structureChecks';
import { structureDetails, structureTitle } from '@/geology/structures/structureSummary';
import { useRecord } from '@/hooks/project/useProject';
import { useSurveyedHole } from '@/hooks/project/useSurveyedHole';
import { useSettings } from '@/hooks/useSettings';
import type { Structure } from '@/records/register';
import { lengthLabel } from '@/util/units';

export function StructureCard({
  structure,
  onPress,
}: {
  structure: Structure;
  onPress: () => void;
}): ReactElement {
  const hole = useRecord('hole', structure.holeId);
  const surveyedHole = useSurveyedHole(structure.holeId);
  const { lengthUnit, planeNotation } = useSettings();
  const flags = structureFlags(structure, hole, lengthUnit).concat(lineSlip(structure, surveyedHole) ?? []);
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
      title={structureTitle(structure, surveyedHole, planeNotation)}
      subtitle={structureDetails(structure, planeNotation)}
      facts={flags.map((text): CardFact => ({ icon: 'warning', text, tone: 'warning' }))}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ depth: { minWidth: 62, alignItems: 'center', gap: 4 } });
