import { type ReactElement, useCallback } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { MarkerList } from '@/components/MarkerList';
import { pointSearchText } from '@/geology/pointText';
import type { Point } from '@/geology/records';
import { useNameSearch } from '@/hooks/useNameSearch';
import { useRecords } from '@/hooks/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';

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
