import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Detail } from '@/components/controls/Detail';
import { accuracyLabel, fixAgeLabel, fixDoubts } from '@/coordinates/fix';
import { courseBetween } from '@/coordinates/geodesic';
import type { LatLon } from '@/coordinates/position';
import type { GpsState } from '@/device/sensors/location';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { bearingLabel } from '@/mapping/measures';
import { distanceLabel } from '@/util/distance';

/** How far a place is and which way, with how far the fix can be trusted. */
export function CourseFromFix({ to, gps: { fix, problem } }: { to: LatLon; gps: GpsState }): ReactElement {
  const { lengthUnit, gpsThresholdM } = useSettings();
  const nowMs = useNow();
  if (!fix) {
    return (
      <AppText variant="label" tone="label">
        {problem === 'denied'
          ? 'Allow location to see distance and bearing.'
          : 'Distance and bearing are waiting for a GPS fix.'}
      </AppText>
    );
  }
  const { distanceM, bearingDeg } = courseBetween(fix, to);
  const doubts = fixDoubts(fix, gpsThresholdM, nowMs);
  const from = doubts.includes('stale') ? `where you were ${fixAgeLabel(fix, nowMs)} ago` : 'your position';
  return (
    <View style={styles.course}>
      <View style={styles.figures}>
        <Detail large label="Distance" value={distanceLabel(distanceM, lengthUnit)} />
        <Detail large label="True bearing" value={bearingLabel(bearingDeg)} />
      </View>
      <AppText variant="meta" tone={doubts.length > 0 ? 'warning' : 'label'}>
        {`From ${from}, ${accuracyLabel(fix.accuracyM, lengthUnit)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  course: { gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: size.sectionGap + size.gap },
});
