import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { type Fix, fixDoubts } from '@/coordinates/fix';
import type { Position } from '@/coordinates/position';
import { retryGps } from '@/device/sensors/location';
import { useGps } from '@/hooks/sensors/useGps';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';

import { doubtMessage, gpsStatus, sourceLabel } from './gpsWording';

interface Props {
  position: Position | null;
  /** There are no coordinates yet, so a refused location permission shows a banner. */
  offersTyping: boolean;
  onCapture: (fix: Fix) => void;
  /** If set, it is called with a fix that needs no confirming. */
  onGoodFix?: (fix: Fix) => void;
}

/** Where the position came from, the receiver's accuracy now, and the button that takes its fix. */
export function GpsCapture({ position, offersTyping, onCapture, onGoodFix }: Props): ReactElement {
  const settings = useSettings();
  const { gpsThresholdM, lengthUnit } = settings;
  const gps = useGps();
  const nowMs = useNow();
  // Held while the question is open, so that the fix taken is the one that was asked about.
  const [doubted, setDoubted] = useState<{ fix: Fix; message: string } | null>(null);
  const { fix, problem } = gps;

  useEffect(() => {
    if (fix && fixDoubts(fix, gpsThresholdM, Date.now()).length === 0) onGoodFix?.(fix);
  }, [fix, gpsThresholdM, onGoodFix]);

  function capture(): void {
    if (!fix) return;
    const message = doubtMessage(fix, settings, Date.now());
    if (message) setDoubted({ fix, message });
    else onCapture(fix);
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
      {doubted && (
        <ConfirmDialog
          visible
          icon="locate"
          title="Use this fix?"
          message={doubted.message}
          confirmLabel="Use it"
          cancelLabel="Wait"
          onCancel={() => setDoubted(null)}
          onConfirm={() => {
            setDoubted(null);
            onCapture(doubted.fix);
          }}
        />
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
