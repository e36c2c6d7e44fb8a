// The holes' traces. A hole has a feature for each value that may colour a part of it, so a switch changes
// only the mask: a stretch takes the first of its values that is on, and is faint if none is, or if it lies
// outside the depth window.
import type { Feature } from 'geojson';

import type { Hole, LiveRecords } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { traceGroupOf, valueColor } from '@/visibility/colouring/valueColor';
import { EVERY_VALUE, isOn } from '@/visibility/groupChoice';
import { NO_VALUE, shortValueLabel } from '@/visibility/groups';
import { type MarkerIndex, markerIndexOf } from '@/visibility/markerIndex';
import type { ShownSet } from '@/visibility/shownSet';
import type { Drawing } from '@/visibility/view';

import { drawableText } from '../artwork';
import { MASK } from '../description';
import { styleFinder } from '../markers/markerFeatures';
import { type PlanTrace, planTraceOf } from './planTrace';
import { logOf, stretchesOf } from './stretches';

type TraceColoring = Drawing['traceColorBy'];

const PLAIN_PX = 2;
const COLORED_PX = 5;

interface Part {
  feature: Feature;
  hole: Hole;
  trace: PlanTrace;
  value: string;
  values: readonly string[];
  inWindow: boolean;
}

export interface Traces {
  features: readonly Feature[];
  mask: Uint8Array;
  parts: readonly Part[];
}

export class TraceFeatures {
  private known = new WeakMap<PlanTrace, { log: unknown; styleColor: string; parts: Part[] }>();
  private last?: { index: MarkerIndex; look: string; parts: Part[]; features: Feature[] };

  constructor(private readonly source: LiveRecords) {}

  of(holes: ShownSet, colorBy: TraceColoring): Traces {
    const { window } = holes.reach;
    const look = `${colorBy} ${window?.fromM} ${window?.toM}`;
    const index = markerIndexOf(this.source, 'hole');
    if (this.last?.look !== look) this.known = new WeakMap();
    if (this.last?.look !== look || this.last.index !== index) {
      const parts = this.partsOf(holes, colorBy);
      const same =
        parts.length === this.last?.parts.length && parts.every((part, at) => part === this.last!.parts[at]);
      this.last = {
        index,
        look,
        parts,
        features: same ? this.last!.features : parts.map(({ feature }) => feature),
      };
    }
    const { parts, features } = this.last;

    const choice = (traceGroupOf(colorBy) && holes.choices.groups[colorBy]) ?? EVERY_VALUE;
    const mask = new Uint8Array(parts.length);
    parts.forEach(({ hole, value, values, inWindow }, place) => {
      const firstOn = values.find((each) => isOn(choice, each));
      if (value !== (firstOn ?? values[0]) || !holes.isShown(hole.id)) mask[place] = MASK.none;
      else mask[place] = inWindow && firstOn !== undefined ? MASK.full : MASK.faint;
    });
    return { features, mask, parts };
  }

  private partsOf(holes: ShownSet, colorBy: TraceColoring): Part[] {
    const { source } = this;
    const group = traceGroupOf(colorBy);
    const styleOf = styleFinder(source);
    return (holes.markers as Hole[]).flatMap((hole) => {
      const trace = planTraceOf(hole, source);
      if (!trace) return [];
      const [log, styleColor] = [logOf(hole.id, colorBy, source), styleOf(hole).color];
      const known = this.known.get(trace);
      if (known?.log === log && known.styleColor === styleColor) return known.parts;

      const stretches = stretchesOf(log, trace.endM, holes.reach.window);
      const alike = groupBy(stretches, ({ values, inWindow }) => `${inWindow} ${values}`);
      const parts = [...alike.values()].flatMap((some) => {
        const [{ values, inWindow }] = some;
        const coordinates = some.map((stretch) => trace.between(stretch));
        return values.map((value): Part => {
          const logged = group && value !== NO_VALUE;
          const properties = {
            name: hole.name,
            color: group ? valueColor(group, value, source) : styleColor,
            widthPx: logged ? COLORED_PX : PLAIN_PX,
            text: logged ? drawableText(shortValueLabel(group, value, source)) : '',
          };
          const feature: Feature = {
            type: 'Feature',
            properties,
            geometry: { type: 'MultiLineString', coordinates },
          };
          return { feature, hole, trace, value, values, inWindow };
        });
      });
      this.known.set(trace, { log, styleColor, parts });
      return parts;
    });
  }
}
