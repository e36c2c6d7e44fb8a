import { type ReactElement, useCallback, useMemo } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { WordAction } from '@/components/controls/WordAction';
import { RecordCard } from '@/components/records/RecordCard';
import { SearchableList } from '@/components/records/SearchableList';
import { rockNamesByCollection } from '@/geology/media/specimens';
import { useNameSearch } from '@/hooks/project/useNameSearch';
import { useRecords } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import { TabScreen } from '@/navigation/TabScreen';
import type { Collection } from '@/records/register';
import { counted } from '@/util/wording';

import { FileJob } from './components/FileJob';
import { useCollectionFiles } from './useCollectionFiles';

export function ReferencesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const collections = useRecords('collection');
  const specimens = useRecords('specimen');
  const rocks = useMemo(() => rockNamesByCollection(specimens), [specimens]);
  const textOf = useCallback(
    ({ id, name }: Collection) => `${name} ${rocks.get(id)?.join(' ') ?? ''}`,
    [rocks],
  );
  const search = useNameSearch(collections, textOf);
  const { job, importOne } = useCollectionFiles();
  const create = (): void => navigation.navigate('CollectionEditor', {});

  return (
    <TabScreen>
      <FileJob job={job} whenFailed="Not imported" />
      <SearchableList
        search={search}
        total={collections.length}
        noun="collection"
        extraData={specimens}
        tools={<WordAction icon="download-outline" label="Import a collection" onPress={importOne} />}
        empty={
          <EmptyState
            icon="albums-outline"
            message="No reference collections yet. Keep photos of known rocks here, to compare field photos with."
          >
            <ActionButton label="Create a collection" onPress={create} />
            <ActionButton kind="secondary" label="Import a collection" onPress={importOne} />
          </EmptyState>
        }
        renderItem={({ id, name }) => (
          <RecordCard
            title={name}
            subtitle={rocks.get(id)?.slice(0, 8).join(', ')}
            facts={[{ icon: 'diamond-outline', text: counted(rocks.get(id)?.length ?? 0, 'specimen') }]}
            onPress={() => navigation.navigate('Collection', { collectionId: id })}
          />
        )}
      />
      <AddButton label="New collection" onPress={create} />
    </TabScreen>
  );
}
