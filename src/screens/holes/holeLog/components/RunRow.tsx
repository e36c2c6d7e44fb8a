import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { LogRow } from '@/components/records/LogRow';
import { RqdBar } from '@/components/records/RqdBar';
import { intervalLabel } from '@/geology/intervals/intervals';
import { fracturesPerM, frequencyText } from '@/geology/intervals/runs/fractures';
import {
  percentLabel,
  RQD_CLASS_LABELS,
  rqdClassOf,
  rqdLabel,
  runPercentages,
} from '@/geology/intervals/runs/recovery';
import { blocksSaving, type RunFlag, runFlagLabel } from '@/geology/intervals/runs/runFlags';
import { useDisputeText } from '@/hooks/project/useDispute';
import type { Run } from '@/records/register';
import { lengthText, type LengthUnit } from '@/util/units';

interface Columns {
  unit: LengthUnit;
  withFractures: boolean;
}

interface Props extends Columns {
  run: Run;
  flags: RunFlag[];
  slip?: string;
  onPress: () => void;
}

// The columns are a table's, which larger text would push out of line.
const CELL = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

export function RunColumns({ unit, withFractures }: Columns): ReactElement {
  const heading = { ...CELL, variant: 'meta', tone: 'label' } as const;
  return (
    <View aria-hidden style={[styles.columns, styles.headings]}>
      <AppText {...heading} style={styles.depth}>
        Depth, {unit}
      </AppText>
      <AppText {...heading} style={styles.percent}>
        TCR
      </AppText>
      <AppText {...heading} style={styles.percent}>
        SCR
      </AppText>
      <AppText {...heading} style={styles.rqd}>
        RQD, %
      </AppText>
      {withFractures && (
        <AppText {...heading} style={styles.percent}>
          FF/{unit}
        </AppText>
      )}
    </View>
  );
}

export function RunRow({ run, flags, slip, unit, withFractures, onPress }: Props): ReactElement {
  const { tcrPct, scrPct, rqdPct } = runPercentages(run);
  const [tcr, scr] = [percentLabel(tcrPct), percentLabel(scrPct)];
  const perM = fracturesPerM(run);
  const dispute = useDisputeText(run.id);
  const remarks = [
    ...flags.map((flag) => ({ message: runFlagLabel(flag, unit), faulty: blocksSaving(flag) })),
    ...[slip, dispute].flatMap((message) => (message ? { message, faulty: false } : [])),
  ];
  const spoken = [
    `Run ${intervalLabel(run, unit)}`,
    `TCR ${tcr}`,
    `SCR ${scr}`,
    rqdLabel(rqdPct),
    ...(perM === null ? [] : [`${frequencyText(perM, unit)} fractures per ${unit}`]),
  ];
  return (
    <LogRow spoken={spoken} remarks={remarks} onPress={onPress}>
      <View style={styles.columns}>
        <View style={styles.depth}>
          <AppText {...CELL} variant="strong">
            {lengthText(run.fromM, unit)}
          </AppText>
          <AppText {...CELL} variant="label" tone="label">
            {lengthText(run.toM, unit)}
          </AppText>
        </View>
        <AppText {...CELL} style={styles.percent}>
          {tcr}
        </AppText>
        <AppText {...CELL} style={styles.percent}>
          {scr}
        </AppText>
        <View style={styles.rqd}>
          <View style={styles.rqdText}>
            <AppText {...CELL} variant="strong" style={styles.whole}>
              {percentLabel(rqdPct)}
            </AppText>
            <AppText {...CELL} variant="meta" tone="label" style={styles.shrink}>
              {rqdPct === null ? '' : RQD_CLASS_LABELS[rqdClassOf(rqdPct)]}
            </AppText>
          </View>
          <RqdBar rqdPct={rqdPct} />
        </View>
        {withFractures && (
          <AppText {...CELL} style={styles.percent}>
            {frequencyText(perM, unit)}
          </AppText>
        )}
      </View>
    </LogRow>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  headings: { marginBottom: -6 },
  depth: { flex: 3.2, gap: 2 },
  percent: { flex: 2, textAlign: 'right' },
  rqd: { flex: 4.7, marginLeft: size.gap, gap: 4 },
  rqdText: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 4 },
  whole: { flexShrink: 0 },
  shrink: { flexShrink: 1 },
});
