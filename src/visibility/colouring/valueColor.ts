import { NO_VALUE_COLOR, rqdColors, structureColours, valueColors } from '@/assets/theme';
import { codeColor, colorInTurn } from '@/geology/codes/codeColor';
import { markerStylesOf } from '@/records/kinds/markerStyle';
import type { RecordSource } from '@/records/register';

import { type Group, groupWithKey, NO_VALUE } from '../groups';
import type { ShownSet } from '../shownSet';
import type { Drawing } from '../view';

const DAY_MS = 86_400_000;
const { red, orange, yellow, cream, teal, blue } = valueColors;

/** By group. Structures keep the colours that they have on the stereonet. */
const FIXED: Record<string, Record<string, string>> = {
  rqdClass: rqdColors,
  structureType: structureColours,
  source: { gps: blue, manual: orange },
  loggingState: { noRuns: cream, partlyLogged: yellow, complete: teal, hasGaps: red },
  sampleStatus: { collected: orange, dispatched: yellow, resulted: teal },
};

function ownColor({ key }: Group, value: string, source: RecordSource): string | undefined {
  if (key === 'style') return markerStylesOf(source.all('markerStyle')).find(({ id }) => id === value)?.color;
  if (key === 'day') return colorInTurn(Math.abs(Date.parse(value) / DAY_MS));
  // A team's few phones must differ, which a colour worked out from each id would leave to chance.
  if (key === 'device') return colorInTurn(source.all('device').filter(({ id }) => id < value).length);
  return FIXED[key]?.[value];
}

/** The colour of one of a group's values, on the map and in its legend. */
export function valueColor(group: Group, value: string, source: RecordSource): string {
  return value === NO_VALUE ? NO_VALUE_COLOR : (ownColor(group, value, source) ?? codeColor(value));
}

/** By place in the shown set's markers. Null where their styles colour them. */
export function markerColorsOf(shownSet: ShownSet, colorBy: Drawing['colorBy']): string[] | null {
  const group = groupWithKey(shownSet.kind, colorBy);
  if (!group) return null;
  const colors = new Map<string, string>();
  return shownSet.mainValuesOf(group).map((value) => {
    let color = colors.get(value);
    if (!color) colors.set(value, (color = valueColor(group, value, shownSet.reach.source)));
    return color;
  });
}

/** Undefined where traces take the colour of their marker's style. */
export function traceGroupOf(colorBy: Drawing['traceColorBy']): Group | undefined {
  return colorBy === 'style' ? undefined : groupWithKey('hole', colorBy);
}
