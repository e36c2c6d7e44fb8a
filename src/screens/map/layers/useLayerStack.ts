import { useAppState } from '@/hooks/useAppState';
import type { MapDescription } from '@/mapping/description';
import { faded, inViewOrder, type LayerLook, PLAIN_LOOK } from '@/mapping/layers/layerView';
import { withTracksJoined } from '@/mapping/tracks/joinedTracks';
import type { Viewport } from '@/mapping/viewport';

import type { LayerEntry } from './entry';
import { useLayerEntries } from './providers';

export type StackedLayer = LayerEntry & LayerLook;

/** Topmost first. */
export function useLayerStack(viewport: Viewport): StackedLayer[] {
  const { order, looks } = useAppState((state) => state.layers);
  return inViewOrder(useLayerEntries(viewport), order).map((entry) => ({
    ...entry,
    ...(looks[entry.id] ?? PLAIN_LOOK),
  }));
}

const lastFaded = new WeakMap<MapDescription, { opacity: number; result: MapDescription }>();

/** Lowest first. A part keeps its identity while its layer and opacity are unchanged. */
export function partsOf(stack: readonly StackedLayer[]): MapDescription[] {
  return withTracksJoined(stack.filter(({ visible }) => visible))
    .map(({ description, opacity }) => {
      if (lastFaded.get(description)?.opacity !== opacity)
        lastFaded.set(description, { opacity, result: faded(description, opacity) });
      return lastFaded.get(description)!.result;
    })
    .reverse();
}
