// A typed direction is 0 to 360, clockwise from north. Anything else is a slip: 900 is not 180.
import type { FieldReader, TextKey } from '@/util/formRules';

import { wrapDirection } from './orientation';

/** A dip direction up to this is a strike plus 90, added in the head. */
export const MAX_DIP_DIRECTION_DEG = 450;

export function readDirection<V>(read: FieldReader<V>, key: TextKey<V>, maxDeg = 360): number | null {
  const typed = read.number(key);
  if (typed === null) return null;
  if (typed >= 0 && typed <= maxDeg) return wrapDirection(typed);
  read.fail(key, 'Type 0 to 360');
  return null;
}
