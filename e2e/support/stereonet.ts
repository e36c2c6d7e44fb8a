import type { Locator, Page } from '@playwright/test';

export function stereonet(page: Page): Locator {
  return page.getByRole('img', { name: /^(Schmidt|Wulff) net/ });
}

/** Counts the shapes that are really in the drawing: each starts with one "M". */
export function countDrawn(page: Page, shapes: 'poles' | 'great-circles' = 'poles'): Promise<number> {
  return stereonet(page)
    .getByTestId(new RegExp(`^${shapes}-`))
    .evaluateAll((paths) => paths.flatMap((path) => path.getAttribute('d')!.match(/M/g) ?? []).length);
}

async function screenCircle(shape: Locator): Promise<{ x: number; y: number; radius: number }> {
  return shape.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2, radius: width / 2 };
  });
}

/** Where a type's only pole or line is on the screen, as a trend from the top of the net and a part of its radius. */
export async function drawnPole(
  page: Page,
  type: string,
  shapes: 'poles' | 'lines' = 'poles',
): Promise<{ trendDeg: number; radius: number }> {
  const net = await screenCircle(page.getByTestId('net-edge'));
  const pole = await screenCircle(page.getByTestId(`${shapes}-${type}`));
  const [east, north] = [pole.x - net.x, net.y - pole.y];
  return {
    trendDeg: ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
    radius: Math.hypot(east, north) / net.radius,
  };
}

/** Touches the net at a place given in net radii, x east and y north. */
export async function tapNet(page: Page, x: number, y: number): Promise<void> {
  // Waits for the screen to come to rest.
  await stereonet(page).tap({ trial: true });
  const net = await screenCircle(page.getByTestId('net-edge'));
  await page.touchscreen.tap(net.x + x * net.radius, net.y - y * net.radius);
}
