import { storedTileTemplate } from '@/device/map/storedTiles';
import { askToDeleteRegion, useIsArriving, useRegions } from '@/hooks/map/useImagery';
import { gapsNote, regionFolder } from '@/mapping/imagery/region';
import { regionMaps } from '@/mapping/imagery/regionDrawing';
import { cornersOf } from '@/mapping/imagery/tiles';
import { imagery } from '@/state/imagery';
import { momentLabel } from '@/util/wording';

import type { LayerEntry } from './entry';

const descriptionOf = regionMaps((id) => storedTileTemplate(regionFolder(id)));

export function useRegionLayers(): LayerEntry[] {
  const isArriving = useIsArriving();
  return useRegions().map((region) => ({
    id: region.id,
    name: region.name,
    detail: `${region.status === 'complete' && !gapsNote(region) ? 'Imagery' : 'Unfinished imagery'}, ${momentLabel(region.createdAt)}`,
    icon: 'earth',
    tier: 'imagery',
    description: descriptionOf(region, isArriving(region)),
    places: () => cornersOf(region.bbox),
    rename: (name) => imagery.rename(region.id, name),
    remove: () => askToDeleteRegion(region),
  }));
}
