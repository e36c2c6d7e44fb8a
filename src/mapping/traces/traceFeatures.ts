// The holes' traces. A hole has a feature for each value that may colour a part of it, so a switch changes
// only the mask: a stretch takes the first of its values that is on, and is faint if none is, or if it lies
// outside the depth window.
import type { Feature } from 'geojson';

import type { Interval } from '@/geology/intervals/intervals';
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

export interface TraceLines {
  colorBy: TraceColoring;
  features: readonly Feature[];
  parts: readonly Part[];
}

export interface Traces extends TraceLines {
  mask: Uint8Array;
}

/** The lines may be older than the shown set, while newer ones are worked out. */
export function maskedTraces(lines: TraceLines, holes: ShownSet): Traces {
  const { colorBy, parts } = lines;
  const choice = (traceGroupOf(colorBy) && holes.choices.groups[colorBy]) ?? EVERY_VALUE;
  const mask = new Uint8Array(parts.length);
  parts.forEach(({ hole, value, values, inWindow }, place) => {
    const firstOn = values.find((each) => isOn(choice, each));
    if (value !== (firstOn ?? values[0]) || !holes.isShown(hole.id)) mask[place] = MASK.none;
    else mask[place] = inWindow && firstOn !== undefined ? MASK.full : MASK.faint;
  });
  return { ...lines, mask };
}

interface Look {
  colorBy: TraceColoring;
  window: Interval | null;
}

const keyOf = ({ colorBy, window }: Look): string => `${colorBy} ${window?.fromM} ${window?.toM}`;

export class TraceFeatures {
  private readonly known = new WeakMap<PlanTrace, { key: string; log: unknown; parts: Part[] }>();
  private last?: { key: string; index: MarkerIndex; lines: TraceLines };

  constructor(private readonly source: LiveRecords) {}

  /** Yields after each hole. The same lines for as long as they look the same, and null while traces are off. */
  *linesOf(holes: ShownSet, { orientation, traceColorBy }: Drawing): Generator<void, TraceLines | null> {
    if (!orientation) return null;
    const { source, last } = this;
    const look = { colorBy: traceColorBy, window: holes.reach.window };
    const [key, index] = [keyOf(look), markerIndexOf(source, 'hole')];
    if (last?.key === key && last.index === index) return last.lines;

    const styleOf = styleFinder(source);
    const parts: Part[] = [];
    for (const hole of index.markers as Hole[]) {
      parts.push(...this.partsOf(hole, styleOf(hole).color, look));
      yield;
    }
    const same =
      parts.length === last?.lines.parts.length && parts.every((part, at) => part === last.lines.parts[at]);
    const lines = same
      ? last.lines
      : { colorBy: traceColorBy, parts, features: parts.map(({ feature }) => feature) };
    this.last = { key, index, lines };
    return lines;
  }

  private partsOf(hole: Hole, styleColor: string, look: Look): Part[] {
    const { source } = this;
    const trace = planTraceOf(hole, source);
    if (!trace) return [];
    const [key, log] = [`${keyOf(look)} ${styleColor}`, logOf(hole.id, look.colorBy, source)];
    const known = this.known.get(trace);
    if (known?.key === key && known.log === log) return known.parts;

    const group = traceGroupOf(look.colorBy);
    const stretches = stretchesOf(log, trace.endM, look.window);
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
    this.known.set(trace, { key, log, parts });
    return parts;
  }
}
