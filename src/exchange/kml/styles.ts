import { PLAIN_STYLE, type ShapeStyle } from '@/mapping/layers/shapes';
import type { Part } from '@/records/kinds/layer';

import { child, flagOf, textOf, type XmlNode } from './xmlElements';

interface Color {
  hex: string;
  opacity: number;
}

/** What one element says of a style. The rest comes from the shared style that it names. */
export interface KmlStyle {
  iconColor?: Color;
  lineColor?: Color;
  fillColor?: Color;
  widthPx?: number;
  filled?: boolean;
  outlined?: boolean;
  sharedId?: string;
}

const WIDEST_PX = 20;
/** Ends a circle of styles that name each other. */
const LONGEST_CHAIN = 5;

export function colorOf(node: XmlNode | undefined): Color | undefined {
  const digits = /^#?((?:[\da-f]{2}){3,4})$/i.exec(textOf(node, 'color'))?.[1];
  if (!digits) return undefined;
  const [alpha, blue, green, red] = digits.padStart(8, 'f').match(/../g)!;
  return { hex: `#${red}${green}${blue}`.toUpperCase(), opacity: parseInt(alpha, 16) / 255 };
}

export function ownStyleOf(node: XmlNode): XmlNode | undefined {
  return child(node, 'Style') ?? child(node, 'StyleMap');
}

/** Of a Style, a StyleMap, or an element that holds or names one. */
export function styleIn(node: XmlNode | undefined): KmlStyle {
  if (!node) return {};
  if (node.name === 'StyleMap')
    return styleIn(node.children.find((pair) => textOf(pair, 'key') === 'normal'));
  if (node.name !== 'Style') {
    const style = styleIn(ownStyleOf(node));
    const url = textOf(node, 'styleUrl');
    if (url) style.sharedId = url.slice(url.lastIndexOf('#') + 1);
    return style;
  }
  const [line, polygon] = [child(node, 'LineStyle'), child(node, 'PolyStyle')];
  const widthPx = parseFloat(textOf(line, 'width'));
  return {
    iconColor: colorOf(child(node, 'IconStyle')),
    lineColor: colorOf(line),
    fillColor: colorOf(polygon),
    widthPx: widthPx >= 0 ? Math.min(widthPx, WIDEST_PX) : undefined,
    filled: flagOf(child(polygon, 'fill')),
    outlined: flagOf(child(polygon, 'outline')),
  };
}

/** A placemark's own style lies over the shared one that it names. */
export function shapeStyle(own: KmlStyle, shared: ReadonlyMap<string, KmlStyle>, parts: Part[]): ShapeStyle {
  const chain: KmlStyle[] = [];
  for (let style: KmlStyle | undefined = own; style && chain.length < LONGEST_CHAIN;) {
    chain.push(style);
    style = style.sharedId ? shared.get(style.sharedId) : undefined;
  }
  const given = <K extends keyof KmlStyle>(key: K): KmlStyle[K] =>
    chain.find((style) => style[key] !== undefined)?.[key];
  const all = (type: Part['type']): boolean => parts.every((part) => part.type === type);

  const color = given(all('Point') ? 'iconColor' : 'lineColor')?.hex ?? PLAIN_STYLE.color;
  const fill = given('fillColor');
  const filled = given('filled') ?? true;
  const widthPx = given('widthPx') ?? PLAIN_STYLE.widthPx;
  return {
    color,
    widthPx: all('Polygon') ? (filled && given('outlined') === false ? 0 : widthPx) : Math.max(1, widthPx),
    fillColor: fill?.hex ?? color,
    fillOpacity: filled ? (fill?.opacity ?? PLAIN_STYLE.fillOpacity) : 0,
  };
}
