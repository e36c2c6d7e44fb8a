import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { MarkerList } from '@/components/visibility/MarkerList';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';

import { HoleCard } from './components/HoleCard';

export function HolesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const open = useCallback((holeId: string) => navigation.navigate('HoleLog', { holeId }), [navigation]);
  return (
    <TabScreen>
      <MarkerList
        kind="hole"
        renderItem={(hole) => <HoleCard hole={hole} onOpen={open} />}
        empty={
          <EmptyState
            icon="layers-outline"
            message="No drillholes yet. Tap + to add one, or import planned collars from a table."
          >
            <ActionButton
              kind="secondary"
              label="Import collars"
              onPress={() => navigation.navigate('Tables')}
            />
          </EmptyState>
        }
        onAdd={() => navigation.navigate('HoleEditor', {})}
      />
    </TabScreen>
  );
}
