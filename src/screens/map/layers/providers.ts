// The register of what the layers panel lists. Each hook gives its entries, oldest first.
import type { Viewport } from '@/mapping/viewport';

import type { LayerEntry } from './entry';
import { useRegionLayers } from './useRegionLayers';
import { useStoredLayers } from './useStoredLayers';
import { useTrackLayers } from './useTrackLayers';

export function useLayerEntries(viewport: Viewport): LayerEntry[] {
  return [
    ...useRegionLayers(),
    // Imported files, drawings and spectral scenes.
    ...useStoredLayers(),
    ...useTrackLayers(viewport),
  ];
}
