import { useMemo } from 'react';

import type { Sights } from '@/visibility/sight';

import { useSight } from './useSight';

/** Both kinds. The same object until either changes. */
export function useSights(): Sights {
  const point = useSight('point');
  const hole = useSight('hole');
  return useMemo(() => ({ point, hole }), [point, hole]);
}
