import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Sheet } from '@/components/controls/Sheet';
import type { LatLon } from '@/coordinates/position';
import { manualPosition } from '@/coordinates/positionForm';
import { positionLabel } from '@/coordinates/positionLabel';
import type { GpsState } from '@/device/sensors/location';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';

import { CourseFromFix } from './CourseFromFix';

/** The card for a place that was long-pressed on the map. */
export function PlaceCard({
  place,
  gps,
  onClose,
}: {
  place: LatLon;
  gps: GpsState;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const system = useProjectSettings();

  function newPoint(): void {
    onClose();
    navigation.navigate('PointEditor', { position: manualPosition(place) });
  }

  return (
    <Sheet visible modal={false} title="This place" onClose={onClose}>
      <AppText>{positionLabel(place, system)}</AppText>
      <CourseFromFix to={place} gps={gps} />
      <ActionButton icon="add" label="New point here" onPress={newPoint} />
    </Sheet>
  );
}
