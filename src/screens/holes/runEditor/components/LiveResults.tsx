import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { FieldRow } from '@/components/controls/FieldRow';
import { RqdBar } from '@/components/records/RqdBar';
import {
  measuredPercentages,
  percentLabel,
  roundPct,
  RQD_CLASS_LABELS,
  rqdClassOf,
  type RunMeasures,
  runPercentages,
} from '@/geology/intervals/runs/recovery';

interface ResultProps {
  name: string;
  pct: number | null;
  measuredPct: number | null;
  remark?: string;
}

function Result({ name, pct, measuredPct, remark }: ResultProps): ReactElement {
  // A typo such as 27 for 2.7 must not look like a valid 100%.
  const excess = measuredPct !== null && roundPct(measuredPct) > 100 ? percentLabel(measuredPct) : null;
  return (
    <View accessible role="group" aria-label={`${name} ${percentLabel(pct)}`}>
      <AppText
        variant="label"
        tone={excess ? 'warning' : 'label'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {name} {excess ? `is ${excess}` : (remark ?? '%')}
      </AppText>
      <AppText
        variant="figure"
        tone={excess ? 'warning' : pct === null ? 'hint' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {percentLabel(pct)}
      </AppText>
    </View>
  );
}

/** TCR, SCR and RQD, each in the column of the length that it comes from. */
export function LiveResults({ run }: { run: RunMeasures }): ReactElement {
  const { tcrPct, scrPct, rqdPct } = runPercentages(run);
  const measured = measuredPercentages(run);
  const rqdClass = rqdPct === null ? undefined : RQD_CLASS_LABELS[rqdClassOf(rqdPct)].toLowerCase();
  return (
    <View style={styles.results}>
      <FieldRow>
        <Result name="TCR" pct={tcrPct} measuredPct={measured.tcrPct} />
        <Result name="SCR" pct={scrPct} measuredPct={measured.scrPct} />
        <View>
          <Result name="RQD" pct={rqdPct} measuredPct={measured.rqdPct} remark={rqdClass} />
          <RqdBar rqdPct={rqdPct} height={4} />
        </View>
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  results: {
    marginHorizontal: -size.gutter,
    paddingHorizontal: size.gutter,
    paddingVertical: 4,
    backgroundColor: palette.cardMuted,
  },
});
