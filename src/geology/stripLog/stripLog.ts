// The strip log: a hole's tracks side by side on one depth scale, under their headings. Units are points.
import { stripInks } from '@/assets/theme';
import type { AnyRecord } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { numberText } from '@/util/typedNumber';
import { fromMetres, lengthLabel, toMetres } from '@/util/units';
import { downTheHole, type Interval } from '../intervals/intervals';
import { DepthScale, roundStep } from './depthScale';
import { type Drawing, Pen, textWidth } from './drawing';
import { drawLegend } from './legend';
import type { Entry, StripContent } from './stripContent';
import { flagTrack, sampleTrack } from './tracks/markTracks';
import { descriptionTrack, lithologyTrack } from './tracks/rockTracks';
import { fractureTrack, rqdTrack, scrTrack, tcrTrack } from './tracks/runTracks';
import { structureTrack } from './tracks/structureTrack';
import type { Column, Inks, Track } from './tracks/track';

interface Medium {
  inks: Inks;
  /** Of the lettering. */
  size: number;
  /** A frame, and a rule between the tracks. */
  ruled?: boolean;
  /** Each with its share of the width. */
  tracks: [make: (content: StripContent) => Track, share: number][];
}

const MEDIA = {
  screen: {
    inks: stripInks.screen,
    size: 11,
    tracks: [
      [lithologyTrack, 56],
      [tcrTrack, 36],
      [rqdTrack, 54],
      [fractureTrack, 36],
      [structureTrack, 62],
      [sampleTrack, 24],
      [flagTrack, 13],
    ],
  },
  paper: {
    inks: stripInks.paper,
    size: 7,
    ruled: true,
    tracks: [
      [lithologyTrack, 48],
      [descriptionTrack, 124],
      [tcrTrack, 34],
      [scrTrack, 34],
      [rqdTrack, 50],
      [fractureTrack, 46],
      [structureTrack, 66],
      [sampleTrack, 52],
      [flagTrack, 12],
    ],
  },
} satisfies Record<string, Medium>;

// In letter heights.
const HEADINGS_HEIGHT = 3.4;
const FOOT_HEIGHT = 0.8;
const TRACK_GAP = 0.4;
const DEPTH_LABEL_SPACING = 3.6;

/** A log is sparse when its tracks add up to less than this share of them all. */
const SPARSE_SHARE = 0.42;

/** In points: how far from a record a gloved tap may land. */
const REACH = 16;
const MOST_CHOICES = 8;

export class StripLog {
  /** The height that is not depth: the headings, and a margin at the foot. */
  readonly trim: number;
  private readonly medium: Medium;
  private readonly axisWidth: number;
  private readonly tracks: (Track & Column)[] = [];

  constructor(
    private readonly content: StripContent,
    medium: keyof typeof MEDIA,
    private readonly width: number,
  ) {
    this.medium = MEDIA[medium];
    const { size } = this.medium;
    this.trim = (HEADINGS_HEIGHT + FOOT_HEIGHT) * size;
    this.axisWidth = textWidth(fromMetres(content.endM, content.unit).toFixed(1), size) + size / 2;

    const all = this.medium.tracks.map(([make, share]) => ({ ...make(content), share }));
    const tracks = all.filter(({ entries }) => entries.length > 0);
    const sum = (list: typeof all): number => list.reduce((total, { share }) => total + share, 0);
    // Where little was logged, the last track, the flags, gets room for its messages.
    if (sum(tracks) < SPARSE_SHARE * sum(all)) all.at(-1)!.share = sum(tracks) / 2;
    const room = width - this.axisWidth - tracks.length * TRACK_GAP * size;
    const shares = sum(tracks);
    let left = this.axisWidth + (TRACK_GAP * size) / 2;
    for (const track of tracks) {
      this.tracks.push({ ...track, left, width: (room * track.share) / shares });
      left += (room * track.share) / shares + TRACK_GAP * size;
    }
  }

  /** The scale on which `view` fills a drawing of this height. */
  scaleOf(view: Interval, height: number): DepthScale {
    return new DepthScale(view, HEADINGS_HEIGHT * this.medium.size, height - this.trim);
  }

  /** `marked` is an interval to point out. */
  draw(scale: DepthScale, marked?: Interval): Drawing {
    const { content, width } = this;
    const { inks, size } = this.medium;
    const pen = new Pen();
    this.drawDepths(pen, scale);
    for (const track of this.tracks) {
      const fitting = track.headings.find((text) => textWidth(text, size) <= track.width);
      const middle = track.left + track.width / 2;
      const lettering = { size, color: inks.text, anchor: 'middle' } as const;
      pen.write(fitting ?? track.headings.at(-1)!, middle, size, { ...lettering, bold: true });
      if (track.range) pen.write(track.range, middle, 2.3 * size, { ...lettering, color: inks.label });
      pen.newLayer();
      track.draw({ pen, scale, content, inks, size, left: track.left, width: track.width });
    }

    pen.newLayer();
    if (this.medium.ruled) this.drawRules(pen, scale);
    const across = (depthM: number, color: string): void => {
      if (scale.inView([{ fromM: depthM, toM: depthM }]).length > 0)
        pen.line(this.axisWidth, scale.yOf(depthM), width - this.axisWidth, 0, color, size / 7);
    };
    for (const depthM of marked ? [marked.fromM, marked.toM] : []) across(depthM, inks.mark);
    const { totalDepthM, endM, unit } = content;
    if (totalDepthM !== null) across(totalDepthM, inks.text);
    const belowEndY = scale.yOf(endM) + size;
    if (totalDepthM === endM && belowEndY < scale.bottom)
      pen.write(`End of hole at ${lengthLabel(endM, unit)}`, this.axisWidth + size, belowEndY, {
        size,
        color: inks.text,
        bold: true,
      });
    return pen.finish(width, scale.height + this.trim);
  }

  /** The key to the symbols, and with `rocks` to the lithologies too. */
  legend(width: number, { rocks }: { rocks: boolean }): Drawing {
    return drawLegend({ ...this.medium, pen: new Pen() }, this.content, width, rocks);
  }

  /** The record under a tap, or those that it could have meant, down the hole. */
  recordsAt(scale: DepthScale, x: number, y: number): AnyRecord[] {
    const outside = (at: number, least: number, most: number): number => Math.max(least - at, at - most, 0);
    const hits = this.tracks
      .filter(({ left, width }) => outside(x, left, left + width) <= REACH / 2)
      .flatMap(({ entries, left, width }) =>
        scale.inView(entries).map((entry) => {
          const [top, bottom] = [scale.yOf(entry.fromM), scale.yOf(entry.toM)];
          const distance = Math.hypot(outside(x, left, left + width), outside(y, top, bottom));
          return { entry, distance, plain: distance === 0 && bottom - top >= REACH };
        }),
      )
      .filter(({ distance }) => distance <= REACH);
    // A tap inside a bar that is tall enough to aim at means that bar.
    const meant = hits.some(({ plain }) => plain) ? hits.filter(({ distance }) => distance === 0) : hits;
    const nearest: Entry[] = meant.sort((a, b) => a.distance - b.distance).map(({ entry }) => entry);
    const each = [...groupBy(nearest, ({ record }) => record).values()].map(([entry]) => entry);
    return downTheHole(each.slice(0, MOST_CHOICES)).map(({ record }) => record);
  }

  private drawRules(pen: Pen, scale: DepthScale): void {
    const { inks, size } = this.medium;
    const rule = (x: number, y: number, right: number, down: number): void =>
      pen.line(x, y, right, down, inks.text, size / 14);
    for (const y of [0, scale.top, scale.bottom]) rule(this.axisWidth, y, this.width - this.axisWidth, 0);
    // A line on the very edge would be cut off by the page's margin.
    for (const x of [this.axisWidth, this.width - size / 10]) rule(x, 0, 0, scale.bottom);
    for (const { left } of this.tracks.slice(1))
      rule(left - (TRACK_GAP * size) / 2, 0, 0, scale.yOf(this.content.endM));
  }

  private drawDepths(pen: Pen, scale: DepthScale): void {
    const { inks, size } = this.medium;
    const { unit, endM } = this.content;
    const { axisWidth } = this;
    const lettering = { size, color: inks.label, anchor: 'end' } as const;
    pen.write(unit, axisWidth - size / 2, size, { ...lettering, color: inks.text, bold: true });

    const step = roundStep(fromMetres((DEPTH_LABEL_SPACING * size) / scale.pointsPerM, unit));
    const ticksPerStep = String(step).includes('2') ? 4 : 5;
    const tickAt = (depthM: number): number => (fromMetres(depthM, unit) / step) * ticksPerStep;
    for (
      let tick = Math.ceil(tickAt(scale.view.fromM) - 1e-6);
      tick <= tickAt(scale.view.toM) + 1e-6;
      tick++
    ) {
      const depth = (tick * step) / ticksPerStep;
      const y = scale.yOf(toMetres(depth, unit));
      pen.line(axisWidth - size / 4, y, size / 4, 0, inks.rule, size / 14);
      if (tick % ticksPerStep !== 0) continue;
      pen.write(numberText(depth, 1), axisWidth - size / 2, y, lettering);
      for (const { left, width, worded } of this.tracks)
        if (!worded && y <= scale.yOf(endM)) pen.line(left, y, width, 0, inks.rule, size / 14);
    }
    for (const y of [scale.top, scale.bottom])
      pen.line(axisWidth, y, this.width - axisWidth, 0, inks.rule, size / 14);
    pen.line(axisWidth, scale.top, 0, scale.height, inks.rule, size / 14);
  }
}
