import { type ReactElement, useCallback } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { MarkerList } from '@/components/visibility/MarkerList';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';

import { PointCard } from './components/PointCard';

export function PointsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const open = useCallback(
    (pointId: string) => navigation.navigate('PointEditor', { pointId }),
    [navigation],
  );

  return (
    <TabScreen>
      <MarkerList
        kind="point"
        renderItem={(point) => <PointCard point={point} onOpen={open} />}
        empty={<EmptyState icon="location-outline" message="No points yet. Tap + to log the first one." />}
        onAdd={() => navigation.navigate('PointEditor', {})}
      />
    </TabScreen>
  );
}
