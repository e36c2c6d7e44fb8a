import { type ReactElement, useCallback } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { MarkerList } from '@/components/visibility/MarkerList';
import { pointSearchText } from '@/geology/points/pointText';
import { useNameSearch } from '@/hooks/project/useNameSearch';
import { useRecords } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';
import type { Point } from '@/records/register';

import { PointCard } from './components/PointCard';

export function PointsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const points = useRecords('point');
  const customCodes = useRecords('code');
  const textOf = useCallback((point: Point) => pointSearchText(point, customCodes), [customCodes]);
  const search = useNameSearch(points, textOf);
  const open = useCallback(
    (pointId: string) => navigation.navigate('PointEditor', { pointId }),
    [navigation],
  );

  return (
    <TabScreen>
      <MarkerList
        search={search}
        kind="point"
        renderItem={(point) => <PointCard point={point} onOpen={open} />}
        empty={<EmptyState icon="location-outline" message="No points yet. Tap + to log the first one." />}
        onAdd={() => navigation.navigate('PointEditor', {})}
      />
    </TabScreen>
  );
}
