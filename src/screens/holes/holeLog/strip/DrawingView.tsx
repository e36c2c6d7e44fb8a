import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { fonts } from '@/assets/theme';
import type { Drawing } from '@/geology/stripLog/drawing';

export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <Svg width={drawing.width} height={drawing.height}>
      {drawing.paths.map(({ fill = 'none', ...path }, place) => (
        <Path key={place} fill={fill} {...path} />
      ))}
      {drawing.texts.map(({ text, x, y, size, color, anchor, bold }, place) => (
        <Text
          key={place}
          x={x}
          y={y}
          fontSize={size}
          fontFamily={bold ? fonts.semibold : fonts.regular}
          fill={color}
          textAnchor={anchor}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
