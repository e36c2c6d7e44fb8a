// Order, visibility and opacity are this device's view of the layers, and never edits to them.
import { z } from 'zod';

import type { MapDescription } from '../description';

const lookSchema = z.object({ visible: z.boolean(), opacity: z.number().min(0).max(1) });
export type LayerLook = z.infer<typeof lookSchema>;

export const layerViewSchema = z.object({
  /** Topmost first. Empty until the user reorders. */
  order: z.array(z.string()),
  looks: z.record(z.string(), lookSchema),
});
export type LayerView = z.infer<typeof layerViewSchema>;

export const FIRST_VIEW: LayerView = { order: [], looks: {} };
export const PLAIN_LOOK: LayerLook = { visible: true, opacity: 1 };

/** Where a layer lies until it is moved, from the bottom up. */
const TIERS = ['imagery', 'pictures', 'shapes', 'tracks'] as const;
export type Tier = (typeof TIERS)[number];

/** Topmost first. A layer that was never placed goes above all that are of its tier or a lower one. */
export function inViewOrder<T extends { id: string; tier: Tier }>(
  layers: readonly T[],
  order: readonly string[],
): T[] {
  const placed = order.flatMap((id) => layers.find((layer) => layer.id === id) ?? []);
  for (const layer of layers) {
    if (placed.includes(layer)) continue;
    const above = placed.findIndex(({ tier }) => TIERS.indexOf(tier) <= TIERS.indexOf(layer.tier));
    placed.splice(above < 0 ? placed.length : above, 0, layer);
  }
  return placed;
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const rest = items.filter((_, index) => index !== from);
  rest.splice(Math.max(0, to), 0, items[from]);
  return rest;
}

/** Another device's view applies only to the layers that are new here. */
export function withArrivals(
  view: LayerView,
  incoming: LayerView,
  isNew: (id: string) => boolean,
): LayerView {
  const looks = Object.entries(incoming.looks).filter(([id]) => isNew(id));
  return {
    order: [...new Set([...incoming.order.filter(isNew), ...view.order])],
    looks: { ...view.looks, ...Object.fromEntries(looks) },
  };
}

const OPACITIES = {
  raster: ['raster-opacity'],
  fill: ['fill-opacity'],
  line: ['line-opacity'],
  circle: ['circle-opacity', 'circle-stroke-opacity'],
  symbol: ['icon-opacity', 'text-opacity'],
};

export function faded(description: MapDescription, opacity: number): MapDescription {
  if (opacity === 1) return description;
  const layers = description.layers.map((layer) => {
    const paint = { ...layer.paint };
    for (const name of OPACITIES[layer.type]) {
      const own = paint[name] ?? 1;
      paint[name] = typeof own === 'number' ? own * opacity : ['*', own, opacity];
    }
    return { ...layer, paint };
  });
  return { ...description, layers };
}
