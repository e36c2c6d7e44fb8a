// One kind's markers. A style gives the shape and the size, and the colour unless a group does.
import type { Feature } from 'geojson';

import { type MarkerStyle, markerStylesOf, styleOrDefault } from '@/records/kinds/markerStyle';
import type { RecordSource } from '@/records/register';
import { markerColorsOf } from '@/visibility/colouring/valueColor';
import type { ShownSet } from '@/visibility/shownSet';
import type { Marker } from '@/visibility/view';

import { pointFeature } from '../description';

/** Looks each style up once, for use on many markers. */
export function styleFinder(source: RecordSource): (marker: Marker) => MarkerStyle {
  const styles = markerStylesOf(source.all('markerStyle'));
  const byId = new Map(styles.map((style) => [style.id, style]));
  return ({ styleId, kind }) => byId.get(styleId) ?? styleOrDefault(styles, styleId, kind);
}

export class MarkerFeatures {
  private readonly known = new WeakMap<Marker, Feature>();
  private last?: {
    markers: readonly Marker[];
    styles: readonly MarkerStyle[];
    colors: readonly string[] | null;
    features: Feature[];
  };

  constructor(private readonly source: RecordSource) {}

  /** By place in the shown set's markers. The same list, and the same features, for as long as they look the same. */
  of(shownSet: ShownSet, colorBy: string | null): Feature[] {
    const { source, known, last } = this;
    const { markers } = shownSet;
    const styles = source.all('markerStyle');
    const colors = markerColorsOf(shownSet, colorBy);
    if (last?.markers === markers && last.styles === styles && sameColors(last.colors, colors))
      return last.features;

    const styleOf = styleFinder(source);
    const features = markers.map((marker, place) => {
      const { shape, sizePx, color: styleColor } = styleOf(marker);
      const color = colors?.[place] ?? styleColor;
      let feature = known.get(marker);
      const was = feature?.properties;
      if (!feature || was?.color !== color || was.shape !== shape || was.sizePx !== sizePx)
        known.set(marker, (feature = pointFeature(marker, { name: marker.name, shape, color, sizePx })));
      return feature;
    });
    this.last = { markers, styles, colors, features };
    return features;
  }
}

function sameColors(a: readonly string[] | null, b: readonly string[] | null): boolean {
  return a && b ? a.every((color, place) => color === b[place]) : a === b;
}
