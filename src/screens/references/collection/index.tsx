import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { WordAction } from '@/components/controls/WordAction';
import { ReferencePhoto } from '@/components/media/ReferencePhoto';
import { RecordCard } from '@/components/records/RecordCard';
import { SearchableList } from '@/components/records/SearchableList';
import { photosOf, specimenText } from '@/geology/media/specimens';
import { useCloseWhenDeleted } from '@/hooks/project/useCloseWhenDeleted';
import { useNameSearch } from '@/hooks/project/useNameSearch';
import { useChildren, useProject, useRecord, useRecords } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { counted } from '@/util/wording';
import { FileJob } from '../collectionList/components/FileJob';
import { useCollectionFiles } from '../collectionList/useCollectionFiles';

export function CollectionScreen({ navigation, route }: ScreenProps<'Collection'>): ReactElement {
  const { collectionId } = route.params;
  const project = useProject();
  const collection = useRecord('collection', collectionId);
  const specimens = useChildren('specimen', collectionId);
  const media = useRecords('media');
  const named = useMemo(
    () => specimens.map((specimen) => ({ ...specimen, name: specimen.rockName })),
    [specimens],
  );
  const search = useNameSearch<(typeof named)[number]>(named, specimenText);
  const { job, exportOne } = useCollectionFiles();
  useCloseWhenDeleted(!collection);

  return (
    <Screen
      title={collection?.name ?? ''}
      onBack={navigation.goBack}
      actions={
        <IconAction
          icon="create-outline"
          label="Edit collection"
          onPress={() => navigation.navigate('CollectionEditor', { collectionId })}
        />
      }
    >
      <FileJob job={job} whenFailed="Not exported" />
      <SearchableList
        search={search}
        total={specimens.length}
        noun="specimen"
        extraData={media}
        tools={
          <WordAction
            icon="share-outline"
            label="Export collection"
            onPress={() => collection && exportOne(collection)}
          />
        }
        empty={
          <EmptyState
            icon="diamond-outline"
            message="No specimens yet. Tap the plus to add a known rock and its photos."
          />
        }
        renderItem={({ id, rockName, description }) => {
          const photos = photosOf(project, id);
          return (
            <RecordCard
              title={rockName}
              subtitle={description}
              leading={<ReferencePhoto file={photos[0]?.file} />}
              facts={[{ icon: 'camera-outline', text: counted(photos.length, 'photo') }]}
              onPress={() => navigation.navigate('SpecimenEditor', { collectionId, specimenId: id })}
            />
          );
        }}
      />
      <AddButton
        label="New specimen"
        onPress={() => navigation.navigate('SpecimenEditor', { collectionId })}
      />
    </Screen>
  );
}
