// The fix that a new point or collar takes by itself. It must be where the record was begun, which is not
// always where the first good fix finds the phone. Times are in milliseconds since 1970.
import { distanceLabel } from '@/util/distance';
import type { SaveQuestion } from '@/util/formRules';
import type { LengthUnit } from '@/util/units';

import { type Fix, fixDoubts, LIVE_FIX_AGE_MS, MAX_FIX_AGE_MS, movedM } from './fix';
import { type PositionValues, withFix } from './positionForm';

export interface FormMoment {
  openedMs: number;
  nowMs: number;
  /** The form came back from a draft, so it was begun at some other time. */
  resumed: boolean;
  /** Something has been entered in it. */
  described: boolean;
  thresholdM: number;
  unit: LengthUnit;
}

/** After this long, the logger may have walked on. */
const BEGINNING_MS = 120_000;
/** A fix that is vaguer than this cannot show that they have not. */
const VAGUE_M = 100;

/** The fix that was at hand gives way to a fresh one, if that comes soon. */
function refreshed(values: PositionValues, fix: Fix, moment: FormMoment): PositionValues {
  const { openedMs, nowMs, resumed, described, unit } = moment;
  const taken = values.automatic && values.fix;
  const wasOld = taken && taken.timeMs < openedMs - LIVE_FIX_AGE_MS;
  if (!wasOld || resumed || fix.timeMs <= taken.timeMs || nowMs - openedMs > MAX_FIX_AGE_MS) return values;
  return { ...withFix(values, fix, unit, true), ...(described && { begunAt: taken }) };
}

/** A new record's position once the receiver has given a fix. The same object where that changes nothing. */
export function withLiveFix(values: PositionValues, fix: Fix, moment: FormMoment): PositionValues {
  const { openedMs, nowMs, resumed, described, thresholdM, unit } = moment;
  const doubts = fixDoubts(fix, thresholdM, nowMs);
  if (values.typed || doubts.includes('stale')) return values;
  const good = doubts.length === 0;
  if (values.exact) return good ? refreshed(values, fix, moment) : values;

  const { begunAt } = values;
  const beginning = !resumed && nowMs - openedMs <= BEGINNING_MS;
  if (good) {
    const late = !beginning && described && !(begunAt && begunAt.accuracyM <= VAGUE_M);
    return { ...withFix(values, fix, unit, true), ...(begunAt && { begunAt }), late };
  }
  const sharper = !begunAt || (fix.accuracyM < begunAt.accuracyM && movedM(begunAt, fix) === null);
  return beginning && sharper ? { ...values, begunAt: fix } : values;
}

/** Why the fix that a form took by itself may be the wrong place. Null where nothing says so. */
export function automaticFixDoubt(
  { fix, typed, begunAt, late }: PositionValues,
  unit: LengthUnit,
): string | null {
  if (!fix || typed) return null;
  const distanceM = begunAt && movedM(begunAt, fix);
  if (distanceM) return `The good fix is ${distanceLabel(distanceM, unit)} from where this was begun.`;
  return late ? 'The first good fix came long after this was begun, and you may have moved since.' : null;
}

/** For the first save of a point or a collar. */
export function automaticFixQuestion(values: PositionValues, unit: LengthUnit): SaveQuestion | null {
  const message = automaticFixDoubt(values, unit);
  return message ? { title: 'Is this the right place?', message, confirmLabel: 'Save it here' } : null;
}
