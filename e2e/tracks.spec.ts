import {
  button,
  chooseMapTool,
  createProject,
  expect,
  mapAtRest,
  openFromMenu,
  openMap,
  restart,
  test,
} from './support';

const START = { latitude: -30.75, longitude: 121.47, accuracy: 3 };
test.use({ geolocation: START, permissions: ['geolocation'] });

async function rendered(page, part: 'line' | 'vertices') {
  await mapAtRest(page);
  return page.getByTestId('map').evaluate(({ map }, end) => {
    const layers = map.getLayersOrder().filter((id) => id.startsWith('track-') && id.endsWith(end));
    return layers.length > 0 ? map.queryRenderedFeatures({ layers }).map(({ properties }) => properties) : [];
  }, part);
}
const accuracies = async (page) =>
  [...new Set((await rendered(page, 'vertices')).map(({ accuracyM }) => accuracyM))].sort();

test('a walk is drawn with the accuracy of each vertex, and survives a kill @check-07', async ({
  page,
  context,
}) => {
  await createProject(page);
  await openMap(page);
  await chooseMapTool(page, 'Record a track');
  const strip = page.getByRole('group', { name: 'Track recording' }).filter({ visible: true });
  await expect(strip).toContainText('1 vertex');
  // A minute's walk of 66 m, in steps of 11 m.
  for (let step = 1; step <= 6; step++) {
    await context.setGeolocation({ ...START, latitude: -30.75 + step / 10_000, accuracy: 3 + step });
    await expect(strip).toContainText(`${step + 1} vertices`);
  }
  await expect.poll(() => accuracies(page)).toEqual([3, 4, 5, 6, 7, 8, 9]);
  expect(await rendered(page, 'line')).not.toEqual([]);
  await context.setGeolocation({ ...START, accuracy: 25 });
  await expect(strip).toContainText('Waiting for a better fix than ±25.0 m');

  await restart(page);
  await expect(page.getByText('The track stopped')).toBeVisible();
  await button(page, 'Close').click();
  await openMap(page);
  await expect.poll(() => accuracies(page)).toEqual([3, 4, 5, 6, 7, 8, 9]);

  // The KMZ's question counts a hidden track as hidden.
  await chooseMapTool(page, 'Layers');
  await page.getByRole('listitem').getByRole('switch').last().click();
  await openFromMenu(page, 'Export/Merge');
  await page.getByText('Map (KMZ)').click();
  await expect(page.getByText('All 1, or the 0 shown?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Tracks');
  await page.getByText('67 m · 7 vertices').click();
  await expect(page.getByText('±9.0 m')).toBeVisible();
});
