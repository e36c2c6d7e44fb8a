// The domains: a column in their lithologies' colours, and their description in words.
import type { CodeField, CodeFields } from '@/records/kinds/code';
import { codesOf } from '@/records/kinds/rockCodes';
import type { Domain } from '@/records/register';
import { codeColor } from '../../codes/codeColor';
import { codeLabel } from '../../codes/codeLists';
import { intervalLengthM } from '../../intervals/intervals';
import { cutToFit, LINE_SPACING, wrapped } from '../drawing';
import type { StripContent } from '../stripContent';
import type { Track, TrackCanvas } from './track';

/** Of the colour column, for each of a second and a third lithology. */
const EXTRA_SHARE = 0.22;
/** In letter heights. */
const CODE_WIDTH = 2.9;

/** The domains in view, each with the lines of text that its height holds. Of several thin ones, the longest. */
function domainBands({ scale, content, size }: TrackCanvas) {
  return scale.bands(content.domains).map(({ top, bottom, entries }) => {
    const lines = Math.floor((bottom - top) / (size * LINE_SPACING) + 0.15);
    const firstY = top + Math.min((bottom - top) / 2, size * 0.8);
    const { record } = entries.reduce((a, b) => (intervalLengthM(b) > intervalLengthM(a) ? b : a));
    return {
      top,
      bottom,
      lines,
      domain: record,
      lineY: (line: number) => firstY + line * size * LINE_SPACING,
    };
  });
}

function drawLithology(canvas: TrackCanvas): void {
  const { pen, inks, size, left, width } = canvas;
  const colorWidth = width - CODE_WIDTH * size;
  const bands = domainBands(canvas);
  for (const { top, bottom, lines, lineY, domain } of bands) {
    const codes = codesOf(domain, 'lithology');
    if (codes.length === 0) pen.box(left, top, colorWidth, bottom - top, inks.track);
    let x = left;
    codes.forEach((code, place) => {
      const share = place === 0 ? 1 - EXTRA_SHARE * (codes.length - 1) : EXTRA_SHARE;
      pen.box(x, top, colorWidth * share, bottom - top, codeColor(code));
      x += colorWidth * share;
      if (place >= lines) return;
      const lettering = { size, color: place === 0 ? inks.text : inks.label, bold: place === 0 };
      pen.write(
        cutToFit(code, (CODE_WIDTH - 0.3) * size, size),
        left + colorWidth + 0.3 * size,
        lineY(place),
        lettering,
      );
    });
  }
  // Two units can share a colour, so each contact is ruled.
  for (const { top, bottom } of bands)
    if (bottom - top > size / 3) pen.line(left, top, colorWidth, 0, inks.onBright, size / 12);
}

export function lithologyTrack({ domains }: StripContent): Track {
  return { headings: ['Lithology', 'Rock'], entries: domains, worded: true, draw: drawLithology };
}

function describe(domain: Domain, custom: readonly CodeFields[]): [rock: string, rest: string] {
  const named = (field: CodeField): string =>
    codesOf(domain, field)
      .map((code) => codeLabel(field, code, custom))
      .join(', ');
  const titled = (title: string, field: CodeField): string => named(field) && `${title}: ${named(field)}`;
  const rest = [
    domain.description.replace(/\.\s*$/, ''),
    [domain.weathering, domain.strength].filter(Boolean).join(', '),
    titled('Alteration', 'alteration'),
    titled('Minerals', 'mineralization'),
  ];
  return [named('lithology'), rest.flatMap((part) => (part ? `${part}.` : [])).join(' ')];
}

function drawDescriptions(canvas: TrackCanvas): void {
  const { pen, scale, content, inks, size, left, width } = canvas;
  const indent = size / 4;
  for (const { top, bottom, lines, lineY, domain } of domainBands(canvas)) {
    for (const y of [top, bottom].filter((edge) => edge > scale.top && edge < scale.bottom))
      pen.line(left, y, width, 0, inks.label, size / 16);
    const [rock, rest] = describe(domain, content.codes);
    const title = wrapped(rock, width - indent, size, Math.min(lines, 2));
    [...title, ...wrapped(rest, width - indent, size, lines - title.length)].forEach((text, line) =>
      pen.write(text, left + indent, lineY(line), { size, color: inks.text, bold: line < title.length }),
    );
  }
}

export function descriptionTrack({ domains }: StripContent): Track {
  return { headings: ['Description'], entries: domains, worded: true, draw: drawDescriptions };
}
