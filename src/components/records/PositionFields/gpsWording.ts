import { accuracyLabel, type Fix, fixAgeLabel, fixDoubts, LIVE_FIX_AGE_MS, movedM } from '@/coordinates/fix';
import type { Position } from '@/coordinates/position';
import type { GpsState } from '@/device/sensors/location';
import type { Question } from '@/state/questions';
import type { Settings } from '@/state/settings';
import { distanceLabel } from '@/util/distance';
import type { LengthUnit } from '@/util/units';

const NO_FIX = {
  searching: 'Searching for satellites…',
  unavailable: 'No signal. Is location on?',
  denied: "Allow precise location in the phone's settings",
};

export function sourceLabel(position: Position | null, unit: LengthUnit): string {
  if (!position) return 'No position yet';
  const source = position.source === 'gps' ? 'GPS fix' : 'Manual position';
  return position.accuracyM === null ? source : `${source} ${accuracyLabel(position.accuracyM, unit)}`;
}

export function gpsStatus(
  { fix, problem }: GpsState,
  { gpsThresholdM, lengthUnit }: Settings,
  nowMs: number,
): { text: string; doubtful: boolean } {
  if (!fix) return { text: NO_FIX[problem ?? 'searching'], doubtful: problem !== null };
  const doubts = fixDoubts(fix, gpsThresholdM, nowMs);
  const when = nowMs - fix.timeMs > LIVE_FIX_AGE_MS ? `${fixAgeLabel(fix, nowMs)} ago` : 'now';
  const weak = doubts.includes('inaccurate') ? ', weak' : '';
  return {
    text: `GPS ${when}: ${accuracyLabel(fix.accuracyM, lengthUnit)}${weak}`,
    doubtful: doubts.length > 0,
  };
}

/** Why a fix needs confirming. Empty for one that does not. */
function doubtMessage(fix: Fix, { gpsThresholdM, lengthUnit }: Settings, nowMs: number): string {
  const [accuracy, limit] = [fix.accuracyM, gpsThresholdM].map((radiusM) =>
    accuracyLabel(radiusM, lengthUnit),
  );
  const reasons = {
    inaccurate: `Its accuracy is ${accuracy}, and your limit is ${limit}. It often improves under open sky.`,
    stale: `It is ${fixAgeLabel(fix, nowMs)} old, and you may have moved since.`,
  };
  return fixDoubts(fix, gpsThresholdM, nowMs)
    .map((doubt) => reasons[doubt])
    .join(' ');
}

/** What to ask before a fix replaces a position, if anything. */
export function captureQuestion(
  fix: Fix,
  position: Position | null,
  settings: Settings,
  nowMs: number,
): Question | null {
  const doubts = doubtMessage(fix, settings, nowMs);
  const distanceM = position && movedM(position, fix);
  if (!distanceM) {
    return doubts
      ? {
          icon: 'locate',
          title: 'Use this fix?',
          message: doubts,
          confirmLabel: 'Use it',
          cancelLabel: 'Wait',
        }
      : null;
  }
  const elevation = position.elevM === null ? '' : 'Check its elevation afterwards.';
  return {
    icon: 'locate',
    title: `Move it by ${distanceLabel(distanceM, settings.lengthUnit)}?`,
    message: ['The position will be where the phone is now.', doubts, elevation].filter(Boolean).join(' '),
    confirmLabel: 'Move it',
    cancelLabel: 'Leave it',
  };
}
