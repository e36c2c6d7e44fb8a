import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { IconAction } from '@/components/controls/IconAction';
import { Screen } from '@/components/controls/Screen';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { distinctTitle, recordTitle } from '@/geology/recordTitle';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { restoreRecord } from '@/hooks/project/useRemoveRecord';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/routes';
import { capitalised, momentLabel } from '@/util/wording';

export function DeletedScreen({ navigation }: ScreenProps<'Deleted'>): ReactElement {
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit, planeNotation } = useSettings();
  const records = useMemo(
    () =>
      project
        .deletedRecords()
        .filter((record) => project.wasDeletedItself(record))
        .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
    [project, revision],
  );

  return (
    <Screen title="Deleted records" onBack={navigation.goBack}>
      <RecordList
        items={records}
        keyOf={(record) => record.id}
        empty={
          <EmptyState message="Nothing has been deleted. What you delete waits here, and can be brought back." />
        }
        renderItem={(record) => {
          const title = recordTitle(record, lengthUnit, planeNotation);
          const parent = project.parentOf(record);
          return (
            <RecordCard
              title={capitalised(title)}
              subtitle={
                parent && !parent.purged
                  ? capitalised(distinctTitle(parent, project, lengthUnit, planeNotation))
                  : undefined
              }
              facts={[{ icon: 'trash-outline', text: momentLabel(record.updatedAt) }]}
              trailing={
                <IconAction
                  icon="arrow-undo"
                  tone="accent"
                  label={`Restore ${title}`}
                  onPress={() => restoreRecord(project, record, lengthUnit)}
                />
              }
            />
          );
        }}
      />
    </Screen>
  );
}
