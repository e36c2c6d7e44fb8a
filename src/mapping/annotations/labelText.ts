// What a marker's label says. While a group colours the markers, the label also names the value, so that
// colour is never the only way to tell it.
import { summariseHole } from '@/geology/holes/holeSummary';
import { percentLabel } from '@/geology/intervals/runs/recovery';
import { distinctName } from '@/geology/twins';
import { codesOf } from '@/records/kinds/rockCodes';
import type { RecordSource } from '@/records/register';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit } from '@/util/units';
import { groupWithKey, NO_VALUE, shortValueLabel } from '@/visibility/groups';
import type { ShownSet } from '@/visibility/shownSet';
import type { Drawing, Marker } from '@/visibility/view';

import { drawableText } from '../artwork';

const MOST_LETTERS = 24;

function chosenText(source: RecordSource, marker: Marker, label: Drawing['label'], unit: LengthUnit): string {
  if (label === 'id') {
    const name = distinctName(marker, source);
    // The end of a long ID is what tells it from its neighbours.
    return name.length > MOST_LETTERS ? `…${name.slice(1 - MOST_LETTERS)}` : name;
  }
  if (marker.kind === 'point') return shortened(codesOf(marker, 'lithology').join('/'));
  if (label === 'depth') {
    return marker.totalDepthM === null
      ? ''
      : `${numberText(fromMetres(marker.totalDepthM, unit), 1)} ${unit}`;
  }
  const { rqdPct } = summariseHole(source.childrenOf('run', marker.id), marker);
  return rqdPct === null ? '' : `RQD ${percentLabel(rqdPct)}`;
}

function shortened(text: string): string {
  return text.length > MOST_LETTERS ? `${text.slice(0, MOST_LETTERS - 1)}…` : text;
}

/** By place in the shown set's markers. Empty for no label. */
export function labelTexts(
  shownSet: ShownSet,
  { label, colorBy }: Drawing,
  unit: LengthUnit,
): (place: number) => string {
  if (label === 'off') return () => '';
  const { source } = shownSet.reach;
  const group = label === colorBy ? undefined : groupWithKey(shownSet.kind, colorBy);
  const values = group && shownSet.mainValuesOf(group);
  return (place) => {
    const value =
      group && values![place] !== NO_VALUE ? shortened(shortValueLabel(group, values![place], source)) : '';
    return drawableText(`${chosenText(source, shownSet.markers[place], label, unit)} ${value}`.trim());
  };
}
