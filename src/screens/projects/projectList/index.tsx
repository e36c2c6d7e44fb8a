import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AddButton } from '@/components/controls/AddButton';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Screen } from '@/components/controls/Screen';
import { SearchField } from '@/components/form/SearchField';
import { RecordList } from '@/components/records/RecordList';
import { StorageRiskBanner } from '@/components/records/StorageRiskBanner';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import { useLongJob } from '@/hooks/useLongJob';
import type { ProjectListScreenProps } from '@/navigation/routes';

import { MergePreview } from '@/screens/exchange/exportMerge/components/MergePreview';
import { exportProject } from '@/screens/exchange/exportMerge/exportProject';
import { useArchiveImport } from '@/screens/exchange/exportMerge/useArchiveImport';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';
import type { ProjectListing } from '@/storage/project/projectLibrary';
import { OpenDemo } from './components/OpenDemo';
import { nameOf, ProjectEntry } from './components/ProjectEntry';
import { ProjectOptions } from './components/ProjectOptions';

/** Fewer projects than this fit on one screen. */
const SEARCH_FROM = 6;

export function ProjectsScreen({ navigation }: ProjectListScreenProps<'Projects'>): ReactElement {
  const workspace = useWorkspace();
  const [entries, setEntries] = useState<ProjectListing[] | null>(null);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ProjectListing | null>(null);
  const job = useLongJob();
  const importing = useArchiveImport(job);

  const refresh = useCallback(() => {
    workspace.library.list().then(setEntries, (cause) => notify.failed(failureText(cause)));
  }, [workspace]);
  useFocusEffect(refresh);

  const create = (): void => navigation.navigate('ProjectEditor', {});
  const open = (id: string): Promise<void> =>
    job.run('Opening the project', (onProgress) => workspace.switchTo(id, onProgress), {
      cancellable: false,
    });
  const wanted = search.trim().toLowerCase();

  async function exportFull(id: string): Promise<boolean> {
    const sent = await exportProject(() => workspace.library.open(id), 'full', job);
    // If it could not be opened, the job has said why.
    await workspace.library.close(id).catch(() => undefined);
    refresh();
    return sent;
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
      <StorageRiskBanner style={styles.aboveList} />
      {entries && (entries.length >= SEARCH_FROM || search !== '') && (
        <View style={styles.aboveList}>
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
              <OpenDemo />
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

const styles = StyleSheet.create({ aboveList: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });
