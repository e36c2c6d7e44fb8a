// A DOM parser cannot pause, so a large file would freeze the screen, and it refuses the undeclared
// prefixes that desktop GIS programs write. Prefixes are dropped here, and no DTD entity is expanded.
import { type OnProgress, progressTicker } from '@/util/progress';

export interface XmlNode {
  name: string;
  attributes: string;
  text: string;
  children: XmlNode[];
}

const MAX_DEPTH = 100;
const PACE_LETTERS = 8192;
const TAG = /<(\/?)(?:[^\s<>/:!?]+:)?([^\s<>/:!?]+)((?:\s+[^\s<>=/]+\s*=\s*(?:"[^"]*"|'[^']*'))*)\s*(\/?)>/y;
const PASSAGES = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
  ['<?', '?>'],
  ['<!', '>'],
];
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decoded(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);/g, (whole, name: string) => {
    const code = Number(`0${name.slice(1)}`);
    return ENTITIES[name] ?? (code <= 0x10ffff ? String.fromCodePoint(code) : whole);
  });
}

export async function xmlTree(xml: string, onProgress?: OnProgress): Promise<XmlNode> {
  const tick = progressTicker(onProgress);
  const open: XmlNode[] = [{ name: '', attributes: '', text: '', children: [] }];
  let at = 0;
  const broken = (fault: string): Error =>
    new Error(`It is broken at line ${xml.slice(0, at).split('\n').length}: ${fault}. Export it again.`);

  for (let pacedAt = 0, next; (next = xml.indexOf('<', at)) >= 0;) {
    if (at - pacedAt > PACE_LETTERS) await tick((pacedAt = at), xml.length);
    const node = open[open.length - 1];
    if (next > at) node.text += decoded(xml.slice(at, next));
    TAG.lastIndex = at = next;
    const match = TAG.exec(xml);
    if (!match) {
      const [start, end] = PASSAGES.find(([opening]) => xml.startsWith(opening, at)) ?? [];
      const endAt = end ? xml.indexOf(end, at) : -1;
      if (!start || !end || endAt < 0) throw broken('a tag cannot be read');
      if (end === ']]>') node.text += xml.slice(at + start.length, endAt);
      at = endAt + end.length;
      continue;
    }
    const [whole, closes, name, attributes, empty] = match;
    if (closes) {
      if (name !== node.name) throw broken(`</${name}> does not close <${node.name}>`);
      open.pop();
    } else {
      if (open.length > MAX_DEPTH)
        throw new Error(`It is nested deeper than ${MAX_DEPTH}. Flatten its folders.`);
      const element = { name, attributes, text: '', children: [] };
      node.children.push(element);
      if (!empty) open.push(element);
    }
    at += whole.length;
  }
  if (open.length > 1) throw broken('it ends too soon');
  return open[0];
}

export function child(node: XmlNode | undefined, name: string): XmlNode | undefined {
  return node?.children.find((each) => each.name === name);
}

export function textOf(node: XmlNode | undefined, name: string): string {
  return child(node, name)?.text.trim() ?? '';
}

export function attributeOf(node: XmlNode, name: 'id' | 'name'): string {
  return decoded(new RegExp(`[\\s:]${name}\\s*=\\s*(["'])(.*?)\\1`).exec(node.attributes)?.[2] ?? '');
}

/** In the file's order. It does not look inside those that it finds. */
export function findAll(node: XmlNode, names: readonly string[], found: XmlNode[] = []): XmlNode[] {
  for (const each of node.children) {
    if (names.includes(each.name)) found.push(each);
    else findAll(each, names, found);
  }
  return found;
}
