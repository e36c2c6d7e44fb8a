// The key to a strip log. It has only what the hole uses, apart from the RQD classes.
import { rqdColors } from '@/assets/theme';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES } from '@/records/kinds/structure';
import { codeColor } from '../codes/codeColor';
import { codeWithLabel } from '../codes/codeLists';
import { codesUsed } from '../codes/codesUsed';
import { RQD_CLASS_LABELS, RQD_CLASSES, type RqdClass } from '../intervals/runs/recovery';
import { symbolOutline } from '../structures/symbolOutline';
import { cutToFit, type Drawing, textWidth } from './drawing';
import type { StripContent } from './stripContent';
import { drawFlag } from './tracks/markTracks';
import { symbolPaint } from './tracks/structureTrack';
import type { Canvas } from './tracks/track';

interface Key {
  label: string;
  /** Given the symbol's centre. */
  draw(x: number, y: number): void;
}

const RQD_RANGES: Record<RqdClass, string> = {
  veryPoor: '0–25',
  poor: '25–50',
  fair: '50–75',
  good: '75–90',
  excellent: '90–100',
};

// In letter heights.
const TITLE_WIDTH = 6.5;
const SYMBOL_WIDTH = 1.5;
const LINE_HEIGHT = 1.55;

function keysOf(canvas: Canvas, content: StripContent, rocks: boolean): [title: string, keys: Key[]][] {
  const { pen, inks, size } = canvas;
  const swatch = (label: string, color: string): Key => ({
    label,
    draw: (x, y) => pen.box(x - size / 2, y - size / 2, size, size, color),
  });
  const symbol = (label: string, type: (typeof STRUCTURE_TYPES)[number], oriented = true): Key => ({
    label,
    draw: (x, y) => pen.path(x, y, symbolOutline(type, size * 0.36), symbolPaint(type, oriented, inks, size)),
  });
  const tail: Key = {
    label: 'Dip direction, north up',
    draw: (x, y) => pen.line(x - size / 3, y + size / 3, size * 0.7, -size * 0.7, inks.text, size / 11),
  };
  const flag = (label: string, faulty: boolean): Key[] =>
    content.flags.some((each) => each.faulty === faulty)
      ? [{ label, draw: (x, y) => drawFlag(canvas, x, y, faulty) }]
      : [];

  const types = new Set(content.structures.map(({ record }) => record.type));
  const lithologies = rocks
    ? codesUsed(
        'lithology',
        content.domains.map(({ record }) => record),
      )
    : [];
  const duplicates = content.samples.some(({ record }) => record.type === 'duplicate');
  return [
    [
      'Lithology',
      lithologies.map((code) => swatch(codeWithLabel('lithology', code, content.codes), codeColor(code))),
    ],
    ['RQD', RQD_CLASSES.map((key) => swatch(`${RQD_CLASS_LABELS[key]} ${RQD_RANGES[key]}`, rqdColors[key]))],
    [
      'Structures',
      [
        ...STRUCTURE_TYPES.filter((type) => types.has(type)).map((type) =>
          symbol(STRUCTURE_TYPE_LABELS[type], type),
        ),
        ...(types.size > 0 ? [tail, symbol('No plane. Left of 0: no dip', 'bedding', false)] : []),
      ],
    ],
    [
      'Other',
      [
        ...(content.samples.length > 0 ? [swatch('Sample', inks.sample)] : []),
        ...(duplicates ? [swatch('Duplicate', inks.label)] : []),
        ...flag('Warning', false),
        ...flag('Breaks a logging rule', true),
      ],
    ],
  ];
}

export function drawLegend(canvas: Canvas, content: StripContent, width: number, rocks: boolean): Drawing {
  const { pen, inks, size } = canvas;
  const left = TITLE_WIDTH * size;
  let y = (-LINE_HEIGHT * size) / 2;
  for (const [title, keys] of keysOf(canvas, content, rocks)) {
    if (keys.length === 0) continue;
    y += LINE_HEIGHT * size;
    pen.write(title, 0, y, { size, color: inks.text, bold: true });
    let x = left;
    for (const { label, draw } of keys) {
      const text = cutToFit(label, width - left - SYMBOL_WIDTH * size, size);
      const keyWidth = SYMBOL_WIDTH * size + textWidth(text, size);
      if (x > left && x + keyWidth > width) [x, y] = [left, y + LINE_HEIGHT * size];
      draw(x + size / 2, y);
      pen.write(text, x + SYMBOL_WIDTH * size, y, { size, color: inks.text });
      x += keyWidth + size;
    }
  }
  return pen.finish(width, y + (LINE_HEIGHT * size) / 2);
}
