import { PLAIN_STYLE, type ShapeStyle } from '@/mapping/layers/shapes';
import type { Part } from '@/records/kinds/layer';

import { attributeOf, child, findAll, textOf, type XmlNode } from './xmlTree';

export function colorOf(node: XmlNode | undefined): { hex: string; opacity: number } | undefined {
  const [, alpha = 'ff', blue, green, red] =
    /^#?(\w\w)?(\w\w)(\w\w)(\w\w)$/.exec(textOf(node, 'color')) ?? [];
  if (!/^[\da-f]{8}$/i.test(alpha + blue + green + red)) return undefined;
  return { hex: `#${red}${green}${blue}`.toUpperCase(), opacity: parseInt(alpha, 16) / 255 };
}

/** A placemark's own style lies over the shared one that it names. */
export function styleReader(root: XmlNode): (placemark: XmlNode, parts: Part[]) => ShapeStyle {
  const definitions = findAll(root, ['Style', 'StyleMap', 'CascadingStyle']);
  const shared = new Map(definitions.map((node) => [attributeOf(node, 'id'), node]));
  shared.delete('');

  function stylesOf(node: XmlNode | undefined, hops = 0): XmlNode[] {
    if (!node || hops > 5) return [];
    if (node.name === 'Style') return [node];
    if (node.name === 'StyleMap')
      return stylesOf(
        node.children.find((pair) => textOf(pair, 'key') === 'normal'),
        hops + 1,
      );
    const named = shared.get(textOf(node, 'styleUrl').replace(/.*#/, ''));
    return [child(node, 'Style') ?? child(node, 'StyleMap'), named].flatMap((each) =>
      stylesOf(each, hops + 1),
    );
  }

  return (placemark, parts) => {
    const styles = stylesOf(placemark);
    const giving = (group: string, name: string): XmlNode | undefined =>
      styles.map((style) => child(style, group)).find((node) => child(node, name));
    const off = (name: string): boolean => ['0', 'false'].includes(textOf(giving('PolyStyle', name), name));
    const all = (type: Part['type']): boolean => parts.every((part) => part.type === type);

    const color =
      colorOf(giving(all('Point') ? 'IconStyle' : 'LineStyle', 'color'))?.hex ?? PLAIN_STYLE.color;
    const fill = colorOf(giving('PolyStyle', 'color'));
    const width = parseFloat(textOf(giving('LineStyle', 'width'), 'width'));
    const widthPx = width >= 0 ? Math.min(width, 20) : PLAIN_STYLE.widthPx;
    return {
      color,
      widthPx: all('Polygon') ? (off('outline') && !off('fill') ? 0 : widthPx) : Math.max(1, widthPx),
      fillColor: fill?.hex ?? color,
      fillOpacity: off('fill') ? 0 : (fill?.opacity ?? PLAIN_STYLE.fillOpacity),
    };
  };
}
