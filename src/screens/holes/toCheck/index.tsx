import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/controls/EmptyState';
import { type CardFact, RecordCard } from '@/components/records/RecordCard';
import { RecordList } from '@/components/records/RecordList';
import { recordTitle } from '@/geology/recordTitle';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { editorOpener } from '@/navigation/recordEditors';
import { useAppNavigation } from '@/navigation/routes';
import type { AnyRecord } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { lengthLabel } from '@/util/units';
import { capitalised } from '@/util/wording';

import { useToCheck } from './useToCheck';

/** A hole's faults and likely slips, one card to a record. It fills a tab of the log. */
export function ToCheck({ holeId }: { holeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const project = useProject();
  const { lengthUnit: unit } = useSettings();
  const items = useToCheck(holeId);
  const byRecord = useMemo(() => Array.from(groupBy(items, ({ record }) => record)), [items]);

  function open(record: AnyRecord): void {
    if (project.disputeOf(record.id)) navigation.navigate('Compare', { recordId: record.id });
    else editorOpener(navigation, record)?.();
  }

  return (
    <RecordList
      items={byRecord}
      keyOf={([record]) => record.id}
      renderItem={([record, flags]) => {
        // The other kinds have their depth in their title.
        const { depthM } = flags[0];
        const named = (record.kind === 'sample' || record.kind === 'coreBox') && depthM !== null;
        return (
          <RecordCard
            title={capitalised(recordTitle(record, unit)) + (named ? ` at ${lengthLabel(depthM, unit)}` : '')}
            facts={flags.map(({ message, faulty }): CardFact =>
              faulty
                ? { icon: 'flag', tone: 'error', text: message }
                : { icon: 'warning', tone: 'warning', text: message },
            )}
            onPress={() => open(record)}
          />
        );
      }}
      empty={<EmptyState icon="checkmark-circle-outline" message="Nothing to check in this hole." />}
    />
  );
}
