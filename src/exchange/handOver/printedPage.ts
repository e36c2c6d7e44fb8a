// A printed page is self-contained HTML. All text passes through `escaped`; only `Markup` does not.
import type { OpenProject } from '@/storage/project/openProject';
import { momentLabel } from '@/util/wording';

interface Markup {
  html: string;
}

const STYLE = `
@page { size: A4; margin: 14mm; @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; } }
body { margin: 0; font: 9pt sans-serif; color: #000; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1 { margin: 0; font-size: 18pt; overflow-wrap: anywhere; }
h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid #aaa; text-align: left; vertical-align: top; }
th { background: #e8e8e8; }
td { white-space: pre-wrap; }
td:last-child { overflow-wrap: anywhere; }
.id { width: max-content; max-width: 35mm; overflow-wrap: anywhere; }
.bar { width: 30mm; height: 8pt; border: 0.5pt solid #555; }
.bar div { height: 100%; }
.note { margin: 2pt 0; font-size: 8pt; color: #444; }`;

const escaped = (text: string): string => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** An ID is not broken at its hyphen, unless it is very long. */
export const idCell = (name: string): Markup => ({ html: `<div class="id">${escaped(name)}</div>` });

export function row(cells: readonly (string | Markup)[]): string {
  return `<tr>${cells.map((cell) => `<td>${typeof cell === 'string' ? escaped(cell || '–') : cell.html}</td>`).join('')}</tr>`;
}

/** The headings repeat on each page. */
export function section(title: string, headings: readonly string[], rows: readonly string[]): string {
  const head = headings.map((heading) => `<th>${escaped(heading)}</th>`).join('');
  const table = `<table><thead><tr>${head}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`;
  return `<h2>${escaped(title)}</h2>${rows.length > 0 ? table : '<p>None logged.</p>'}`;
}

export function printedPage(
  project: OpenProject,
  title: string,
  sections: readonly string[],
  notes: readonly string[],
): string {
  const { name, synthetic } = project.settings;
  const origin = `${name}${synthetic ? ' (synthetic records)' : ''} · ${momentLabel(project.author.now().toISOString())}`;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body><h1>${escaped(title)}</h1><p>${escaped(origin)}</p>${sections.join('\n')}
<h2>Notes</h2>${notes.map((note) => `<p class="note">${escaped(note)}</p>`).join('')}</body></html>`;
}
