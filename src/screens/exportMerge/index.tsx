import { type ReactElement, useEffect, useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { HandOver } from '@/components/HandOver';
import { HiddenAmong } from '@/components/HiddenAmong';
import { ProgressDialog } from '@/components/ProgressDialog';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { counted } from '@/geology/wording';
import { useLongJob } from '@/hooks/useLongJob';
import { useProject, useProjectRevision } from '@/hooks/useProject';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { type ArchiveScope, countPurgeable, countUnexported, purgeDeleted } from '@/storage/exportLog';

import { MergePreview } from './components/MergePreview';
import { exportProject } from './exportProject';
import { useArchiveImport } from './useArchiveImport';

export function ExportMergeScreen({ navigation }: ScreenProps<'ExportMerge'>): ReactElement {
  const workspace = useWorkspace();
  const project = useProject();
  const revision = useProjectRevision();
  const job = useLongJob();
  const importing = useArchiveImport(job);
  const [[unexported, purgeable], setCounts] = useState([0, 0]);
  useEffect(() => {
    if (!job.busy) void Promise.all([countUnexported(project), countPurgeable(project)]).then(setCounts);
  }, [project, revision, job.busy]);

  const exportAs = (scope: ArchiveScope): Promise<void> =>
    job.run('Writing the archive', async (onProgress) => {
      await workspace.flush();
      await exportProject(project, scope, onProgress);
    });

  async function purge(): Promise<void> {
    const confirmed = await ask({
      title: `Purge ${counted(purgeable, 'deleted record')}?`,
      message:
        'Their content and media leave this device for good. Check first that your last full archive arrived where you sent it.',
      icon: 'trash-outline',
      confirmLabel: 'Purge',
      destructive: true,
    });
    if (!confirmed) return;
    const work = async (onProgress: (fraction: number) => void): Promise<void> => {
      onProgress(0);
      await purgeDeleted(project);
      notify.saved('Purged');
    };
    await job.run('Purging', work, { cancellable: false });
  }

  if (importing.pending) return <MergePreview pending={importing.pending} importing={importing} job={job} />;
  return (
    <Screen
      title="Export/Merge"
      onBack={navigation.goBack}
      scroll
      footer={job.failure && <Banner kind="error" message={job.failure} />}
    >
      <HiddenAmong ids={importing.arrivedIds} where="that arrived" />
      <SectionTitle title="Archive" />
      <AppText tone="label">
        An archive is your only backup. It holds every record, hidden or shown. Send it off this device.
      </AppText>
      {unexported > 0 && <Banner kind="warning" message={`${counted(unexported, 'change')} not exported`} />}
      <ActionButton label="Export full archive" icon="share-outline" onPress={() => exportAs('full')} />
      <ActionButton kind="secondary" label="Export database only" onPress={() => exportAs('database')} />
      {purgeable > 0 && (
        <ActionButton
          kind="secondary"
          icon="trash-outline"
          label={`Purge ${counted(purgeable, 'deleted record')}`}
          onPress={purge}
        />
      )}
      <SectionTitle title="Merge" />
      <AppText tone="label">Bring in another device’s archive. You see a preview first.</AppText>
      <ActionButton label="Choose an archive" icon="document-outline" onPress={importing.choose} />
      <ActionButton
        kind="secondary"
        label="Conflicts and flags"
        icon="git-compare-outline"
        onPress={() => navigation.navigate('Review')}
      />
      <HandOver />
      <ProgressDialog {...job.dialog} />
    </Screen>
  );
}
