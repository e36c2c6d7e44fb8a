import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Banner } from '@/components/controls/Banner';
import type { LatLon } from '@/coordinates/position';
import { type Dot, placesPlot } from '@/exchange/tables/importing/placesPlot';
import { useRecords } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { distanceLabel } from '@/util/distance';

const [WIDTH, HEIGHT, MARGIN] = [280, 110, 12];
const FAR_M = 100_000;

const discs = (dots: Dot[]): string => dots.map(([x, y]) => `M${x} ${y}h0.01`).join('');
const crosses = (dots: Dot[]): string => dots.map(([x, y]) => `M${x - 4} ${y}h8m-4 -4v8`).join('');

export function PositionPlot({ places }: { places: readonly LatLon[] }): ReactElement {
  const points = useRecords('point');
  const holes = useRecords('hole');
  const { lengthUnit } = useSettings();
  const { file, project, middle, acrossM, fromProjectM } = useMemo(
    () => placesPlot(places, [...points, ...holes], WIDTH, HEIGHT),
    [places, points, holes],
  );
  const near = `${Math.abs(middle.lat).toFixed(3)}° ${middle.lat < 0 ? 'S' : 'N'}, ${Math.abs(middle.lon).toFixed(3)}° ${middle.lon < 0 ? 'W' : 'E'}`;
  return (
    <>
      <View style={styles.card}>
        <Svg
          role="img"
          aria-label="Plot of the positions"
          height={HEIGHT + 2 * MARGIN}
          width="100%"
          viewBox={`${-MARGIN} ${-MARGIN} ${WIDTH + 2 * MARGIN} ${HEIGHT + 2 * MARGIN}`}
        >
          <Path d={crosses(project)} stroke={palette.label} strokeWidth={1.5} />
          <Path d={discs(file)} stroke={palette.accent} strokeWidth={7} strokeLinecap="round" />
        </Svg>
        <AppText variant="label" tone="accent">
          ● This file: {acrossM > 0 ? `${distanceLabel(acrossM, lengthUnit)} across, near` : 'at'} {near}
        </AppText>
        {fromProjectM !== null && (
          <AppText variant="label" tone="label">
            + The project’s own: {distanceLabel(fromProjectM, lengthUnit)} away
          </AppText>
        )}
      </View>
      {fromProjectM !== null && fromProjectM > FAR_M && (
        <Banner
          kind="warning"
          message="These positions are far from the project’s own. Check the zone and the columns."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: size.gap, gap: 4, borderRadius: size.radius, backgroundColor: palette.cardMuted },
});
