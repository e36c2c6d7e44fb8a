import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import type { LatLon } from '@/coordinates/position';
import { positionLabel } from '@/coordinates/positionLabel';
import { type CoordinateSystem, type Crs, CRS_LABELS } from '@/coordinates/system';
import { systemAs } from '@/coordinates/typedCoordinates';

interface Props {
  place: LatLon;
  shown: Crs;
  project: CoordinateSystem;
}

/** The position in the other two coordinate systems. */
export function Conversions({ place, shown, project }: Props): ReactElement {
  const others = (Object.keys(CRS_LABELS) as Crs[]).filter((crs) => crs !== shown);
  return (
    <View style={styles.lines}>
      {others.map((crs) => (
        <AppText key={crs} selectable variant="label" tone="label">
          {CRS_LABELS[crs]}{' '}
          <AppText variant="label">{positionLabel(place, systemAs(crs, project), 3)}</AppText>
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 4 } });
