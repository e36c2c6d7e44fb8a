// The style editor's rules, and the style that a new marker starts with.
import {
  DEFAULT_STYLE_IDS,
  type MarkerStyle,
  type MarkerStyleFields,
  markerStylesOf,
  styleOrDefault,
} from '@/records/kinds/markerStyle';
import type { Hole, Point, RecordSource } from '@/records/register';
import type { FormRules } from '@/util/formRules';
import { sameName } from '@/util/names';

export const NEW_STYLE: MarkerStyleFields = { name: '', shape: 'circle', color: '#FF7A1A', sizePx: 18 };

/** "f80", "#ff8800" and " FF8800 " all give "#FF8800". Null where it is no colour code. */
export function parseColor(typed: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(typed.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function markerStyleRules(
  styles: readonly MarkerStyle[],
  styleId: string,
): FormRules<MarkerStyleFields, MarkerStyleFields> {
  return {
    toValues: ({ name, shape, color, sizePx }) => ({ name, shape, color, sizePx }),
    parse: (values, read) => {
      const color = parseColor(values.color);
      if (!color) read.fail('color', 'Choose a colour above, or type a code such as #FF7A1A');
      return { ...values, name: read.requiredText('name', 'Type a name for the style'), color: color ?? '' };
    },
    check: ({ name }) => {
      const twin = styles.find((style) => style.id !== styleId && sameName(style.name, name));
      if (!twin) return {};
      const message = { name: `There is already a style ${twin.name}. Type another name` };
      // A twin that a merge brought only warns, so that the rest of the style stays editable.
      const unchanged = styles.some((style) => style.id === styleId && style.name === name);
      return unchanged ? { warnings: message } : { errors: message };
    },
  };
}

/** The style of the last marker of that kind that this device logged. */
export function lastUsedStyleId(source: RecordSource, kind: 'point' | 'hole', deviceId: string): string {
  let last: Point | Hole | undefined;
  for (const marker of source.all(kind)) {
    if (marker.createdBy === deviceId && (!last || marker.createdAt >= last.createdAt)) last = marker;
  }
  return styleOrDefault(
    markerStylesOf(source.all('markerStyle')),
    last?.styleId ?? DEFAULT_STYLE_IDS[kind],
    kind,
  ).id;
}

/** How many points and holes wear each style, by its id. */
export function styleUses(markers: readonly (Point | Hole)[]): Map<string, number> {
  const uses = new Map<string, number>();
  for (const { styleId } of markers) uses.set(styleId, (uses.get(styleId) ?? 0) + 1);
  return uses;
}
