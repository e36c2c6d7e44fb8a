import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Banner } from '@/components/controls/Banner';
import { EmptyState } from '@/components/controls/EmptyState';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import { Screen } from '@/components/controls/Screen';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { findingsOf, writerOf } from '@/exchange/archive/review';
import { combiningAllWithoutClash } from '@/exchange/conflicts/resolutions';
import { prepareChecks } from '@/geology/projectChecks';
import { distinctTitle } from '@/geology/recordTitle';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useLongJob } from '@/hooks/useLongJob';
import { useSettings } from '@/hooks/useSettings';
import { useWorkedOut } from '@/hooks/useWorkedOut';
import { editorOpener } from '@/navigation/recordEditors';
import type { ScreenProps } from '@/navigation/routes';

import type { AnyRecord } from '@/records/register';
import { notify } from '@/state/notify';
import type { ProgressTick } from '@/util/progress';
import { capitalised, counted, countText, momentLabel } from '@/util/wording';

export function MergeReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit, planeNotation } = useSettings();
  const job = useLongJob();
  const review = useCallback(
    async (tick: ProgressTick) => {
      await prepareChecks(project, lengthUnit, tick);
      return {
        revision,
        findings: findingsOf(project, lengthUnit),
        combinable: combiningAllWithoutClash(project),
      };
    },
    [project, revision, lengthUnit],
  );
  const { result, progress } = useWorkedOut(review);
  // What was worked out before the last change may be listed for a moment, but must not be written.
  const combinable = result?.revision === revision ? result.combinable : [];
  const combinableIds = new Set(combinable.map(({ change }) => change.id));

  const combineAll = (): Promise<void> =>
    job.run('Combining', async (onProgress) => {
      await project.resolve(combinable, onProgress);
      notify.saved(`Combined ${counted(combinable.length, 'record')}, with every change kept`);
    });

  function open(record: AnyRecord): void {
    if (project.disputeOf(record.id)) navigation.navigate('Compare', { recordId: record.id });
    else editorOpener(navigation, record)?.();
  }

  return (
    <Screen
      title="Conflicts and flags"
      onBack={navigation.goBack}
      footer={
        combinable.length > 0 && (
          <>
            {job.failure && <Banner kind="error" message={job.failure} />}
            <ActionButton
              icon="git-merge-outline"
              label={`Combine ${countText(combinable.length)} with no clash`}
              onPress={combineAll}
            />
          </>
        )
      }
    >
      <ProgressDialog {...job.dialog} />
      <RecordList
        items={result?.findings ?? []}
        header={
          progress === undefined ? null : <EmptyState message="Checking the records…" progress={progress} />
        }
        keyOf={({ record }) => record.id}
        empty={
          result && progress === undefined ? (
            <EmptyState icon="checkmark-circle-outline" message="No conflicts, and no flagged records." />
          ) : null
        }
        renderItem={({ record, remarks }) => {
          const parent = project.parentOf(record);
          const facts = remarks.map((text): CardFact => ({ icon: 'flag', tone: 'warning', text }));
          if (combinableIds.has(record.id)) facts.push({ icon: 'git-merge-outline', text: 'No clash' });
          // Two records that clash can look alike in all but who logged them.
          if (!project.disputeOf(record.id))
            facts.push({
              icon: 'phone-portrait-outline',
              text: `${writerOf(project, record)}, ${momentLabel(record.updatedAt)}`,
            });
          return (
            <RecordCard
              title={capitalised(distinctTitle(record, project, lengthUnit, planeNotation))}
              subtitle={
                parent && !parent.purged
                  ? capitalised(distinctTitle(parent, project, lengthUnit, planeNotation))
                  : undefined
              }
              facts={facts}
              onPress={() => open(record)}
            />
          );
        }}
      />
    </Screen>
  );
}
