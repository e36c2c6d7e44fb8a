import { useEffect, useEffectEvent, useState } from 'react';

import { watchCompass } from '@/device/sensors/compassSensors';
import type { SensorSample } from '@/geology/structures/compass';

const TICK_MS = 100;
const KEPT_MS = 3000;
/** Long enough to smooth out hand shake, and to hold two samples of a slow sensor. */
const LIVE_MS = 450;

/** The samples of the last so many milliseconds, three seconds at most. */
type Recent = (spanMs?: number) => SensorSample[];

/**
 * Runs the sensors while `on`, and calls `onTick` ten times a second with the live samples, of which
 * there are none once the sensors fall silent. It redraws nothing itself. True where there are no sensors.
 */
export function useCompassFeed(on: boolean, onTick: (live: SensorSample[], recent: Recent) => void): boolean {
  const [missing, setMissing] = useState(false);
  const tick = useEffectEvent(onTick);
  useEffect(() => {
    if (!on) return;
    let kept: (SensorSample & { timeMs: number })[] = [];
    const within = (spanMs = KEPT_MS): typeof kept => {
      const sinceMs = performance.now() - spanMs;
      return kept.filter(({ timeMs }) => timeMs > sinceMs);
    };
    const stop = watchCompass(
      (sample) => (kept = [...within(), { ...sample, timeMs: performance.now() }]),
      () => setMissing(true),
    );
    const timer = setInterval(() => tick(within(LIVE_MS), within), TICK_MS);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [on]);
  return missing;
}
