import { contrast, leastDifference, VISIONS } from '@test/support/colorVision';

import { inkOn, isDark } from './inks';
import {
  mapColors,
  NO_VALUE_COLOR,
  palette,
  previewGrounds,
  raisedPalette,
  rqdColors,
  stripInks,
  valueColors,
} from './theme';

const TEXT_TONES = ['text', 'label', 'hint', 'sheetText', 'accent', 'warning', 'error'];

it.each([
  ['screen', palette],
  ['bar', palette],
  ['card', palette],
  ['cardMuted', palette],
  ['sheet', raisedPalette],
  ['dialog', raisedPalette],
])('every text tone has a contrast of 4.5 on %s', (ground, tones) => {
  expect(TEXT_TONES.filter((tone) => contrast(tones[tone], palette[ground]) < 4.5)).toEqual([]);
});

it('button labels have a contrast of 4.5', () => {
  expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(palette.text, palette.destructive)).toBeGreaterThanOrEqual(4.5);
});

it.each(Object.entries(stripInks))('the strip log’s lettering has a contrast of 4.5 on %s', (_, inks) => {
  const pairs = [
    ...[inks.paper, inks.track, inks.recovery, inks.fractures].map((ground) => [inks.text, ground]),
    ...[...Object.values(rqdColors), inks.sample, inks.warning].map((ground) => [inks.onBright, ground]),
    [inks.label, inks.paper],
    [inks.paper, inks.error],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});

describe('the colours of values', () => {
  const colors = [...Object.values(valueColors), NO_VALUE_COLOR];
  const OKABE_ITO = ['#E69F00', '#56B4E9', '#009E73', '#F0E442', '#0072B2', '#D55E00', '#CC79A7'];

  it.each(VISIONS)(
    'stay further apart in %s vision than Okabe and Ito’s seven do at their worst',
    (vision) => {
      const worst = Math.min(...VISIONS.map((each) => leastDifference(OKABE_ITO, each)));
      expect(leastDifference(colors, vision)).toBeGreaterThan(worst);
    },
  );

  it('are judged by a simulation that does confuse red with green, and blue with teal', () => {
    expect(leastDifference(['#D2691E', '#6B9E1F'], 'normal')).toBeGreaterThan(15);
    expect(leastDifference(['#D2691E', '#6B9E1F'], 'deutan')).toBeLessThan(4);
    expect(leastDifference(['#3C9BF0', '#00B0A8'], 'normal')).toBeGreaterThan(12);
    expect(leastDifference(['#3C9BF0', '#00B0A8'], 'tritan')).toBeLessThan(4);
  });

  it('bear their codes at a contrast of 4.5', () => {
    expect(colors.filter((color) => contrast(color, inkOn(color)) < 4.5)).toEqual([]);
  });

  it('stand out from forest, or count as dark and so get a pale edge', () => {
    expect(colors.filter((color) => !isDark(color) && contrast(color, '#2A3A1E') < 3)).toEqual([]);
  });

  it('stand out from their casing, which stands out from red soil, sand and snow', () => {
    for (const ground of [...previewGrounds.slice(2), '#FFFFFF'])
      expect(contrast(mapColors.casing, ground)).toBeGreaterThan(3);
    expect(colors.filter((color) => contrast(color, mapColors.casing) < 3)).toEqual([]);
  });
});
