import { memo, type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { fonts, palette, size, structureColours } from '@/assets/theme';
import type { Net } from '@/geology/structures/stereonet';
import { countOf, type PlotStyle, structuresNear, type TypePlot } from '@/geology/structures/stereonetPlot';
import type { Structure } from '@/records/register';

import {
  FEW_STRUCTURES,
  graticulePath,
  greatCirclesPath,
  linePaths,
  NET_RADIUS,
  polesPath,
  symbolRadius,
  TICKS_PATH,
  TRACE_DASHES,
} from '../netPaths';

/** From the centre to the side of the drawing, leaving room for the ticks and the N. */
const EXTENT = NET_RADIUS * 1.17;

interface Props {
  net: Net;
  plotStyle: PlotStyle;
  plots: readonly TypePlot[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  onTap: (underFinger: Structure[]) => void;
}

interface TypeProps {
  net: Net;
  plot: TypePlot;
  /** Of all that is on the net, which sets how heavily each is drawn. */
  count: number;
}

function Poles({ net, plot, count }: TypeProps): ReactElement {
  const radius = symbolRadius(count);
  return (
    <Path
      testID={`poles-${plot.type}`}
      d={polesPath(plot, net, radius)}
      fill={structureColours[plot.type]}
      stroke={count <= FEW_STRUCTURES ? palette.bar : 'none'}
      strokeWidth={radius / 6}
    />
  );
}

function GreatCircles({ net, plot, count }: TypeProps): ReactElement {
  return (
    <Path
      testID={`great-circles-${plot.type}`}
      d={greatCirclesPath(plot, net)}
      fill="none"
      stroke={structureColours[plot.type]}
      strokeWidth={count <= FEW_STRUCTURES ? 10 : 4}
      strokeDasharray={TRACE_DASHES[plot.type]}
    />
  );
}

function Lines({ net, plot, count }: TypeProps): ReactElement {
  const [colour, radius] = [structureColours[plot.type], symbolRadius(count)];
  const { symbols, rings } = linePaths(plot, net, radius);
  return (
    <G>
      <Path testID={`lines-${plot.type}`} d={rings} fill="none" stroke={colour} strokeWidth={radius / 3.5} />
      <Path d={symbols} fill={colour} />
    </G>
  );
}

const Plot = memo(function Plot({ net, plotStyle, plots }: Omit<Props, 'summary' | 'onTap'>): ReactElement {
  const grid = useMemo(() => graticulePath(net), [net]);
  const count = countOf(plots, 'poles') + countOf(plots, 'lines');
  const drawn = (shapes: 'poles' | 'lines', Shapes: typeof Poles): ReactElement[] =>
    plots
      .filter((plot) => plot[shapes].length > 0)
      .map((plot) => <Shapes key={plot.type} net={net} plot={plot} count={count} />);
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
      {drawn('poles', plotStyle === 'poles' ? Poles : GreatCircles)}
      {drawn('lines', Lines)}
    </Svg>
  );
});

export function NetDrawing({ net, plotStyle, plots, summary, onTap }: Props): ReactElement {
  const [sidePx, setSidePx] = useState(0);

  const findTapped = (event: GestureResponderEvent): void => {
    // A browser follows a touch with a click, which would land on whatever the touch has just opened.
    event.preventDefault();
    const { locationX, locationY } = event.nativeEvent;
    const radiiPerPx = (2 * EXTENT) / NET_RADIUS / sidePx;
    const place = { x: (locationX - sidePx / 2) * radiiPerPx, y: (sidePx / 2 - locationY) * radiiPerPx };
    onTap(structuresNear(plots, net, plotStyle, place, (size.smallControl / 2) * radiiPerPx));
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
        <Plot net={net} plotStyle={plotStyle} plots={plots} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 560, aspectRatio: 1, alignSelf: 'center' },
  // Touches pass through to the frame, so that their position is relative to its corner.
  plot: { flex: 1, pointerEvents: 'none' },
});
