// The narrow tracks: samples as bars, and a mark for whatever is on the hole's list to check.
import { groupBy } from '@/util/groupBy';
import { symbolOutline } from '../../structures/symbolOutline';
import { cutToFit, LINE_SPACING, wrapped } from '../drawing';
import type { StripContent } from '../stripContent';
import { barHeight, type Canvas, type Track, type TrackCanvas } from './track';

/** Duplicates lie beside the samples that they repeat, in this share of the track. */
const DUPLICATE_SHARE = 0.2;
/** In letter heights: a track must be wider to bear IDs or messages. */
const NARROWEST_FOR_WORDS = 4;

function drawSamples({ pen, scale, content, inks, size, left, width }: TrackCanvas): void {
  const mainWidth = width * (1 - DUPLICATE_SHARE) - size / 8;
  for (const [duplicates, samples] of groupBy(content.samples, ({ record }) => record.type === 'duplicate')) {
    for (const band of scale.bands(samples)) {
      const height = barHeight(band, size);
      if (duplicates) {
        pen.box(left + width * (1 - DUPLICATE_SHARE), band.top, width * DUPLICATE_SHARE, height, inks.label);
        continue;
      }
      pen.box(left, band.top, mainWidth, height, inks.sample);
      if (height < size || mainWidth < NARROWEST_FOR_WORDS * size) continue;
      const name = cutToFit(band.entries[0].record.name, mainWidth, size);
      pen.write(name, left + mainWidth / 2, band.top + height / 2, {
        size,
        color: inks.onBright,
        anchor: 'middle',
      });
    }
  }
}

export function sampleTrack({ samples }: StripContent): Track {
  return { headings: ['Samples', 'Smp'], entries: samples, draw: drawSamples };
}

/** A broken rule is a square and a warning a triangle, so that colour does not stand alone. */
export function drawFlag({ pen, inks, size }: Canvas, x: number, y: number, faulty: boolean): void {
  if (faulty) pen.path(x, y, symbolOutline('joint', size * 0.58), { fill: inks.error });
  else pen.path(x, y + size / 8, symbolOutline('fault', size * 0.52), { fill: inks.warning });
  pen.write('!', x, y, {
    size: size * 0.8,
    color: faulty ? inks.paper : inks.onBright,
    anchor: 'middle',
    bold: true,
  });
}

function drawFlags({ pen, scale, content, inks, size, left, width }: TrackCanvas): void {
  const rows = groupBy(scale.inView(content.flags), ({ fromM }) => Math.floor(scale.yOf(fromM) / size));
  const marks = Array.from(rows.values(), (flags) => flags.find(({ faulty }) => faulty) ?? flags[0]);
  const wordsWidth = width - 1.6 * size;
  const worded = wordsWidth >= NARROWEST_FOR_WORDS * size;
  marks.forEach(({ fromM, faulty, message }, place) => {
    const y = scale.yOf(fromM);
    drawFlag({ pen, inks, size }, left + (worded ? 0.7 * size : width / 2), y, faulty);
    const nextY = place + 1 < marks.length ? scale.yOf(marks[place + 1].fromM) : scale.bottom + size;
    const lines = worded
      ? wrapped(message, wordsWidth, size, Math.floor((nextY - y) / (LINE_SPACING * size)))
      : [];
    lines.forEach((text, line) =>
      pen.write(text, left + width - wordsWidth, y + line * LINE_SPACING * size, { size, color: inks.text }),
    );
  });
}

export function flagTrack({ flags }: StripContent): Track {
  return { headings: ['Flags', '!'], entries: flags, worded: true, draw: drawFlags };
}
