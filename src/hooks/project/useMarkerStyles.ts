import { useMemo } from 'react';

import { type MarkerStyle, markerStylesOf } from '@/records/kinds/markerStyle';

import { useRecords } from './useProject';

export function useMarkerStyles(): MarkerStyle[] {
  const stored = useRecords('markerStyle');
  return useMemo(() => markerStylesOf(stored), [stored]);
}
