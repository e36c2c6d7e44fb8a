// Features are sent to the map once, in bulk. A switch then changes only their mask, and a save sends only
// the few that differ from the bulk. A feature that is unchanged must be the same object.
import type { Feature } from 'geojson';

import { MASK, type ShapeSource, shapeSource } from './description';

const MAX_RECENT = 200;

interface Batch {
  features: readonly Feature[];
  source: ShapeSource;
  /** Each feature's place in the latest list, or -1 where that list has it no more. */
  places: number[];
}

export class MaskedSources {
  readonly ids: [bulk: string, recent: string];
  private features?: readonly Feature[];
  private batches: Batch[] = [];

  constructor(
    id: string,
    private readonly options: Pick<ShapeSource, 'tolerance'> = {},
  ) {
    this.ids = [id, `${id}-recent`];
  }

  /** `mask` has a value of MASK for each feature. */
  sourcesFor(features: readonly Feature[], mask: Uint8Array): ShapeSource[] {
    if (features !== this.features && !this.patch(features, mask)) {
      const places = features.map((_, place) => place);
      this.batches = [this.batchOf(0, features, mask, places), this.batchOf(1, features, mask, [])];
    }
    this.features = features;
    return this.batches.map(({ source, places }) => {
      const own = new Uint8Array(places.length);
      for (let number = 0; number < places.length; number++)
        own[number] = places[number] < 0 ? MASK.none : mask[places[number]];
      return { ...source, mask: own };
    });
  }

  /** Rebuilds only the recent batch. False if too many features have changed for that. */
  private patch(features: readonly Feature[], mask: Uint8Array): boolean {
    const [bulk] = this.batches;
    if (!bulk) return false;
    const unsent = new Map<Feature, number>();
    features.forEach((feature, place) => unsent.set(feature, place));
    const places = bulk.features.map((feature) => {
      const place = unsent.get(feature) ?? -1;
      unsent.delete(feature);
      return place;
    });
    const goneCount = bulk.features.length - (features.length - unsent.size);
    if (Math.max(unsent.size, goneCount) > MAX_RECENT) return false;
    this.batches = [{ ...bulk, places }, this.batchOf(1, features, mask, [...unsent.values()])];
    return true;
  }

  private batchOf(which: 0 | 1, all: readonly Feature[], mask: Uint8Array, places: number[]): Batch {
    const features = places.map((place) => all[place]);
    const numbered = features.map(({ type, geometry, properties }, n): Feature => ({
      type,
      id: n + 1,
      geometry,
      properties: { n, mask: mask[places[n]], ...properties },
    }));
    return { features, places, source: { ...shapeSource(this.ids[which], numbered), ...this.options } };
  }
}
