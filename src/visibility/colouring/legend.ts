// What the colours on the map mean. Points, collars and traces that are coloured by one group share a legend.
import { type Group, groupWithKey, rowOrder, shortValueLabel } from '../groups';
import type { ShownSets } from '../shownSet';
import { MARKER_KINDS, type MarkerKind, type View } from '../view';
import { traceGroupOf, valueColor } from './valueColor';

export interface LegendEntry {
  value: string;
  color: string;
  /** As on the map's labels: "GRT". */
  shortLabel: string;
  /** "GRT Granite" */
  label: string;
  /** For any of the legend's kinds. */
  on: boolean;
}

export interface Legend {
  group: Group;
  /** The kinds that a tap on an entry acts on. */
  kinds: MarkerKind[];
  entries: LegendEntry[];
}

/** Entries keep their places whatever is switched, so none moves under a finger. */
export function legendsOf(shownSets: ShownSets, drawing: View['drawing']): Legend[] {
  const legends = new Map<Group, { kinds: MarkerKind[]; entries: Map<string, LegendEntry> }>();
  for (const kind of MARKER_KINDS) {
    const shownSet = shownSets[kind];
    if (shownSet.total === 0 || (!shownSet.choices.on && shownSet.shownCount === 0)) continue;
    const { source } = shownSet.reach;
    const { colorBy, orientation, traceColorBy } = drawing[kind];
    const traced = kind === 'hole' && orientation ? traceGroupOf(traceColorBy) : undefined;
    for (const group of new Set([groupWithKey(kind, colorBy), traced])) {
      if (!group) continue;
      const legend = legends.get(group) ?? {
        kinds: [] as MarkerKind[],
        entries: new Map<string, LegendEntry>(),
      };
      legends.set(group, legend);
      legend.kinds.push(kind);
      for (const { value, label, on, total } of shownSet.rowsOf(group)) {
        // A trace may pass through an RQD class that is no hole's average.
        if (total === 0 && !(group === traced && group.fixedValues?.includes(value))) continue;
        legend.entries.set(value, {
          value,
          label,
          shortLabel: shortValueLabel(group, value, source),
          color: valueColor(group, value, source),
          on: on || !!legend.entries.get(value)?.on,
        });
      }
    }
  }
  return Array.from(legends, ([group, { kinds, entries }]) => ({
    group,
    kinds,
    entries: [...entries.values()].sort(rowOrder(group)),
  })).filter(({ entries }) => entries.length > 0);
}
