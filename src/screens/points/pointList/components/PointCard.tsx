import { memo, type ReactElement } from 'react';

import type { CardFact } from '@/components/records/RecordCard';
import { MarkerCard } from '@/components/visibility/MarkerList/MarkerCard';
import { positionLabel } from '@/coordinates/positionLabel';
import { codesLine } from '@/geology/points/pointText';
import { useChildren, useProjectSettings, useRecords } from '@/hooks/project/useProject';
import type { Point } from '@/records/register';
import { counted } from '@/util/wording';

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
