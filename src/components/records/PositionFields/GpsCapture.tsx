import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import type { Fix } from '@/coordinates/fix';
import type { Position } from '@/coordinates/position';
import { retryGps } from '@/device/sensors/location';
import { useGps } from '@/hooks/sensors/useGps';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { ask } from '@/state/questions';

import { captureQuestion, gpsStatus, sourceLabel } from './gpsWording';

interface Props {
  position: Position | null;
  /** There are no coordinates yet, so a refused location permission shows a banner. */
  offersTyping: boolean;
  onCapture: (fix: Fix) => void;
}

/** Where the position came from, the receiver's accuracy now, and the button that takes its fix. */
export function GpsCapture({ position, offersTyping, onCapture }: Props): ReactElement {
  const settings = useSettings();
  const { lengthUnit } = settings;
  const gps = useGps();
  const nowMs = useNow();
  const { fix, problem } = gps;

  async function capture(): Promise<void> {
    if (!fix) return;
    const question = captureQuestion(fix, position, settings, Date.now());
    if (!question || (await ask(question))) onCapture(fix);
  }

  if (problem === 'denied' && offersTyping) {
    return (
      <Banner
        kind="warning"
        icon="location-outline"
        message="Location is denied. Type the coordinates, or allow precise location in the phone's settings."
      />
    );
  }

  const status = gpsStatus(gps, settings, nowMs);
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <AppText variant="strong">{sourceLabel(position, lengthUnit)}</AppText>
        <AppText variant="meta" tone={status.doubtful ? 'warning' : 'label'}>
          {status.text}
        </AppText>
      </View>
      {problem && !fix ? (
        <ActionButton kind="secondary" icon="refresh" label="Retry GPS" onPress={retryGps} />
      ) : (
        <ActionButton kind="secondary" icon="locate" label="Use GPS" disabled={!fix} onPress={capture} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: size.radius,
    backgroundColor: palette.cardMuted,
  },
  words: { flex: 1, gap: 2, paddingHorizontal: size.gap + 2, paddingVertical: 4 },
});
