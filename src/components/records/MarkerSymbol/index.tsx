import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { isDark } from '@/assets/inks';
import { palette } from '@/assets/theme';
import { MARKER_OUTLINES } from '@/geology/markers/markerShapes';
import { useMarkerStyles } from '@/hooks/project/useMarkerStyles';
import { type MarkerStyleFields, styleOrDefault } from '@/records/kinds/markerStyle';
import type { MarkerKind } from '@/visibility/view';

const ROW_BOX = 26;
const EDGE = 1.5;

interface Look {
  /** The side of the square that it is drawn in. A larger marker is shrunk to fit. */
  box?: number;
  /** Only the outline, as for a hidden record. */
  hollow?: boolean;
}

export function StyleSymbol({
  look: { shape, color, sizePx },
  box = ROW_BOX,
  hollow,
}: Look & { look: Omit<MarkerStyleFields, 'name'> }): ReactElement {
  const radius = Math.min(sizePx, box - 2 * EDGE) / 2;
  const corners = MARKER_OUTLINES[shape].map((corner) => corner.map((unit) => box / 2 + unit * radius));
  return (
    <View aria-hidden testID={`symbol ${shape} ${color}`}>
      <Svg width={box} height={box}>
        <Polygon
          points={corners.join(' ')}
          fill={hollow ? 'none' : color}
          stroke={isDark(color) ? palette.label : hollow ? color : palette.bar}
          strokeWidth={EDGE}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A record's symbol, as the map draws it. */
export function MarkerSymbol({
  styleId,
  kind,
  ...look
}: Look & { styleId: string; kind: MarkerKind }): ReactElement {
  return <StyleSymbol look={styleOrDefault(useMarkerStyles(), styleId, kind)} {...look} />;
}
