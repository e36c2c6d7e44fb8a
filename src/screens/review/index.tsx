import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { RecordCard } from '@/components/RecordCard';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { findingsOf } from '@/exchange/archive/review';
import type { AnyRecord } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';
import { capitalised } from '@/geology/wording';
import { useProject, useProjectRevision } from '@/hooks/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit } = useSettings();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
  const findings = useMemo(() => findingsOf(project, lengthUnit), [project, revision, lengthUnit]);

  function open(record: AnyRecord): void {
    const { id, kind } = record;
    const site = project.parentOf(record) ?? record;
    if (project.disputeOf(id)) navigation.navigate('Compare', { recordId: id });
    else if (kind === 'hole') navigation.navigate('HoleEditor', { holeId: id });
    else if (kind === 'run') navigation.navigate('RunEditor', { holeId: site.id, runId: id });
    else if (site.kind === 'hole') navigation.navigate('HoleLog', { holeId: site.id });
    else navigation.navigate('PointEditor', { pointId: site.id });
  }

  return (
    <Screen title="Conflicts and flags" onBack={navigation.goBack}>
      <RecordList
        items={findings}
        keyOf={({ record }) => record.id}
        empty={<EmptyState icon="checkmark-circle-outline" message="No conflicts, and no flagged records." />}
        renderItem={({ record, remarks }) => {
          const parent = project.parentOf(record);
          return (
            <RecordCard
              title={capitalised(recordTitle(record, lengthUnit))}
              subtitle={parent && !parent.purged ? capitalised(recordTitle(parent, lengthUnit)) : undefined}
              facts={remarks.map((text) => ({ icon: 'flag', tone: 'warning', text }))}
              onPress={() => open(record)}
            />
          );
        }}
      />
    </Screen>
  );
}
