import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { mapColors, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { TURN_MS } from '@/device/map/mapTurner';
import { fieldDoubts, trueAzimuthDeg } from '@/geology/structures/compass';
import { useCompassFeed } from '@/hooks/sensors/useCompassFeed';
import { turnBetweenDeg } from '@/mapping/viewport';
import { notify } from '@/state/notify';

interface Props {
  declinationDeg: number;
  /** Something is being drawn on the map, which must not turn under the finger. */
  still: boolean;
  onTurn: (bearingDeg: number) => void;
  onRelease: () => void;
}

const DOUBTS = {
  interference: 'Magnetic interference',
  calibration: 'Calibrate: figure of eight',
  unsteady: '',
};

/** Runs the compass lock. The map and the needle turn outside React, which redraws only these figures. */
export function AzimuthReadout({ declinationDeg, still, onTurn, onRelease }: Props): ReactElement {
  const [azimuthDeg, setAzimuthDeg] = useState<number | null>(null);
  const [warning, setWarning] = useState('');
  // It counts on past 360, so that the needle takes the short way round.
  const turnedDeg = useRef(0);
  const needleDeg = useSharedValue(0);
  const needle = useAnimatedStyle(() => ({ transform: [{ rotate: `${needleDeg.get()}deg` }] }));

  const missing = useCompassFeed(true, (live, recent) => {
    const exactDeg = trueAzimuthDeg(live, declinationDeg);
    const wholeDeg = exactDeg === null ? null : Math.round(exactDeg) % 360;
    const [doubt] = fieldDoubts(recent());
    setAzimuthDeg(wholeDeg);
    setWarning(doubt ? DOUBTS[doubt] : '');
    if (wholeDeg === null || still) return;
    onTurn(wholeDeg);
    const turnDeg = turnBetweenDeg(turnedDeg.current, wholeDeg);
    if (turnDeg === 0) return;
    turnedDeg.current += turnDeg;
    needleDeg.set(withTiming(-turnedDeg.current, { duration: TURN_MS, easing: Easing.linear }));
  });

  const giveUp = useEffectEvent((): void => {
    notify.info('This device has no compass that the app can read, so north stays up.');
    onRelease();
  });
  useEffect(() => {
    if (missing) giveUp();
  }, [missing]);

  const azimuth = azimuthDeg === null ? 'No reading' : `${String(azimuthDeg).padStart(3, '0')}° true`;
  return (
    <Tappable
      aria-label={`Azimuth ${azimuth}. ${warning && `${warning}. `}Back to north`}
      onPress={() => onRelease()}
      style={styles.plate}
    >
      <Animated.View testID="north needle" style={[styles.needle, needle]}>
        <Icon name="caret-up" size={18} tone="error" />
        <AppText variant="label">N</AppText>
      </Animated.View>
      <View>
        <AppText variant="section" style={styles.figures}>
          {azimuth}
        </AppText>
        <AppText variant="meta" tone={warning ? 'warning' : 'label'}>
          {warning || (still ? 'Map held still' : 'Tap for north up')}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: size.gap,
    borderRadius: size.radius,
    backgroundColor: mapColors.plate,
  },
  needle: { width: 36, alignItems: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
