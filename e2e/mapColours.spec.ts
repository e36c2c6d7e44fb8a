import { mapColors, rqdColors, structureColours } from '@/assets/theme';
import { placeAlong } from '@/coordinates/geodesic';
import { codeColor } from '@/geology/codes/codeColor';

import {
  button,
  chooseMapTool,
  colorAt,
  drawn,
  drawnFeatures,
  expect,
  expectOnMap,
  openMap,
  radio,
  restart,
  tapMarker,
  test,
} from './support';
import { bedding, domain, hole, openProjectOf, point, run, surveyStation } from './support/records';
import {
  openGroup,
  openSection,
  openVisibility,
  saveView,
  sheetButton,
  sheetField,
  visibilitySheet,
} from './support/visibility';

const [GRANITE, BASALT, SANDSTONE] = ['GRT', 'BAS', 'SST'].map(codeColor);
const P1 = point('P1', 0, 0, { lithology: 'GRT' });
const P2 = point('P2', 1, 0, { lithology: 'BAS', extraLithology: ['GRT'] });
const P3 = point('P3', 2, 0, { lithology: 'SST' });
const STRAIGHT = hole('DH1', 0, 1, { totalDepthM: 400 });
const CURVED = hole('DH2', 0, 1.8, { totalDepthM: 300 });
const PROSPECT = [
  P1,
  P2,
  P3,
  STRAIGHT,
  domain('DH1', 0, 100, { lithology: 'GRT' }),
  domain('DH1', 100, 300, { lithology: 'BAS' }),
  domain('DH1', 300, 400, { lithology: 'SST' }),
  run('DH1', 0, 200, 20),
  run('DH1', 200, 400, 190),
  CURVED,
  surveyStation('DH2', 150, 96, -54),
  surveyStation('DH2', 300, 102, -48),
  domain('DH2', 0, 300, { lithology: 'SST' }),
];

/** At 60 degrees down, half of each metre goes east. */
const downDH1 = (depthM) => placeAlong(STRAIGHT.fields, 90, depthM / 2);
const expectColors = (page, places, colors) =>
  expect.poll(() => Promise.all(places.map((place) => colorAt(page, place.fields ?? place)))).toEqual(colors);
const legend = (page) => page.getByRole('group', { name: 'Legend' });
const legendEntry = (page, name) => legend(page).getByRole('switch', { name });

async function colourBy(page, kind, group) {
  await openVisibility(page);
  await openGroup(page, kind, group);
  await visibilitySheet(page).getByLabel(`Colour by ${group}`).click();
  await sheetButton(page, 'Close').click();
}

test.describe('@visibility part 5', () => {
  test.beforeEach(async ({ page }) => {
    await openProjectOf(page, PROSPECT);
    await openMap(page);
  });

  test('four taps colour points by lithology, and the legend hides and shows a value', async ({ page }) => {
    await expectColors(page, [P1, P2, P3], Array(3).fill('#FFD60A'));
    await expect(legend(page)).toBeHidden();
    await openVisibility(page);
    await sheetButton(page, 'Lithology').click();
    await visibilitySheet(page).getByLabel('Colour by Lithology').click();
    await sheetButton(page, 'Close').click();
    await expectColors(page, [P1, P2, P3], [GRANITE, BASALT, SANDSTONE]);
    await expect.poll(() => drawn(page, 'labels')).toEqual(['DH1', 'DH2', 'P1 GRT', 'P2 BAS', 'P3 SST']);
    await expect(legend(page).getByRole('switch')).toHaveText([
      /BAS.*Basalt/,
      /GRT.*Granite/,
      /SST.*Sandstone/,
    ]);

    // P2 is granite as well, so it stays, as granite.
    await legendEntry(page, 'Sandstone').click();
    await legendEntry(page, 'Basalt').click();
    await expect(legendEntry(page, 'Basalt')).not.toBeChecked();
    await expectColors(page, [P1, P2, P3], [GRANITE, GRANITE, mapColors.ground]);
    await expectOnMap(page, ['DH1', 'DH2', 'P1', 'P2']);
    await legendEntry(page, 'Basalt').click();
    await expectColors(page, [P2], [BASALT]);

    await tapMarker(page, 'P1');
    await expect(page.getByText('Lithology on the map: GRT Granite')).toBeVisible();
    await button(page, 'Close').click();
    await button(legend(page), 'Lithology of points').click();
    await expect(visibilitySheet(page).getByRole('switch', { name: 'Sandstone' })).not.toBeChecked();
  });

  test('a trace curves, is coloured down its length, dims outside the window, and a view keeps all that', async ({
    page,
  }) => {
    await colourBy(page, 'Drillholes', 'Lithology');
    const depths = [50, 150, 250, 350].map(downDH1);
    await expectColors(page, [STRAIGHT, ...depths], [BASALT, GRANITE, BASALT, BASALT, SANDSTONE]);
    await expect.poll(() => drawn(page, 'traceValues')).toEqual(['BAS', 'GRT', 'SST']);
    // The toe is 174.5 m east and 19.7 south. This is 10 m up the hole from it, and where a straight one would be.
    const nearToe = placeAlong(placeAlong(CURVED.fields, 90, 168), 180, 18.3);
    await expectColors(page, [nearToe, placeAlong(CURVED.fields, 90, 145)], [SANDSTONE, mapColors.ground]);

    // With points coloured too there is one legend, whose tap acts on both kinds.
    await colourBy(page, 'Points', 'Lithology');
    await legendEntry(page, 'Sandstone').click();
    await expectOnMap(page, ['DH1', 'P1', 'P2']);
    await expect.poll(() => drawn(page, 'faintTraces')).toEqual(['DH1']);
    await expect.poll(() => drawn(page, 'traceValues')).toEqual(['BAS', 'GRT']);
    await legendEntry(page, 'Sandstone').click();
    await expect.poll(() => drawn(page, 'faintTraces')).toEqual([]);

    await openVisibility(page);
    await openSection(page, 'Drillholes', 'Display');
    await radio(visibilitySheet(page), 'RQD class').click();
    await openSection(page, 'Drillholes', 'Filters');
    await sheetField(page, 'From depth').fill('100');
    await sheetField(page, 'To depth').fill('300');
    await saveView(page, 'Mid depths');
    await sheetButton(page, 'Show all').click();
    await openSection(page, 'Drillholes', 'Display');
    await radio(visibilitySheet(page), 'Marker').click();
    await restart(page);
    await openMap(page);
    await button(page, /^Saved views/).click();
    await page.getByRole('radio', { name: 'Mid depths' }).click();
    await chooseMapTool(page, 'Zoom to shown');

    await expectColors(page, [P1, depths[1], depths[2]], [GRANITE, rqdColors.veryPoor, rqdColors.excellent]);
    const dimmed = [await colorAt(page, depths[0]), await colorAt(page, depths[3])];
    const [veryPoorRed, excellentBlue] = [dimmed[0].slice(1, 3), dimmed[1].slice(5)].map((part) =>
      parseInt(part, 16),
    );
    for (const strength of [veryPoorRed, excellentBlue]) {
      expect(strength).toBeGreaterThan(80);
      expect(strength).toBeLessThan(190);
    }
  });
});

test('any group colours the map, with a legend that scrolls, and colour then means nothing else @visibility', async ({
  page,
}) => {
  const codes = [
    'ALB',
    'ARG',
    'BIO',
    'CHL',
    'EPI',
    'FUC',
    'GRE',
    'HEM',
    'KAO',
    'LIM',
    'POT',
    'PRO',
    'SER',
    'SIL',
  ];
  const points = codes.map((alteration, n) => point(`P${n}`, n % 4, Math.floor(n / 4), { alteration }));
  await openProjectOf(page, [...points, bedding('P0', 90, 45)]);
  await openMap(page);
  const tickColors = async () =>
    (await drawnFeatures(page, 'symbols')).map(({ properties }) => properties.color);
  await expect.poll(tickColors).toEqual([structureColours.bedding]);
  await colourBy(page, 'Points', 'Alteration');
  await expectColors(page, points, codes.map(codeColor));
  await expect.poll(tickColors).toEqual([mapColors.plainSymbol]);

  // Biotite's indigo would be lost on forest without a pale edge, and sericite's yellow on sand without a dark one.
  const greensAcrossEdge = async (code) => {
    const { fields } = points[codes.indexOf(code)];
    const colors = await Promise.all([6, 7, 8].map((x) => colorAt(page, fields, { x, y: 0 })));
    return colors.map((color) => parseInt(color.slice(3, 5), 16));
  };
  expect(Math.max(...(await greensAcrossEdge('BIO')))).toBeGreaterThan(150);
  expect(Math.min(...(await greensAcrossEdge('SER')))).toBeLessThan(40);

  const more = legend(page).getByTestId('more');
  await expect(more).toBeVisible();
  await legend(page).hover();
  await page.mouse.wheel(1000, 0);
  await expect(more).toBeHidden();
  const last = legendEntry(page, /^SIL/);
  const before = await last.boundingBox();
  await last.click();
  await expect.poll(() => drawn(page)).toHaveLength(codes.length - 1);
  expect(await last.boundingBox()).toEqual(before);
});
