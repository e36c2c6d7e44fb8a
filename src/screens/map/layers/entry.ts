import type { Feature } from 'geojson';

import type { IconName } from '@/components/controls/Icon';
import type { LatLon } from '@/coordinates/position';
import type { MapDescription } from '@/mapping/description';
import type { Tier } from '@/mapping/layers/layerView';

/** One row of the layers panel, and what it draws. Order, visibility and opacity are applied for it. */
export interface LayerEntry {
  /** The same after a restart. */
  id: string;
  name: string;
  /** The line under the name, such as "12 shapes". */
  detail: string;
  icon: IconName;
  tier: Tier;
  /** At full opacity. Keep its identity, and that of its sources and layers, while they are unchanged. */
  description: MapDescription;
  /** In place of a description, for a track that is drawn together with its neighbours. */
  trackLines?: readonly Feature[];
  /** What "Zoom to layer" frames. */
  places: () => LatLon[];
  /** A rejection is shown to the user. */
  rename?: (name: string) => Promise<unknown>;
  /** Shows its own confirmation or Undo. */
  remove?: () => unknown;
  /** More buttons for the opened row. */
  actions?: { label: string; icon: IconName; onPress: () => void }[];
}
