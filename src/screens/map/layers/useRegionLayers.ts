import { storedTileTemplate } from '@/device/storedTiles';
import { momentLabel } from '@/geology/wording';
import { askToDeleteRegion, useRegions } from '@/hooks/useImagery';
import type { MapDescription } from '@/mapping/description';
import { type Region, regionFolder } from '@/mapping/imagery/region';
import { editionOf, regionMap } from '@/mapping/imagery/regionDrawing';
import { cornersOf } from '@/mapping/imagery/tiles';
import { imagery } from '@/state/imagery';

import type { LayerEntry } from './entry';

const drawn = new Map<string, MapDescription>();

function descriptionOf(region: Region): MapDescription {
  const edition = editionOf(region);
  if (!drawn.has(edition)) drawn.set(edition, regionMap(region, storedTileTemplate(regionFolder(region.id))));
  return drawn.get(edition)!;
}

export function useRegionLayers(): LayerEntry[] {
  return useRegions().map((region) => ({
    id: region.id,
    name: region.name,
    detail: `${region.status === 'complete' ? 'Imagery' : 'Unfinished imagery'}, ${momentLabel(region.createdAt)}`,
    icon: 'earth',
    tier: 'imagery',
    description: descriptionOf(region),
    places: () => cornersOf(region.bbox),
    rename: (name) => imagery.rename(region.id, name),
    remove: () => askToDeleteRegion(region),
  }));
}
