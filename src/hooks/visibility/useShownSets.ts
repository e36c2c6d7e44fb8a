import { useMemo } from 'react';

import type { ShownSets } from '@/visibility/shownSet';

import { useShownSet } from './useShownSet';

/** Both kinds. The same object until either changes. */
export function useShownSets(): ShownSets {
  const point = useShownSet('point');
  const hole = useShownSet('hole');
  return useMemo(() => ({ point, hole }), [point, hole]);
}
