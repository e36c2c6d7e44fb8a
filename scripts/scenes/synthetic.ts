import type { BandStack } from './bandStack';

const SIDE = 64;
const [WEST, NORTH, STEP_DEG] = [121.438, -30.718, 0.001];

/** Invented bands over the sample project: layers that strike north-north-west, with clay and iron along the middle. */
export const SYNTHETIC_STACK: BandStack = {
  width: SIDE,
  height: SIDE,
  at(column, row) {
    const [east, north] = [column - SIDE / 2, SIDE / 2 - row];
    const across = east * 0.9 + north * 0.42 + Math.sin(north / 6);
    const layer = Math.round(2 * Math.sin(across / 3));
    const altered = Math.round(6 * Math.exp(-((across / 4) ** 2) - (north / 20) ** 2));
    return {
      blue: 900 - 60 * layer,
      red: 1700 + 40 * layer + 150 * altered,
      swir1: 3000 + 200 * layer,
      swir2: 2500 + 120 * layer - 130 * altered,
    };
  },
  toLonLat: (column, row) => [WEST + column * STEP_DEG, NORTH - row * STEP_DEG],
  toPixel: (lon, lat) => [(lon - WEST) / STEP_DEG, (NORTH - lat) / STEP_DEG],
};
