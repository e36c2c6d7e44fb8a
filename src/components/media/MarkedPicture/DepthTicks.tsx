import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { inkColors, palette } from '@/assets/theme';
import { outlinesTray, spotInTray } from '@/geology/intervals/coreBoxes/trayFrame';
import { trayRows } from '@/geology/intervals/coreBoxes/trayRows';
import type { CoreBoxFields } from '@/records/kinds/coreBox';
import type { Spot, TrayFrame } from '@/records/kinds/media';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { fromMetres, type LengthUnit } from '@/util/units';

import { Lettering } from './Lettering';

interface Props {
  box: CoreBoxFields;
  tray: TrayFrame;
  /** A hundredth of the picture's width. */
  em: number;
  unit: LengthUnit;
}

const TENTHS = Array.from({ length: 11 }, (_, tenth) => tenth);
const distance = (a: Spot, b: Spot): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** A ruler in tenths over each row of the tray, with the depth at both ends of its core. */
export function DepthTicks({ box, tray, em, unit }: Props): ReactElement[] {
  if (!outlinesTray(tray.corners)) return [];
  return trayRows(box, tray.lastRowPct).map(({ fromM, toM }, row) => {
    const filled = row === box.rows - 1 ? tray.lastRowPct / 100 : 1;
    const at = (along: number, down: number): Spot =>
      spotInTray(tray.corners, along, (row + down) / box.rows);
    const [start, end] = [at(0, 0), at(filled, 0)];
    const ticks = TENTHS.filter((tenth) => tenth / 10 < filled).map(
      (tenth) => `M${at(tenth / 10, 0)}L${at(tenth / 10, tenth % 5 ? 0.15 : 0.3)}`,
    );
    const ruler = `${ticks.join('')}M${start}L${end} ${at(filled, 0.3)}`;
    const rowHeight = distance(start, at(0, 1));
    const fontSize = Math.min(3.2 * em, 0.5 * rowHeight);
    // Close under its own ruler, or it would be read as the next row's.
    const baseline = 0.15 + fontSize / rowHeight;
    const turnDeg = Math.atan2(end[1] - start[1], end[0] - start[0]) / RADIANS_PER_DEGREE;
    const label = (along: number, depthM: number, textAnchor: 'start' | 'end'): ReactElement => (
      <G transform={`translate(${at(along, baseline)}) rotate(${turnDeg})`}>
        <Lettering x={0} y={0} fontSize={fontSize} color={inkColors.Yellow} textAnchor={textAnchor}>
          {`${fromMetres(depthM, unit).toFixed(2)} ${unit}`}
        </Lettering>
      </G>
    );
    return (
      <G key={row} fill="none">
        <Path d={ruler} stroke={palette.bar} strokeWidth={0.6 * em} />
        <Path d={ruler} stroke={inkColors.Yellow} strokeWidth={0.3 * em} />
        {label(0.01, fromM, 'start')}
        {/* A short last row has no room for both depths. */}
        {filled < 0.5 ? label(Math.max(filled, 0.25), toM, 'start') : label(filled - 0.01, toM, 'end')}
      </G>
    );
  });
}
