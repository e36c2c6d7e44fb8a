// The strip log on A4 sheets, each with a title block and a legend. Sizes are points, 72 to the inch.
import type { Drawing } from '@/geology/stripLog/drawing';
import { isBlank, surveyCaveat } from '@/geology/stripLog/stripContent';
import { StripLog } from '@/geology/stripLog/stripLog';
import { type LengthUnit, toMetres, wholeMm } from '@/util/units';

import { escaped, projectLine } from '../printedPage';
import { collarFacts, type Fact } from './holeFacts';
import type { PrintedHole } from './printedHole';

/** Between the page's margins. The drawing is stretched to them, so its scale does not rest on a browser's pixel. */
const WIDTH = 516;
const POINTS_PER_M = 72 / 0.0254;

/** The paper that depth takes on a sheet, and the usual scales, each with the most sheets that it may fill. */
const SHEETS: Record<LengthUnit, { paperM: number; scales: [scale: number, most: number][] }> = {
  m: {
    paperM: 0.2,
    scales: [
      [50, 1],
      [100, 3],
      [250, 20],
    ],
  },
  ft: {
    paperM: toMetres(8 / 12, 'ft'),
    scales: [
      [60, 1],
      [120, 3],
      [240, 20],
    ],
  },
};

/** The largest usual scale that keeps the log to a few sheets. A very deep hole halves the last until it fits. */
export function sheetPlan(endM: number, unit: LengthUnit): { scale: number; sheetM: number; sheets: number } {
  const { paperM, scales } = SHEETS[unit];
  const sheetsAt = (scale: number): number => Math.ceil(wholeMm(endM) / wholeMm(scale * paperM));
  let [scale, most] = scales.find(([each, limit]) => sheetsAt(each) <= limit) ?? scales.at(-1)!;
  while (sheetsAt(scale) > most) scale *= 2;
  return { scale, sheetM: scale * paperM, sheets: sheetsAt(scale) };
}

function svgOf({ width, height, paths, texts }: Drawing): string {
  const shapes = paths.map(
    ({ d, fill = 'none', stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth.toFixed(2)}"/>`,
  );
  const lettering = texts.map(
    ({ text, x, y, size, color, anchor, bold }) =>
      `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" text-anchor="${anchor}"${bold ? ' font-weight="bold"' : ''}>${escaped(text)}</text>`,
  );
  return `<svg viewBox="0 0 ${width} ${height}">${shapes.join('')}${lettering.join('')}</svg>`;
}

const factBox = ([name, value]: Fact): string =>
  `<div><small>${escaped(name)}</small>${escaped(value || '–')}</div>`;

export function stripSheets(printed: PrintedHole): string {
  const { project, hole, unit, content } = printed;
  if (isBlank(content)) return '';
  const { scale, sheetM, sheets } = sheetPlan(content.endM, unit);
  const log = new StripLog(content, 'paper', WIDTH);
  const height = SHEETS[unit].paperM * POINTS_PER_M + log.trim;
  const facts = collarFacts(printed).map(factBox).join('');
  const legend = svgOf(log.legend(WIDTH, { rocks: false }));
  const caveat = `<p class="note">${escaped(surveyCaveat(content) ?? '')}</p>`;

  return Array.from({ length: sheets }, (_, sheet) => {
    const view = { fromM: sheet * sheetM, toM: (sheet + 1) * sheetM };
    return `<section class="sheet"><header><b>${escaped(hole.name)}</b><span>${escaped(projectLine(project))}</span><i>Scale 1:${scale} on A4 · Sheet ${sheet + 1} of ${sheets}</i></header>
<div class="facts">${facts}</div>${svgOf(log.draw(log.scaleOf(view, height)))}${legend}${caveat}</section>`;
  }).join('\n');
}
