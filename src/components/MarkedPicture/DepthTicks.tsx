import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { inkColors, palette } from '@/assets/theme';
import { trayRows } from '@/geology/coreBox';
import type { CoreBox } from '@/geology/records';
import { lengthLabel, type LengthUnit } from '@/geology/units';

import { Lettering } from './Lettering';

interface Props {
  box: CoreBox;
  width: number;
  height: number;
  unit: LengthUnit;
}

/** A ruler in tenths over each row of a tray that fills the picture, with the depth at both ends. */
export function DepthTicks({ box, width, height, unit }: Props): ReactElement[] {
  const rowHeight = height / box.rows;
  const em = Math.min(width / 100, rowHeight / 8);
  return trayRows(box).map(({ fromM, toM }, row) => {
    const y = row * rowHeight;
    const ticks = Array.from(
      { length: 11 },
      (_, tenth) => `M${(tenth * width) / 10},${y}v${(tenth % 5 ? 1.5 : 3) * em}`,
    );
    const ruler = `M0,${y}H${width}${ticks.join('')}`;
    const lettering = { y: y + 6 * em, fontSize: 3.8 * em, color: inkColors.Yellow };
    return (
      <G key={row}>
        <Path d={ruler} stroke={palette.bar} strokeWidth={0.8 * em} />
        <Path d={ruler} stroke={inkColors.Yellow} strokeWidth={0.35 * em} />
        <Lettering {...lettering} x={em} textAnchor="start">
          {lengthLabel(fromM, unit)}
        </Lettering>
        <Lettering {...lettering} x={width - em} textAnchor="end">
          {lengthLabel(toM, unit)}
        </Lettering>
      </G>
    );
  });
}
