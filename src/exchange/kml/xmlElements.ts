// A DOM parser cannot pause and holds the whole tree, so a large file would freeze the screen and fill the
// memory. It also refuses the undeclared prefixes that desktop GIS programs write. Prefixes are dropped
// here, and no DTD entity is expanded.
import { decodeXML } from 'entities/decode';

import { type OnProgress, progressTicker } from '@/util/progress';

import { checkLimit } from './limits';

export interface XmlNode {
  name: string;
  attributes: string;
  text: string;
  children: XmlNode[];
}

const PACE_LETTERS = 8192;
const TAG = /<(\/?)(?:[^\s<>/:!?]+:)?([^\s<>/:!?]+)((?:\s+[^\s<>=/]+\s*=\s*(?:"[^"]*"|'[^']*'))*)\s*(\/?)>/y;
const PASSAGES = [
  ['<![CDATA[', ']]>'],
  ['<!--', '-->'],
  ['<?', '?>'],
  ['<!', '>'],
];
/** People write HTML straight into these. All its words are their text, and a description keeps the tags too. */
const TEXT_ELEMENTS = new Set(['name', 'description', 'value', 'SimpleData']);

function broken(xml: string, at: number, fault: string): Error {
  let line = 1;
  for (let end = xml.indexOf('\n'); end >= 0 && end < at; end = xml.indexOf('\n', end + 1)) line++;
  return new Error(`It is broken at line ${line}: ${fault}. Export it again.`);
}

/** Hands over each outermost element of these names as it closes, and keeps none. Its ancestors come empty. */
export async function readElements(
  xml: string,
  names: readonly string[],
  take: (element: XmlNode, ancestors: readonly XmlNode[]) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const tick = progressTicker(onProgress);
  const open: XmlNode[] = [{ name: '', attributes: '', text: '', children: [] }];
  let wanted: XmlNode | undefined;
  let wantedAt = 0;
  let textElement: XmlNode | undefined;
  let at = 0;

  for (let pacedAt = 0, next; (next = xml.indexOf('<', at)) >= 0;) {
    if (at - pacedAt > PACE_LETTERS) await tick((pacedAt = at), xml.length);
    let node = open[open.length - 1];
    if (wanted) {
      checkLimit('elementLetters', next - wantedAt);
      if (next > at) (textElement ?? node).text += decoded(xml.slice(at, next));
    }
    TAG.lastIndex = at = next;
    const match = TAG.exec(xml);
    if (!match) {
      const [start, end] = PASSAGES.find(([opening]) => xml.startsWith(opening, at)) ?? [];
      const endAt = end ? xml.indexOf(end, at) : -1;
      if (!start || !end || endAt < 0) throw broken(xml, at, 'a tag cannot be read');
      if (wanted && end === ']]>') (textElement ?? node).text += xml.slice(at + start.length, endAt);
      at = endAt + end.length;
      continue;
    }
    const { 0: tag, 1: closes, 2: name, 3: attributes, 4: empty } = match;
    if (closes && name !== node.name) throw broken(xml, at, `</${name}> does not close <${node.name}>`);
    at += tag.length;
    if (!closes) {
      checkLimit('depth', open.length);
      const parent = node;
      open.push((node = { name, attributes, text: '', children: [] }));
      if (wanted && !textElement) {
        parent.children.push(node);
        if (TEXT_ELEMENTS.has(name)) textElement = node;
      } else if (!wanted && names.includes(name)) [wanted, wantedAt] = [node, at];
    }
    if (textElement?.name === 'description' && node !== textElement) textElement.text += tag;
    if (closes || empty) {
      open.pop();
      if (node === textElement) textElement = undefined;
      if (node === wanted) {
        wanted = undefined;
        take(node, open);
      }
    }
  }
  if (open.length > 1) throw broken(xml, at, 'it ends too soon');
}

function decoded(text: string): string {
  return text.includes('&') ? decodeXML(text) : text;
}

export function child(node: XmlNode | undefined, name: string): XmlNode | undefined {
  return node?.children.find((each) => each.name === name);
}

export function textOf(node: XmlNode | undefined, name: string): string {
  return child(node, name)?.text.trim() ?? '';
}

/** What a yes-or-no element says, if there is one. */
export function flagOf(node: XmlNode | undefined): boolean | undefined {
  return node && !/^(0|false)$/i.test(node.text.trim());
}

const ATTRIBUTES = { id: /[\s:]id\s*=\s*(["'])([^]*?)\1/, name: /[\s:]name\s*=\s*(["'])([^]*?)\1/ };

export function attributeOf(node: XmlNode, name: keyof typeof ATTRIBUTES): string {
  return decoded(ATTRIBUTES[name].exec(node.attributes)?.[2] ?? '');
}

/** In the file's order. It does not look inside those that it finds. */
export function findAll(node: XmlNode, names: readonly string[], found: XmlNode[] = []): XmlNode[] {
  for (const each of node.children) {
    if (names.includes(each.name)) found.push(each);
    else if (each.children.length > 0) findAll(each, names, found);
  }
  return found;
}
