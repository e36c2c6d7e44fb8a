import sameContent from 'fast-deep-equal';
import { useRef, useState } from 'react';

import { vibrateDone } from '@/device/sensors/vibration';
import { averageDoubts, type CompassDoubt, fieldDoubts, magneticPlane } from '@/geology/structures/compass';
import type { Plane } from '@/geology/structures/orientation';
import { useCompassFeed } from '@/hooks/sensors/useCompassFeed';
import { notify } from '@/state/notify';

const AVERAGE_MS = 3000;
/** The tap that starts an average shakes the phone. */
const SETTLE_MS = 300;
const FEWEST_SAMPLES = 8;

interface Shown {
  /** From magnetic north. Null with no reading. */
  plane: Plane | null;
  doubts: CompassDoubt[];
  /** Above 0 while averaging. */
  secondsLeft: number;
  /** The plane is a finished average, and stays as the phone is lifted. */
  held: boolean;
}

interface Measurement extends Shown {
  missing: boolean;
  average: () => void;
  release: () => void;
}

const NO_READING: Shown = { plane: null, doubts: [], secondsLeft: 0, held: false };

export function useMeasurement(on: boolean, expectedMicrotesla?: number): Measurement {
  const [shown, setShown] = useState(NO_READING);
  const endsAtMs = useRef<number | null>(null);

  const missing = useCompassFeed(on && !shown.held, (live, recent) => {
    const leftMs = endsAtMs.current === null ? null : endsAtMs.current - performance.now();
    if (leftMs !== null && leftMs <= 0) {
      endsAtMs.current = null;
      const samples = recent(AVERAGE_MS);
      const plane = live.length > 0 && samples.length >= FEWEST_SAMPLES && magneticPlane(samples);
      if (!plane) return notify.failed('The sensors stopped during the average. Measure again.');
      vibrateDone();
      return setShown({
        plane,
        doubts: averageDoubts(samples, expectedMicrotesla),
        secondsLeft: 0,
        held: true,
      });
    }
    const next = {
      plane: magneticPlane(live),
      doubts: fieldDoubts(recent(), expectedMicrotesla),
      secondsLeft: Math.ceil(Math.min(leftMs ?? 0, AVERAGE_MS) / 1000),
    };
    setShown((last) =>
      last.held || sameContent(last, { ...next, held: false }) ? last : { ...next, held: false },
    );
  });

  return {
    ...shown,
    missing,
    average: () => void (endsAtMs.current ??= performance.now() + SETTLE_MS + AVERAGE_MS),
    release: () => setShown(NO_READING),
  };
}
