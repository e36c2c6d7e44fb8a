import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Screen } from '@/components/controls/Screen';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { StorageRiskBanner } from '@/components/records/StorageRiskBanner';
import { HiddenAmong } from '@/components/visibility/HiddenAmong';
import { absentFiles } from '@/exchange/archive/copyFiles';
import { disputesOf } from '@/exchange/archive/review';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useWorkspace } from '@/hooks/project/useWorkspace';
import { useLongJob } from '@/hooks/useLongJob';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { type ArchiveScope, countUnexported } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import { countPurgeable, purgeDeleted } from '@/storage/project/purge';
import type { OnProgress } from '@/util/progress';
import { counted } from '@/util/wording';
import { HandOver } from './components/HandOver';

import { MergePreview } from './components/MergePreview';
import { exportProject } from './exportProject';
import { useArchiveImport } from './useArchiveImport';

const NO_COUNTS = { unexported: 0, purgeable: 0, absent: 0 };

async function countsOf(project: OpenProject): Promise<typeof NO_COUNTS> {
  return {
    unexported: await countUnexported(project),
    purgeable: await countPurgeable(project),
    absent: (await absentFiles([...project.all('media'), ...project.all('layer')], project)).length,
  };
}

export function ExportMergeScreen({ navigation }: ScreenProps<'ExportMerge'>): ReactElement {
  const workspace = useWorkspace();
  const project = useProject();
  const revision = useProjectRevision();
  const job = useLongJob();
  const importing = useArchiveImport(job);
  const [{ unexported, purgeable, absent }, setCounts] = useState(NO_COUNTS);
  const focused = useIsFocused();
  const conflicts = disputesOf(project).length;
  useEffect(() => {
    if (focused && !job.busy) void countsOf(project).then(setCounts);
  }, [project, revision, focused, job.busy]);

  const flushed = (): Promise<OpenProject> => workspace.flush().then(() => project);
  const exportAs = (scope: ArchiveScope): void => void exportProject(flushed, scope, job);

  async function purge(): Promise<void> {
    const confirmed = await ask({
      title: `Purge ${counted(purgeable, 'deleted record')}?`,
      message:
        'They leave this device for good, with their media and all else in them. Check first that your last full archive arrived where you sent it.',
      icon: 'trash-outline',
      confirmLabel: 'Purge',
      destructive: true,
    });
    if (!confirmed) return;
    const work = async (onProgress: OnProgress): Promise<void> => {
      await purgeDeleted(project, onProgress);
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
      <StorageRiskBanner />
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
      {conflicts > 0 && <Banner kind="warning" message={`${counted(conflicts, 'conflict')} to resolve`} />}
      {absent > 0 && (
        <Banner
          message={`This device lacks ${counted(absent, 'media file')}. Merge a full archive, with all its parts.`}
        />
      )}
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
