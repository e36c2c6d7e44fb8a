import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AddButton } from '@/components/AddButton';
import { EmptyState } from '@/components/EmptyState';
import { RecordCard } from '@/components/RecordCard';
import { SearchableList } from '@/components/SearchableList';
import type { Collection } from '@/geology/records';
import { counted } from '@/geology/wording';
import { useNameSearch } from '@/hooks/useNameSearch';
import { useRecords } from '@/hooks/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';

export function ReferencesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const collections = useRecords('collection');
  const specimens = useRecords('specimen');
  const rocksIn = useCallback(
    (id: string) =>
      specimens.filter(({ collectionId }) => collectionId === id).map(({ rockName }) => rockName),
    [specimens],
  );
  const textOf = useCallback(({ id, name }: Collection) => [name, ...rocksIn(id)].join(' '), [rocksIn]);
  const search = useNameSearch(collections, textOf);
  const create = (): void => navigation.navigate('CollectionEditor', {});

  return (
    <TabScreen>
      <SearchableList
        search={search}
        total={collections.length}
        noun="collection"
        extraData={specimens}
        empty={
          <EmptyState
            icon="albums-outline"
            message="No reference collections yet. Keep photos of known rocks here, to compare field photos with."
          >
            <ActionButton label="Create a collection" onPress={create} />
          </EmptyState>
        }
        renderItem={({ id, name }) => (
          <RecordCard
            title={name}
            subtitle={rocksIn(id).slice(0, 8).join(', ')}
            facts={[{ icon: 'diamond-outline', text: counted(rocksIn(id).length, 'specimen') }]}
            onPress={() => navigation.navigate('Collection', { collectionId: id })}
          />
        )}
      />
      <AddButton label="New collection" onPress={create} />
    </TabScreen>
  );
}
