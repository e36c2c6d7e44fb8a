import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import type { CardFact } from '@/components/records/RecordCard';
import { RqdBar } from '@/components/records/RqdBar';
import { MarkerCard } from '@/components/visibility/MarkerList/MarkerCard';
import { collarLabel } from '@/geology/holes/holeGeometry';
import {
  type HoleSummary,
  LOGGING_STATE_LABELS,
  type LoggingState,
  summariseHole,
} from '@/geology/holes/holeSummary';
import { rqdLabel } from '@/geology/intervals/runs/recovery';
import { countFaultyRuns } from '@/geology/intervals/runs/runFlags';
import { useChildren } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { Hole } from '@/records/register';
import { lengthLabel, type LengthUnit } from '@/util/units';
import { counted } from '@/util/wording';

const STATE_LOOKS: Record<LoggingState, Required<Omit<CardFact, 'text'>>> = {
  noRuns: { icon: 'ellipse-outline', tone: 'hint' },
  partlyLogged: { icon: 'contrast', tone: 'secondAccent' },
  complete: { icon: 'checkmark-circle', tone: 'accent' },
  hasGaps: { icon: 'remove-circle', tone: 'warning' },
};

function factsOf({ runCount, loggedM, gaps }: HoleSummary, faultyRuns: number, unit: LengthUnit): CardFact[] {
  if (runCount === 0) return [{ icon: 'layers-outline', text: 'No runs yet' }];
  const facts: CardFact[] = [{ icon: 'layers-outline', text: `${lengthLabel(loggedM, unit)} logged` }];
  if (gaps.length > 0) {
    facts.push({
      icon: 'remove-circle',
      tone: 'warning',
      text: counted(gaps.length, 'gap'),
    });
  }
  if (faultyRuns > 0) {
    facts.push({
      icon: 'flag',
      tone: 'error',
      text: `${counted(faultyRuns, 'run')} to check`,
    });
  }
  return facts;
}

interface Props {
  hole: Hole;
  onOpen: (holeId: string) => void;
}

export const HoleCard = memo(function HoleCard({ hole, onOpen }: Props): ReactElement {
  const { lengthUnit } = useSettings();
  const runs = useChildren('run', hole.id);
  const summary = summariseHole(runs, hole);
  return (
    <MarkerCard
      marker={hole}
      subtitle={collarLabel(hole, lengthUnit)}
      status={{ ...STATE_LOOKS[summary.state], text: LOGGING_STATE_LABELS[summary.state] }}
      facts={factsOf(summary, countFaultyRuns(runs, hole), lengthUnit)}
      onOpen={() => onOpen(hole.id)}
    >
      {summary.runCount > 0 && (
        <View style={styles.rqd}>
          <AppText variant="label" style={styles.rqdText}>
            {rqdLabel(summary.rqdPct)}
          </AppText>
          <View style={styles.bar}>
            <RqdBar rqdPct={summary.rqdPct} />
          </View>
        </View>
      )}
    </MarkerCard>
  );
});

const styles = StyleSheet.create({
  rqd: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rqdText: { minWidth: 128 },
  bar: { flex: 1 },
});
