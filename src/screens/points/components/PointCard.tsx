import { memo, type ReactElement } from 'react';

import { MarkerCard } from '@/components/MarkerList/MarkerCard';
import type { CardFact } from '@/components/RecordCard';
import { positionLabel } from '@/coordinates/positionLabel';
import { codesLine } from '@/geology/pointText';
import type { Point } from '@/geology/records';
import { counted } from '@/geology/wording';
import { useChildren, useProjectSettings, useRecords } from '@/hooks/useProject';

interface Props {
  point: Point;
  onOpen: (pointId: string) => void;
}

export const PointCard = memo(function PointCard({ point, onOpen }: Props): ReactElement {
  const system = useProjectSettings();
  const customCodes = useRecords('code');
  const structures = useChildren('structure', point.id).length;

  const facts: CardFact[] = [
    {
      icon: point.source === 'gps' ? 'locate-outline' : 'location-outline',
      text: positionLabel(point, system),
    },
  ];
  if (structures > 0) {
    facts.push({ icon: 'compass-outline', text: counted(structures, 'structure') });
  }
  return (
    <MarkerCard
      marker={point}
      subtitle={codesLine(point, customCodes) || point.description}
      facts={facts}
      onOpen={() => onOpen(point.id)}
    />
  );
});
