import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { Screen } from '@/components/controls/Screen';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { findingsOf, writerOf } from '@/exchange/archive/review';
import { recordTitle } from '@/geology/recordTitle';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import type { ScreenProps } from '@/navigation/routes';

import type { AnyRecord } from '@/records/register';
import { capitalised, momentLabel } from '@/util/wording';

export function MergeReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit } = useSettings();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
  const findings = useMemo(() => findingsOf(project, lengthUnit), [project, revision, lengthUnit]);

  function open(record: AnyRecord): void {
    if (project.disputeOf(record.id)) navigation.navigate('Compare', { recordId: record.id });
    else editorOpener(navigation, record)?.();
  }

  return (
    <Screen title="Conflicts and flags" onBack={navigation.goBack}>
      <RecordList
        items={findings}
        keyOf={({ record }) => record.id}
        empty={<EmptyState icon="checkmark-circle-outline" message="No conflicts, and no flagged records." />}
        renderItem={({ record, remarks }) => {
          const parent = project.parentOf(record);
          const facts = remarks.map((text): CardFact => ({ icon: 'flag', tone: 'warning', text }));
          // Two records that clash can look alike in all but who logged them.
          if (!project.disputeOf(record.id))
            facts.push({
              icon: 'phone-portrait-outline',
              text: `${writerOf(project, record)}, ${momentLabel(record.updatedAt)}`,
            });
          return (
            <RecordCard
              title={capitalised(recordTitle(record, lengthUnit))}
              subtitle={parent && !parent.purged ? capitalised(recordTitle(parent, lengthUnit)) : undefined}
              facts={facts}
              onPress={() => open(record)}
            />
          );
        }}
      />
    </Screen>
  );
}
