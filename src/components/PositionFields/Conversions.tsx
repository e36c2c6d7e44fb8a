import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { toGrid } from '@/coordinates/grid';
import type { LatLon } from '@/coordinates/position';
import { positionLabel } from '@/coordinates/positionLabel';
import { type CoordinateSystem, type Crs, CRS_LABELS, systemLabel } from '@/coordinates/system';
import { systemAs } from '@/coordinates/typedCoordinates';

interface Props {
  place: LatLon;
  shown: Crs;
  project: CoordinateSystem;
}

/** The place in the two systems that are not on show. */
export function Conversions({ place, shown, project }: Props): ReactElement {
  const others = (Object.keys(CRS_LABELS) as Crs[]).filter((crs) => crs !== shown);
  const fixesZone = project.crs !== 'WGS84' && project.zone !== null;
  return (
    <View style={styles.lines}>
      {others.map((crs) => (
        <AppText key={crs} selectable variant="meta" tone="label">
          {CRS_LABELS[crs]}{' '}
          <AppText variant="meta">{positionLabel(place, systemAs(crs, project), 3)}</AppText>
        </AppText>
      ))}
      {fixesZone && toGrid(place, project).zone !== project.zone && (
        <AppText variant="label" tone="warning">
          {`This is far outside the project's ${systemLabel(project)}. Check the coordinates.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 4 } });
