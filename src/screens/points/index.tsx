import { type ReactElement, useCallback } from 'react';

import { AddButton } from '@/components/AddButton';
import { EmptyState } from '@/components/EmptyState';
import { SearchableList } from '@/components/SearchableList';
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
      <SearchableList
        search={search}
        total={points.length}
        noun="point"
        renderItem={(point) => <PointCard point={point} onOpen={open} />}
        empty={<EmptyState icon="location-outline" message="No points yet. Tap + to log the first one." />}
      />
      <AddButton label="New point" onPress={() => navigation.navigate('PointEditor', {})} />
    </TabScreen>
  );
}
