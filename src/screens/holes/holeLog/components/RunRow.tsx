import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { RqdBar } from '@/components/records/RqdBar';
import { intervalLabel } from '@/geology/intervals/intervals';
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

interface Props {
  run: Run;
  flags: RunFlag[];
  unit: LengthUnit;
  onPress: () => void;
}

// The columns are a table's, which larger text would push out of line.
const CELL = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

export function RunColumns({ unit }: { unit: LengthUnit }): ReactElement {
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
    </View>
  );
}

export function RunRow({ run, flags, unit, onPress }: Props): ReactElement {
  const { tcrPct, scrPct, rqdPct } = runPercentages(run);
  const [tcr, scr] = [percentLabel(tcrPct), percentLabel(scrPct)];
  const remarks = flags.map((flag) => runFlagLabel(flag, unit));
  const dispute = useDisputeText(run.id);
  if (dispute) remarks.push(dispute);
  const spoken = [
    `Run ${intervalLabel(run, unit)}`,
    `TCR ${tcr}`,
    `SCR ${scr}`,
    rqdLabel(rqdPct),
    ...remarks,
  ];
  return (
    <Tappable aria-label={spoken.join(', ')} onPress={onPress} style={styles.row}>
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
      </View>
      {remarks.map((remark, index) => {
        const [icon, tone] =
          index < flags.length && blocksSaving(flags[index])
            ? (['flag', 'error'] as const)
            : (['warning', 'warning'] as const);
        return (
          <View key={index} style={styles.flag}>
            <Icon name={icon} size={14} tone={tone} />
            <AppText variant="label" tone={tone} style={styles.shrink}>
              {remark}
            </AppText>
          </View>
        );
      })}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingVertical: 8,
    justifyContent: 'center',
    gap: 6,
    borderRadius: 4,
    backgroundColor: palette.card,
  },
  columns: { paddingHorizontal: size.gap, flexDirection: 'row', alignItems: 'center', gap: 4 },
  headings: { marginBottom: -6 },
  depth: { flex: 2.8, gap: 2 },
  percent: { flex: 2, textAlign: 'right' },
  rqd: { flex: 4.6, marginLeft: size.gutter, gap: 4 },
  rqdText: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 4 },
  flag: { paddingHorizontal: size.gap, flexDirection: 'row', alignItems: 'center', gap: 6 },
  whole: { flexShrink: 0 },
  shrink: { flexShrink: 1 },
});
