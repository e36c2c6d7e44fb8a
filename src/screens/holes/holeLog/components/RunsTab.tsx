import { type ReactElement, useMemo } from 'react';

import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { RecordList } from '@/components/records/RecordList';
import { summariseHole } from '@/geology/holes/holeSummary';
import { type LogRow, runLog } from '@/geology/intervals/runs/runLog';
import { useChildren, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { Run } from '@/records/register';

import { NoRunRow } from './NoRunRow';
import { RunColumns, RunRow } from './RunRow';
import { SummaryPanel } from './SummaryPanel';

const keyOf = (row: LogRow<Run>): string =>
  row.kind === 'run' ? row.run.id : `${row.kind} ${row.interval.fromM}`;
const kindOf = (row: LogRow<Run>): string => row.kind;

export function RunsTab({ holeId }: { holeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { lengthUnit: unit } = useSettings();
  const totalDepthM = useRecord('hole', holeId)?.totalDepthM ?? null;
  const runs = useChildren('run', holeId);
  const rows = useMemo(() => runLog(runs, { totalDepthM }), [runs, totalDepthM]);

  function renderRow(row: LogRow<Run>): ReactElement {
    if (row.kind === 'run') {
      return (
        <RunRow
          {...row}
          unit={unit}
          onPress={() => navigation.navigate('RunEditor', { holeId, runId: row.run.id })}
        />
      );
    }
    const fill = (): void => navigation.navigate('RunEditor', { holeId, gap: row.interval });
    return <NoRunRow {...row} unit={unit} onPress={row.kind === 'gap' ? fill : undefined} />;
  }

  return (
    <>
      <RecordList
        items={rows}
        keyOf={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        gap={2}
        header={
          runs.length === 0 ? null : (
            <>
              <SummaryPanel summary={summariseHole(runs, { totalDepthM })} unit={unit} />
              <RunColumns unit={unit} />
            </>
          )
        }
        empty={<EmptyState icon="layers-outline" message="No runs yet. Tap + to log the first one." />}
      />
      <AddButton label="New run" onPress={() => navigation.navigate('RunEditor', { holeId })} />
    </>
  );
}
