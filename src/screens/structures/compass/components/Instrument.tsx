import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { EmptyState } from '@/components/controls/EmptyState';
import { WordAction } from '@/components/controls/WordAction';
import { type CompassDoubt, type CompassReading, readingOf } from '@/geology/structures/compass';
import { DIRECTION_NAMES, planeLabel, type PlaneNotation } from '@/geology/structures/orientation';

import { useMeasurement } from '../useMeasurement';
import { Dial } from './Dial';

const DOUBTS: Record<CompassDoubt, string> = {
  interference: 'Magnetic interference. Move away from hammers, vehicles, magnetic cases and magnetic rock.',
  calibration: 'The compass needs calibrating. Swing the phone in a figure of eight, away from metal.',
  unsteady: 'The reading wandered during the average. Hold the phone still, and measure again.',
};

interface Props {
  on: boolean;
  declinationDeg: number | null;
  expectedMicrotesla?: number;
  planeNotation: PlaneNotation;
  onAccept: (reading: CompassReading) => void;
  onType: () => void;
  /** Drawn under the reading. */
  children?: ReactNode;
}

/** The only part of the screen that re-renders at each sensor reading. */
export function Instrument(props: Props): ReactElement {
  const { on, declinationDeg, expectedMicrotesla, planeNotation, onAccept, onType, children } = props;
  const { plane, doubts, secondsLeft, held, missing, average, release } = useMeasurement(
    on,
    expectedMicrotesla,
  );
  const reading = plane && declinationDeg !== null ? readingOf(plane, declinationDeg) : null;
  const shown = reading ?? plane;
  const averaging = secondsLeft > 0;

  function status(): string {
    if (held) return 'Average of 3 seconds. You can lift the phone.';
    if (averaging) return `Hold still until it vibrates: ${secondsLeft}`;
    return plane ? 'Lay the phone flat on the plane, any way round.' : 'Waiting for the sensors.';
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {missing ? (
          <EmptyState
            icon="compass-outline"
            message="This device has no compass sensors that the app can read."
          >
            <ActionButton label="Type the angles" onPress={onType} />
          </EmptyState>
        ) : (
          <>
            {declinationDeg !== null && <Dial plane={shown} held={held} />}
            <View style={styles.reading}>
              <AppText variant="label" tone="label">
                {DIRECTION_NAMES[planeNotation]} / dip, from {declinationDeg === null ? 'magnetic' : 'true'}{' '}
                north
              </AppText>
              <AppText
                testID="reading"
                variant="figure"
                tone={held ? 'accent' : 'text'}
                style={styles.figure}
              >
                {shown ? planeLabel(shown, planeNotation) : '–'}
              </AppText>
              <AppText variant="label" aria-live="polite">
                {status()}
              </AppText>
            </View>
            {doubts.map((doubt) => (
              <Banner key={doubt} kind="warning" message={DOUBTS[doubt]} />
            ))}
            {children}
            <WordAction icon="create-outline" label="Type the angles" onPress={onType} />
          </>
        )}
      </ScrollView>
      <View style={styles.foot}>
        <ButtonRow>
          <ActionButton
            kind="secondary"
            label={held ? 'Measure again' : 'Average 3 s'}
            disabled={!plane || averaging}
            onPress={held ? release : average}
          />
          <ActionButton
            label="Accept"
            disabled={!reading || averaging}
            onPress={() => reading && onAccept(reading)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, gap: size.gap },
  reading: { alignItems: 'center', gap: 2 },
  figure: { fontSize: 44, fontVariant: ['tabular-nums'] },
  foot: { paddingHorizontal: size.gutter, paddingVertical: size.gap },
});
