import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors, size } from '@/assets/theme';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { MapView } from '@/device/MapView';
import { type MapViewProps, MOVE_MS } from '@/device/mapViewProps';
import { fieldDoubts, trueAzimuthDeg } from '@/geology/compass';
import { useCompassFeed } from '@/hooks/useCompassFeed';
import { notify } from '@/state/notify';

import type { CompassLock } from '../useCompassLock';

interface Props extends Omit<MapViewProps, 'bearingDeg'> {
  lock: CompassLock;
  /** Something is being drawn on the map, which must not turn under the finger. */
  still: boolean;
}

const DOUBTS = {
  interference: 'Magnetic interference',
  calibration: 'Calibrate: figure of eight',
  unsteady: '',
};

/** The map view with its compass lock. A sensor reading redraws this alone, and only at a new whole degree. */
export function TurningMap({ lock: { declinationDeg, release }, still, ...view }: Props): ReactElement {
  const locked = declinationDeg !== null;
  const [azimuthDeg, setAzimuthDeg] = useState<number | null>(null);
  const [bearingDeg, setBearingDeg] = useState(0);
  const [warning, setWarning] = useState('');

  // A turn would cut short the camera's move to a new goal.
  const movingUntilMs = useRef(0);
  useEffect(() => void (movingUntilMs.current = performance.now() + MOVE_MS), [view.goal]);

  const missing = useCompassFeed(useIsFocused() && locked, (live, recent) => {
    const exactDeg = trueAzimuthDeg(live, declinationDeg!);
    const wholeDeg = exactDeg === null ? null : Math.round(exactDeg) % 360;
    const [doubt] = fieldDoubts(recent());
    setAzimuthDeg(wholeDeg);
    setWarning(doubt ? DOUBTS[doubt] : '');
    if (wholeDeg !== null && !still && performance.now() > movingUntilMs.current) setBearingDeg(wholeDeg);
  });

  const giveUp = useEffectEvent((): void => {
    notify.info('This device has no compass that the app can read, so north stays up.');
    release();
  });
  useEffect(() => {
    if (missing && locked) giveUp();
  }, [missing, locked]);

  const azimuth = azimuthDeg === null ? 'No reading' : `${String(azimuthDeg).padStart(3, '0')}° true`;
  return (
    <>
      <MapView {...view} bearingDeg={locked ? bearingDeg : 0} />
      {locked && (
        <Tappable
          aria-label={`Azimuth ${azimuth}. ${warning && `${warning}. `}Back to north`}
          onPress={() => release()}
          style={styles.plate}
        >
          <View style={[styles.needle, { transform: [{ rotate: `${-bearingDeg}deg` }] }]}>
            <Icon name="caret-up" size={18} tone="error" />
            <AppText variant="label">N</AppText>
          </View>
          <View>
            <AppText variant="section">{azimuth}</AppText>
            <AppText variant="meta" tone={warning ? 'warning' : 'label'}>
              {warning || 'Tap for north up'}
            </AppText>
          </View>
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Under the chips.
  plate: {
    position: 'absolute',
    top: 60,
    left: size.gap,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: size.gap,
    borderRadius: size.radius,
    backgroundColor: mapColors.plate,
  },
  needle: { width: 36, alignItems: 'center' },
});
