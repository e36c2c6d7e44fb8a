// A printed page is self-contained HTML. All text passes through `escaped`; only `Markup` does not.
import type { OpenProject } from '@/storage/project/openProject';
import { momentLabel } from '@/util/wording';

interface Markup {
  html: string;
}

export type Cell = string | Markup;

const STYLE = `
@page { size: A4; margin: 14mm; @bottom-right { content: counter(page) " of " counter(pages); font: 7pt Helvetica, Arial, sans-serif; } }
body { margin: 0; font: 8pt Helvetica, Arial, sans-serif; color: #000; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1 { margin: 0; font-size: 18pt; overflow-wrap: anywhere; }
h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid #aaa; text-align: left; vertical-align: top; }
th { background: #e8e8e8; }
td { white-space: pre-wrap; }
td:last-child { overflow-wrap: anywhere; }
.id { width: max-content; max-width: 35mm; overflow-wrap: anywhere; }
.figure { text-align: right; }
td:last-child, th:last-child { padding-left: 8pt; }
.key { display: inline-block; margin-right: 12pt; }
.key i { display: inline-block; width: 7pt; height: 7pt; margin-right: 3pt; }
.sheet { break-after: page; }
.sheet svg { display: block; width: 100%; margin-top: 3pt; overflow: visible; }
.sheet header { display: flex; gap: 10pt; align-items: baseline; font-size: 8pt; }
.sheet header b { flex: none; max-width: 50%; font-size: 16pt; }
.sheet header span { flex: 1; }
.sheet header i { flex: none; font-style: normal; }
.sheet header *, .facts div { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.facts { display: grid; grid-template-columns: 36% 30% 19% 15%; margin-top: 3pt; border: solid #000; border-width: 0.5pt 0 0 0.5pt; font-size: 8pt; }
.facts div { padding: 2pt 4pt; border: solid #000; border-width: 0 0.5pt 0.5pt 0; }
.facts small { display: block; font-size: 6.5pt; color: #444; }
.note { margin: 2pt 0; font-size: 8pt; color: #444; }`;

export const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** An ID is not broken at its hyphen, unless it is very long. */
export const idCell = (name: string): Markup => ({ html: `<div class="id">${escaped(name)}</div>` });

export const figureCell = (text: string): Markup => ({
  html: `<div class="figure">${escaped(text || '–')}</div>`,
});

const markupOf = (cell: Cell): string => (typeof cell === 'string' ? escaped(cell || '–') : cell.html);

export function row(cells: readonly Cell[]): string {
  return `<tr>${cells.map((cell) => `<td>${markupOf(cell)}</td>`).join('')}</tr>`;
}

export const titled = (title: string, html: string): string => `<h2>${escaped(title)}</h2>${html}`;

/** The headings repeat on each page. */
export function section(title: string, headings: readonly Cell[], rows: readonly string[]): string {
  const head = headings.map((heading) => `<th>${markupOf(heading)}</th>`).join('');
  const table = `<table><thead><tr>${head}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`;
  return titled(title, rows.length > 0 ? table : '<p>None logged.</p>');
}

export function projectLine({ settings: { name, synthetic } }: OpenProject): string {
  return name + (synthetic ? ' (synthetic records)' : '');
}

interface Parts {
  title: string;
  /** Whole pages that come before the title. */
  sheets?: string;
  sections: readonly string[];
  notes: readonly string[];
}

export function printedPage(project: OpenProject, { title, sheets = '', sections, notes }: Parts): string {
  const origin = `${projectLine(project)} · printed ${momentLabel(project.author.now().toISOString())}`;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body>${sheets}<h1>${escaped(title)}</h1><p>${escaped(origin)}</p>${sections.join('\n')}
${titled('Notes', notes.map((note) => `<p class="note">${escaped(note)}</p>`).join(''))}</body></html>`;
}
