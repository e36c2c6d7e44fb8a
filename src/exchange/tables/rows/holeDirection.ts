// The azimuth and dip of collars and survey stations. A hole's dip is stored negative downward.
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { Row } from '../reading/row';
import { someOf } from '../refusal';
import { says } from '../sheet/words';
import { FROM_A_NORTH, northDrawback, ROW_NORTH } from './position/north';

const OF_A_HOLE = 'hole collar survey final planned';

export const DIRECTION_MEANINGS = [
  meaning('azimuth', 'Azimuth', 'azimuth, dip direction, trend, direction!', {
    unit: 'deg',
    beside: `${OF_A_HOLE} ${FROM_A_NORTH}`,
    drawback: northDrawback,
  }),
  meaning('dip', 'Dip', 'dip, inclination, plunge, vertical!', {
    unit: 'deg',
    beside: `${OF_A_HOLE} vertical horizontal from`,
  }),
  ROW_NORTH,
];

/** Oil wells give an inclination from straight down, and some databases write 0 for a vertical hole. */
function isFromVertical(reading: Reading): boolean {
  const { dip } = reading.columns;
  if (!dip || dip.values.isEmpty || reading.isOwnExport) return false;
  const { numbers, median } = dip.values;
  const [least, most] = [numbers[0], numbers[numbers.length - 1]];
  const unsure =
    least >= 0 && !says(dip, 'horizontal') && says(dip, 'inclination') && (median < 30 || most > 90);
  const allZero = least === 0 && most === 0 && !reading.columns.azimuth?.values.numbers.some(Boolean);
  const stated = says(dip, 'vertical') && least >= 0;
  if (!stated && !unsure && !allZero && !reading.answers.inclination) return false;
  return (
    reading.ask(
      'inclination',
      `What is "${dip.heading}" measured from?`,
      stated ? 'vertical' : null,
      'the heading',
    ) === 'vertical'
  );
}

interface DipReader<T> {
  read(row: Row): number | null;
  /** Asks which way positive dips point, and turns them. */
  settle(all: readonly T[]): void;
}

export function dipReader<T extends { dipDeg: number | null }>(
  reading: Reading,
  holeName: (each: T) => string,
): DipReader<T> {
  const fromVertical = isFromVertical(reading);
  return {
    read(row) {
      // Databases leave noise on a vertical hole, such as 90.000002.
      const written = row.number('dip') ?? 0;
      const noisy = !fromVertical && Math.abs(written) > 90 && Math.abs(written) < 90.05;
      if (noisy) return Math.sign(written) * 90;
      const angleDeg = fromVertical ? row.number('dip', 0, 180) : row.number('dip', -90, 90);
      return fromVertical && angleDeg !== null ? Math.round((angleDeg - 90) * 1e6) / 1e6 : angleDeg;
    },
    settle(all) {
      const positive = all.filter(({ dipDeg }) => dipDeg !== null && dipDeg > 0);
      if (fromVertical || positive.length === 0) return;
      const mixed = all.some(({ dipDeg }) => dipDeg !== null && dipDeg < 0);
      const text = mixed
        ? `Other dips are negative, so ${someOf([...new Set(positive.map(holeName))])} would point up. Which way is right?`
        : 'The dips are all positive. Which way do the holes point?';
      const asSigned = reading.isOwnExport || (mixed && reading.staging.options.signedDips);
      const answer = reading.ask('dips', text, asSigned ? 'up' : mixed ? null : 'down');
      if (answer === 'down') for (const each of positive) each.dipDeg = -each.dipDeg!;
    },
  };
}
