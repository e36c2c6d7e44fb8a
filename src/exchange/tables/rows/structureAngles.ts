// Alpha and beta win over dip and dip direction, and a dip direction over a strike.
import type { LatLon } from '@/coordinates/position';
import { dipDirectionOf, wrapDirection } from '@/geology/structures/orientation';
import type { StructureFields } from '@/records/kinds/structure';

import type { Reading } from '../reading/reading';
import type { Row } from '../reading/row';
import { says } from '../sheet/words';
import { readDirection, trueDirections } from './position/north';
import { COMPASS_POINTS, STRUCTURE_MEANINGS } from './structureMeanings';

type Angles = Pick<StructureFields, 'dipDeg' | 'dipDirDeg' | 'alphaDeg' | 'betaDeg'>;

const MOST_OFF_SQUARE_DEG = 10;

const angleBetween = (aDeg: number, bDeg: number): number => Math.abs(((aDeg - bDeg + 1260) % 360) - 180);

/** A plane's "azimuth" or "direction" is its dip direction to some, and its strike to others. */
function settleBareDirection(reading: Reading): void {
  const column = reading.columns.dip_dir;
  if (column?.by !== 'heading' || says(column, 'dip dd') || reading.has('strike')) return;
  const answer = reading.ask('planes', `What is "${column.heading}"?`);
  if (answer === 'strike')
    reading.use(
      column,
      STRUCTURE_MEANINGS.find(({ name }) => name === answer)!,
      'user',
    );
}

export function anglesReader(reading: Reading): (row: Row, place: LatLon, inHole: boolean) => Angles {
  const [dipDirOf, strikeOf] = [trueDirections(reading, 'dip_dir'), trueDirections(reading, 'strike')];
  let settled = false;

  function readDipDirection(row: Row, place: LatLon): number | null {
    if (!settled) settleBareDirection(reading);
    settled = true;
    const dipDirDeg = dipDirOf(row, place);
    if (dipDirDeg !== null) {
      const strikeDeg = row.numberIfAny('strike');
      if (
        strikeDeg !== null &&
        Math.abs(angleBetween(strikeDeg, row.number('dip_dir')!) - 90) > MOST_OFF_SQUARE_DEG
      )
        reading.note('The strike contradicts the dip direction, and the dip direction is used.', row.line);
      return dipDirDeg;
    }
    const strikeDeg = strikeOf(row, place);
    if (strikeDeg === null) return null;
    const [rightDeg, side] = [dipDirectionOf(strikeDeg), row.word('dip_side')];
    if (!side) {
      reading.note('Strikes are read by the right-hand rule: 030 dips to 120.');
      return rightDeg;
    }
    const offDeg = angleBetween(rightDeg, COMPASS_POINTS.indexOf(side) * 22.5);
    if (!COMPASS_POINTS.includes(side) || offDeg === 90)
      row.refuse('dip_side', 'is not a side of the strike');
    return offDeg < 90 ? rightDeg : wrapDirection(rightDeg + 180);
  }

  return (row, place, inHole) => {
    const alphaDeg = row.number('alpha');
    const betaDeg = readDirection(row, 'beta');
    if (alphaDeg !== null || betaDeg !== null) {
      // Alpha alone orients nothing, so it gives way to a whole plane.
      const orients = inHole && alphaDeg !== null && betaDeg !== null;
      if (orients || !row.word('dip') || !(row.word('dip_dir') || row.word('strike')))
        return { dipDeg: null, dipDirDeg: null, alphaDeg, betaDeg: betaDeg && wrapDirection(betaDeg) };
      reading.note('Where alpha and beta give no plane, dip and dip direction are used.');
    }
    return {
      dipDeg: row.number('dip'),
      dipDirDeg: readDipDirection(row, place),
      alphaDeg: null,
      betaDeg: null,
    };
  };
}
