import { memo, type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { fonts, palette, size, structureColours } from '@/assets/theme';
import type { Net } from '@/geology/structures/stereonet';
import {
  type PlotStyle,
  type PlottedLine,
  type PlottedStructure,
  structuresNear,
} from '@/geology/structures/stereonetPlot';
import type { Structure } from '@/records/register';

import {
  FEW_STRUCTURES,
  graticulePath,
  linePaths,
  NET_RADIUS,
  structurePaths,
  symbolRadius,
  TICKS_PATH,
  TRACE_DASHES,
} from '../netPaths';

/** From the centre to the side of the drawing, leaving room for the ticks and the N. */
const EXTENT = NET_RADIUS * 1.17;

interface Props {
  net: Net;
  plotStyle: PlotStyle;
  drawn: readonly PlottedStructure[];
  lines: readonly PlottedLine[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  onTap: (underFinger: Structure[]) => void;
}

const Plot = memo(function Plot({
  net,
  plotStyle,
  drawn,
  lines,
}: Omit<Props, 'summary' | 'onTap'>): ReactElement {
  const grid = useMemo(() => graticulePath(net), [net]);
  const few = drawn.length <= FEW_STRUCTURES;
  return (
    <Svg width="100%" height="100%" viewBox={`${-EXTENT} ${-EXTENT} ${2 * EXTENT} ${2 * EXTENT}`}>
      <Circle testID="net-edge" r={NET_RADIUS} fill={palette.bar} />
      <Path d={grid} fill="none" stroke={palette.outline} strokeWidth={5} />
      <Circle r={NET_RADIUS} fill="none" stroke={palette.label} strokeWidth={8} />
      <Path d={`${TICKS_PATH}M-30 0H30M0 -30V30`} stroke={palette.label} strokeWidth={7} />
      <Text
        y={-NET_RADIUS * 1.075}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={100}
        fill={palette.text}
      >
        N
      </Text>
      {structurePaths(drawn, net, plotStyle).map(({ type, d }) =>
        plotStyle === 'poles' ? (
          <Path
            key={type}
            testID={`poles-${type}`}
            d={d}
            fill={structureColours[type]}
            stroke={few ? palette.bar : 'none'}
            strokeWidth={symbolRadius(drawn.length) / 6}
          />
        ) : (
          <Path
            key={type}
            testID={`great-circles-${type}`}
            d={d}
            fill="none"
            stroke={structureColours[type]}
            strokeWidth={few ? 10 : 4}
            strokeDasharray={TRACE_DASHES[type]}
          />
        ),
      )}
      {linePaths(lines, net).map(({ type, d, rings }) => (
        <G key={`lines-${type}`}>
          <Path
            testID={`lines-${type}`}
            d={rings}
            fill="none"
            stroke={structureColours[type]}
            strokeWidth={symbolRadius(lines.length) / 3.5}
          />
          <Path d={d} fill={structureColours[type]} />
        </G>
      ))}
    </Svg>
  );
});

export function NetDrawing({ net, plotStyle, drawn, lines, summary, onTap }: Props): ReactElement {
  const [sidePx, setSidePx] = useState(0);

  const findTapped = (event: GestureResponderEvent): void => {
    // A browser follows a touch with a click, which would land on whatever the touch has just opened.
    event.preventDefault();
    const { locationX, locationY } = event.nativeEvent;
    const radiiPerPx = (2 * EXTENT) / NET_RADIUS / sidePx;
    const place = { x: (locationX - sidePx / 2) * radiiPerPx, y: (sidePx / 2 - locationY) * radiiPerPx };
    onTap(structuresNear([...drawn, ...lines], net, plotStyle, place, (size.smallControl / 2) * radiiPerPx));
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setSidePx(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={findTapped}
    >
      <View style={styles.plot}>
        <Plot net={net} plotStyle={plotStyle} drawn={drawn} lines={lines} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 560, aspectRatio: 1, alignSelf: 'center' },
  // Touches pass through to the frame, so that their position is relative to its corner.
  plot: { flex: 1, pointerEvents: 'none' },
});
