// A run's measures as bars. Where several runs share a bar, it shows the worst, so that no bad ground is hidden.
import { rqdColors } from '@/assets/theme';
import { toMetres } from '@/util/units';
import { frequencyText } from '../../intervals/runs/fractures';
import { percentLabel, rqdClassOf } from '../../intervals/runs/recovery';
import { roundStep } from '../depthScale';
import { textWidth } from '../drawing';
import type { RunEntry, StripContent } from '../stripContent';
import { barHeight, type Inks, type Track, type TrackCanvas } from './track';

interface Measure {
  key: keyof RunEntry & ('tcrPct' | 'scrPct' | 'rqdPct' | 'fracturesPerM');
  /** The value that fills the track. */
  full: number;
  worse(a: number, b: number): number;
  label(value: number | null): string;
  color(value: number, inks: Inks): string;
  /** Its bars have the bright colours of its classes. */
  classed?: boolean;
}

/** More than this is rubble, and must not flatten the rest of the track. */
const MOST_FRACTURES_PER_M = 30;

function drawBars({ pen, scale, content, inks, size, left, width }: TrackCanvas, measure: Measure): void {
  for (const band of scale.bands(content.runs)) {
    let value: number | null = null;
    for (const { [measure.key]: own } of band.entries)
      if (own !== null) value = measure.worse(own, value ?? own);
    const height = barHeight(band, size);
    // A zero keeps a sliver, unlike a value that was not measured.
    const length = value === null ? 0 : Math.max(size / 6, width * Math.min(1, value / measure.full));
    pen.box(left, band.top, width, height, inks.track);
    if (value !== null) pen.box(left, band.top, length, height, measure.color(value, inks));
    if (height < size) continue;

    const [label, pad] = [measure.label(value), size / 4];
    const middle = band.top + height / 2;
    const fits = length >= Math.min(width / 2, textWidth(label, size) + 2 * pad);
    // Plain text cannot be read on a class colour, so it goes inside such a bar in dark ink, or after it.
    if (measure.classed && fits) pen.write(label, left + pad, middle, { size, color: inks.onBright });
    else pen.write(label, left + pad + (measure.classed ? length : 0), middle, { size, color: inks.text });
  }
}

function percentTrack(heading: string, look: Pick<Measure, 'key' | 'color' | 'classed'>) {
  return ({ runs }: StripContent): Track => ({
    headings: [`${heading} %`, heading],
    range: '0–100',
    entries: runs,
    draw: (canvas) => drawBars(canvas, { ...look, full: 100, worse: Math.min, label: percentLabel }),
  });
}

export const tcrTrack = percentTrack('TCR', { key: 'tcrPct', color: (_, inks) => inks.recovery });
export const scrTrack = percentTrack('SCR', { key: 'scrPct', color: (_, inks) => inks.recovery });
export const rqdTrack = percentTrack('RQD', {
  key: 'rqdPct',
  color: (pct) => rqdColors[rqdClassOf(pct)],
  classed: true,
});

export function fractureTrack({ runs, unit }: StripContent): Track {
  const counted = runs.filter(({ fracturesPerM }) => fracturesPerM !== null);
  const mostPerM = counted.reduce((most, { fracturesPerM }) => Math.max(most, fracturesPerM!), 3);
  const perUnit = (perM: number): number => perM * toMetres(1, unit);
  const fullPerUnit = Math.min(roundStep(perUnit(mostPerM)), Math.ceil(perUnit(MOST_FRACTURES_PER_M)));
  const measure: Measure = {
    key: 'fracturesPerM',
    full: fullPerUnit / perUnit(1),
    worse: Math.max,
    label: (perM) => frequencyText(perM, unit),
    color: (_, inks) => inks.fractures,
  };
  return {
    headings: [`Fractures/${unit}`, `FF/${unit}`],
    range: `0–${fullPerUnit}`,
    entries: counted.length > 0 ? runs : [],
    draw: (canvas) => drawBars(canvas, measure),
  };
}
