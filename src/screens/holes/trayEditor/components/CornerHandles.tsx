import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polygon } from 'react-native-svg';

import { palette, size } from '@/assets/theme';
import { DrawingSurface } from '@/components/media/MarkedPicture/DrawingSurface';
import { nearestCorner, withCornerAt } from '@/geology/intervals/coreBoxes/trayFrame';
import type { Corners, Spot } from '@/records/kinds/media';
import { clamp } from '@/util/arithmetic';

interface Props {
  corners: Corners;
  width: number;
  height: number;
  /** Screen points per picture pixel. */
  scale: number;
  onChange: (corners: Corners) => void;
}

/** A drag from anywhere moves the nearest corner by the same amount, so that a finger does not hide it. */
export function CornerHandles({ corners, width, height, scale, onChange }: Props): ReactElement {
  const grip = useRef({ corner: 0, offset: [0, 0] });

  function take(spot: Spot): void {
    const corner = nearestCorner(corners, spot);
    grip.current = { corner, offset: corners[corner].map((at, axis) => at - spot[axis]) };
  }

  function move(spot: Spot): void {
    const { corner, offset } = grip.current;
    const within = (axis: number, most: number): number => clamp(spot[axis] + offset[axis], 0, most);
    const moved = withCornerAt(corners, corner, [within(0, width), within(1, height)]);
    if (moved) onChange(moved);
  }

  const shown = corners.map(([x, y]) => [x * scale, y * scale]);
  return (
    <>
      <Svg width={width * scale} height={height * scale} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={palette.text}>
          <Polygon points={shown.join(' ')} strokeWidth={1} />
          {shown.map(([x, y], corner) => (
            <G key={corner}>
              <Circle cx={x} cy={y} r={size.smallControl / 2} stroke={palette.bar} strokeWidth={5} />
              <Circle cx={x} cy={y} r={size.smallControl / 2} strokeWidth={2.5} />
            </G>
          ))}
        </G>
      </Svg>
      <DrawingSurface label="Tray corners" scale={scale} onDown={take} onMove={move} />
    </>
  );
}
