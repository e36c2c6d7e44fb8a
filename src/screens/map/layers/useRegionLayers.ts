import { storedTileTemplate } from '@/device/map/storedTiles';
import { askToDeleteRegion, useRegions } from '@/hooks/map/useImagery';
import type { MapDescription } from '@/mapping/description';
import { gapsNote, type Region, regionFolder } from '@/mapping/imagery/region';
import { revisionOf, regionMap } from '@/mapping/imagery/regionDrawing';
import { cornersOf } from '@/mapping/imagery/tiles';
import { imagery } from '@/state/imagery';
import { momentLabel } from '@/util/wording';

import type { LayerEntry } from './entry';

const drawn = new Map<string, MapDescription>();

function descriptionOf(region: Region): MapDescription {
  const revision = revisionOf(region);
  if (!drawn.has(revision))
    drawn.set(revision, regionMap(region, storedTileTemplate(regionFolder(region.id))));
  return drawn.get(revision)!;
}

export function useRegionLayers(): LayerEntry[] {
  return useRegions().map((region) => ({
    id: region.id,
    name: region.name,
    detail: `${region.status === 'complete' && !gapsNote(region) ? 'Imagery' : 'Unfinished imagery'}, ${momentLabel(region.createdAt)}`,
    icon: 'earth',
    tier: 'imagery',
    description: descriptionOf(region),
    places: () => cornersOf(region.bbox),
    rename: (name) => imagery.rename(region.id, name),
    remove: () => askToDeleteRegion(region),
  }));
}
