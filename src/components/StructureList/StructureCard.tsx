import type { ReactElement } from 'react';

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
  const depth = structure.depthM === null ? '' : `${lengthLabel(structure.depthM, lengthUnit)} · `;
  const flags = structureFlags(structure, hole, lengthUnit);
  return (
    <RecordCard
      leading={<StructureSymbol type={structure.type} />}
      title={depth + structureTitle(structure, hole)}
      subtitle={structureDetails(structure)}
      facts={flags.map((text): CardFact => ({ icon: 'warning', text, tone: 'warning' }))}
      onPress={onPress}
    />
  );
}
