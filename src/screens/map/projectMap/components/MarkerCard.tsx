import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Sheet } from '@/components/controls/Sheet';
import { DisputeFlag } from '@/components/records/DisputeFlag';
import { MarkerSymbol } from '@/components/records/MarkerSymbol';
import { EyeAction } from '@/components/visibility/EyeAction';
import { HiddenReason } from '@/components/visibility/HiddenReason';
import { HoleMatches } from '@/components/visibility/HoleMatches';
import type { GpsState } from '@/device/sensors/location';
import { distinctName } from '@/geology/twins';
import { useProject, useRecord } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import type { Marker } from '@/visibility/view';

import { markerLine } from '../markerLine';
import { ColoredValue } from './ColoredValue';
import { CourseFromFix } from './CourseFromFix';

interface Props {
  /** As it was when tapped. It may since have been edited or deleted. */
  chosen: Marker;
  gps: GpsState;
  onClose: () => void;
}

export function MarkerCard({ chosen, gps, onClose }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const project = useProject();
  const { lengthUnit } = useSettings();
  const marker = useRecord(chosen.kind, chosen.id) as Marker | undefined;
  if (!marker) return null;
  const { id, kind, styleId } = marker;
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
      <View style={styles.summary}>
        <MarkerSymbol styleId={styleId} kind={kind} />
        <AppText numberOfLines={3} style={styles.line}>
          {markerLine(project, marker, lengthUnit)}
        </AppText>
      </View>
      <ColoredValue marker={marker} />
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

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1 },
});
