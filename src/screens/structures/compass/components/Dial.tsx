import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';

import { fonts, palette } from '@/assets/theme';
import type { Plane } from '@/geology/structures/orientation';

const TICKS = Array.from({ length: 36 }, (_, index) => index * 10);
const LETTERS = { N: [0, -68], E: [74, 5], S: [0, 78], W: [-74, 5] };

const FACE = (
  <G>
    <Circle r={99} fill={palette.card} />
    {TICKS.map((deg) => (
      <Line
        key={deg}
        y1={-99}
        y2={deg % 30 ? -94 : -88}
        stroke={palette.label}
        transform={`rotate(${deg})`}
      />
    ))}
    {Object.entries(LETTERS).map(([letter, [x, y]]) => (
      <Text
        key={letter}
        x={x}
        y={y}
        fill={palette.text}
        fontFamily={fonts.medium}
        fontSize={14}
        textAnchor="middle"
      >
        {letter}
      </Text>
    ))}
  </G>
);

/** The plane's strike-and-dip symbol, with north up as on a map. */
export function Dial({ plane, held }: { plane: Plane | null; held: boolean }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={184} viewBox="-100 -100 200 200">
      {FACE}
      {plane && (
        <G
          transform={`rotate(${plane.dipDirDeg})`}
          stroke={held ? palette.accent : palette.text}
          strokeWidth={5}
          strokeLinecap="round"
        >
          <Line x1={-56} x2={56} />
          <Line y2={-30} />
        </G>
      )}
    </Svg>
  );
}
