import { Listeners } from '@/util/listeners';

import type { StorageRisk } from './storageRiskType';

/** A phone never deletes an app's documents. */
export const storageRisk = {
  subscribe: new Listeners().subscribe,
  current: (): StorageRisk | null => null,
};
