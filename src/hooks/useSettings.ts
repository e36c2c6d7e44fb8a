import type { Settings } from '@/state/settings';

import { useAppState } from './useAppState';

export function useSettings(): Settings {
  return useAppState((state) => state.settings);
}
