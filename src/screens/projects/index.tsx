import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/ActionButton';
import { AddButton } from '@/components/AddButton';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { ProgressDialog } from '@/components/ProgressDialog';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useLongJob } from '@/hooks/useLongJob';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ShelfScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/failure';
import type { ShelfEntry } from '@/storage/projectShelf';

import { MergePreview } from '../exportMerge/components/MergePreview';
import { exportProject } from '../exportMerge/exportProject';
import { useArchiveImport } from '../exportMerge/useArchiveImport';
import { OpenSample } from './components/OpenSample';
import { nameOf, ProjectEntry } from './components/ProjectEntry';
import { ProjectOptions } from './components/ProjectOptions';

/** Fewer projects than this fit on one screen. */
const SEARCH_FROM = 6;

export function ProjectsScreen({ navigation }: ShelfScreenProps<'Projects'>): ReactElement {
  const workspace = useWorkspace();
  const [entries, setEntries] = useState<ShelfEntry[] | null>(null);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ShelfEntry | null>(null);
  const job = useLongJob();
  const importing = useArchiveImport(job);

  const refresh = useCallback(() => {
    workspace.shelf.list().then(setEntries, (cause) => notify.failed(failureText(cause)));
  }, [workspace]);
  useFocusEffect(refresh);

  const create = (): void => navigation.navigate('ProjectEditor', {});
  const open = (id: string): void =>
    void workspace.switchTo(id).catch((cause) => notify.failed(failureText(cause)));
  const wanted = search.trim().toLowerCase();

  async function exportFull(id: string): Promise<boolean> {
    let written = false;
    await job.run('Writing the archive', async (onProgress) => {
      written = await exportProject(await workspace.shelf.open(id), 'full', onProgress);
      await workspace.shelf.close(id);
    });
    refresh();
    return written;
  }

  if (importing.pending) return <MergePreview pending={importing.pending} importing={importing} job={job} />;
  return (
    <Screen
      footer={job.failure && <Banner kind="error" message={job.failure} />}
      title="Projects"
      actions={
        <>
          <IconAction icon="download-outline" label="Import archive" onPress={importing.choose} />
          <IconAction
            icon="help-circle-outline"
            label="Tutorials and manual"
            onPress={() => navigation.navigate('Manual')}
          />
        </>
      }
    >
      <ProgressDialog {...job.dialog} />
      {entries && (entries.length >= SEARCH_FROM || search !== '') && (
        <View style={styles.search}>
          <SearchField label="Search projects" value={search} onChangeText={setSearch} />
        </View>
      )}
      <RecordList
        items={entries?.filter((entry) => nameOf(entry).toLowerCase().includes(wanted)) ?? []}
        keyOf={(entry) => entry.id}
        empty={
          entries?.length === 0 ? (
            <EmptyState icon="folder-open-outline" message="No projects – create or import one">
              <ActionButton label="Create a project" onPress={create} />
              <ActionButton kind="secondary" label="Import an archive" onPress={importing.choose} />
              <OpenSample />
            </EmptyState>
          ) : (
            entries && <EmptyState message="No project has that name." />
          )
        }
        renderItem={(entry) => (
          <ProjectEntry entry={entry} onOpen={() => open(entry.id)} onOptions={() => setChosen(entry)} />
        )}
      />
      <AddButton label="New project" onPress={create} />
      {chosen && (
        <ProjectOptions
          entry={chosen}
          onClose={() => setChosen(null)}
          onEdit={() => navigation.navigate('ProjectEditor', { projectId: chosen.id })}
          onChanged={refresh}
          onExport={() => exportFull(chosen.id)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });
