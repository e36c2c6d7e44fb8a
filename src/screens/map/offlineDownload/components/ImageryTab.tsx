import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import { FieldRow } from '@/components/controls/FieldRow';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { PickerField } from '@/components/form/PickerField';
import { randomId } from '@/device/files/randomId';
import { useRegions } from '@/hooks/map/useImagery';
import { useMapboxAccess } from '@/hooks/map/useMapbox';
import { useLongJob } from '@/hooks/useLongJob';
import { MAX_REGION_BYTES, MAX_TILE_ZOOM, megabytesText, TYPICAL_TILE_BYTES } from '@/mapping/imagery/region';
import { type Bbox, tileCount, type TileArea } from '@/mapping/imagery/tiles';
import { imagery } from '@/state/imagery';
import { counted } from '@/util/wording';

import { RegionCard } from './RegionCard';
import { TabScroller } from './TabScroller';

const ZOOMS = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => ({ value: zoom, label: String(zoom) }));

export function ImageryTab({
  rectangle,
  onStarted,
}: {
  rectangle: Bbox | null;
  onStarted: () => void;
}): ReactElement {
  const { token } = useMapboxAccess();
  const regions = useRegions();
  const job = useLongJob();
  const [{ minZoom, maxZoom }, setZooms] = useState({ minZoom: 8, maxZoom: 16 });
  const area = rectangle && { bbox: rectangle, minZoom, maxZoom };
  const count = area ? tileCount(area) : 0;
  const bytes = count * TYPICAL_TILE_BYTES;

  async function start(chosen: TileArea): Promise<void> {
    let number = regions.length + 1;
    while (regions.some(({ name }) => name === `Region ${number}`)) number++;
    await imagery.add(randomId(), `Region ${number}`, chosen);
    onStarted();
  }

  return (
    <TabScroller>
      {!token && <Banner kind="warning" message="Imagery needs a Mapbox token. Add one in Settings." />}
      {area ? (
        <>
          <FieldRow>
            <PickerField
              label="Widest zoom"
              options={ZOOMS}
              value={minZoom}
              onChange={(zoom) => setZooms({ minZoom: zoom, maxZoom: Math.max(zoom, maxZoom) })}
            />
            <PickerField
              label="Closest zoom"
              options={ZOOMS}
              value={maxZoom}
              onChange={(zoom) => setZooms({ minZoom: Math.min(zoom, minZoom), maxZoom: zoom })}
            />
          </FieldRow>
          <AppText
            variant="strong"
            aria-live="polite"
          >{`${counted(count, 'tile')}, about ${megabytesText(bytes)}`}</AppText>
          {bytes > MAX_REGION_BYTES && (
            <Banner
              kind="warning"
              message="A region stops at 2 GB. Draw a smaller rectangle, or lower the closest zoom."
            />
          )}
          {job.failure && <Banner kind="error" message={job.failure} />}
          <ActionButton
            label="Download"
            icon="download-outline"
            disabled={!token}
            busy={job.busy}
            onPress={() => void job.run('Starting', () => start(area))}
          />
        </>
      ) : (
        <AppText tone="label">Draw a rectangle round the ground that you need offline.</AppText>
      )}
      {regions.length > 0 && <SectionTitle title="On this device" />}
      {[...regions].reverse().map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
    </TabScroller>
  );
}
