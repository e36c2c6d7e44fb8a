import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Sheet } from '@/components/controls/Sheet';
import { DisputeFlag } from '@/components/records/DisputeFlag';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HiddenReason } from '@/components/visibility/HiddenReason';
import { HoleMatches } from '@/components/visibility/HoleMatches';
import type { GpsState } from '@/device/sensors/location';
import { distinctName } from '@/geology/twins';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useAppNavigation } from '@/navigation/routes';
import type { Marker } from '@/visibility/view';

import { CourseFromFix } from './CourseFromFix';
import { MarkerSummary } from './MarkerSummary';

interface Props {
  /** As it was when tapped. It may since have been edited or deleted. */
  chosen: Marker;
  gps: GpsState;
  onClose: () => void;
}

export function MarkerCard({ chosen, gps, onClose }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const project = useProject();
  const marker = useRecord(chosen.kind, chosen.id) as Marker | undefined;
  if (!marker) return null;
  const { id, kind } = marker;
  return (
    <Sheet
      visible
      modal={false}
      title={distinctName(marker, project)}
      onClose={onClose}
      actions={<EyeAction marker={marker} />}
    >
      <HiddenReason marker={marker} />
      <DisputeFlag id={id} />
      <MarkerSummary marker={marker} />
      {kind === 'hole' && <HoleMatches key={id} holeId={id} />}
      <CourseFromFix to={marker} gps={gps} />
      {kind === 'point' ? (
        <ActionButton
          label="Open point"
          onPress={() => navigation.navigate('PointEditor', { pointId: id })}
        />
      ) : (
        <ActionButton label="Open log" onPress={() => navigation.navigate('HoleLog', { holeId: id })} />
      )}
    </Sheet>
  );
}
