import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AddButton } from '@/components/controls/AddButton';
import { EmptyState } from '@/components/controls/EmptyState';
import { RecordList } from '@/components/records/RecordList';
import { summariseHole } from '@/geology/holes/holeSummary';
import { type LogRow, runLog } from '@/geology/intervals/runs/runLog';
import { longSlips } from '@/geology/intervals/slips';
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
  const slips = useMemo(() => longSlips(runs, unit), [runs, unit]);
  const summary = summariseHole(runs, { totalDepthM });
  const columns = { unit, withFractures: summary.fracturesPerM !== null };
  // Once the summary has scrolled away, a copy of the headings stays at the top.
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [pastSummary, setPastSummary] = useState(false);

  function renderRow(row: LogRow<Run>): ReactElement {
    if (row.kind === 'run') {
      return (
        <RunRow
          {...row}
          {...columns}
          slip={slips.get(row.run)}
          onPress={() => navigation.navigate('RunEditor', { holeId, runId: row.run.id })}
        />
      );
    }
    const fill = (): void => navigation.navigate('RunEditor', { holeId, gap: row.interval });
    return <NoRunRow {...row} unit={unit} onPress={row.kind === 'gap' ? fill : undefined} />;
  }

  return (
    <View style={styles.fill}>
      <RecordList
        items={rows}
        keyOf={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        gap={2}
        onScroll={({ nativeEvent }) => setPastSummary(nativeEvent.contentOffset.y > summaryHeight + size.gap)}
        header={
          runs.length === 0 ? null : (
            <>
              <View onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
                <SummaryPanel summary={summary} unit={unit} />
              </View>
              <RunColumns {...columns} />
            </>
          )
        }
        empty={<EmptyState icon="layers-outline" message="No runs yet. Tap + to log the first one." />}
      />
      {pastSummary && runs.length > 0 && (
        <View style={styles.headings}>
          <RunColumns {...columns} />
        </View>
      )}
      <AddButton label="New run" onPress={() => navigation.navigate('RunEditor', { holeId })} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headings: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    paddingHorizontal: size.gutter,
    paddingBottom: size.gap,
    backgroundColor: palette.screen,
  },
});
