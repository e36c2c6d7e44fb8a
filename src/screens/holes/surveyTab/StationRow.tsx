import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { LogRow } from '@/components/records/LogRow';
import { azimuthLabel, dipLabel } from '@/geology/holes/holeGeometry';
import type { StationFlag } from '@/geology/holes/survey/surveyFlags';
import { useDisputeText } from '@/hooks/project/useDispute';
import type { Hole, SurveyStation } from '@/records/register';
import { lengthLabel, lengthText, type LengthUnit } from '@/util/units';

function Columns({ texts, heading }: { texts: string[]; heading?: boolean }): ReactElement {
  return (
    <MaxTextScale value={1.2}>
      <View aria-hidden={heading} style={styles.columns}>
        {texts.map((text, column) => (
          <AppText
            key={column}
            variant={heading ? 'meta' : column === 0 ? 'strong' : 'body'}
            tone={heading ? 'label' : 'text'}
            numberOfLines={1}
            style={[styles.depth, styles.azimuth, styles.dip][column]}
          >
            {text}
          </AppText>
        ))}
      </View>
    </MaxTextScale>
  );
}

export function StationColumns({ unit }: { unit: LengthUnit }): ReactElement {
  return <Columns heading texts={[`Depth, ${unit}`, 'Azimuth', 'Dip']} />;
}

interface Props {
  /** The hole stands for its collar. */
  record: SurveyStation | Hole;
  flags?: StationFlag[];
  unit: LengthUnit;
  onPress: () => void;
}

export function StationRow({ record, flags = [], unit, onPress }: Props): ReactElement {
  const station = record.kind === 'surveyStation' ? record : null;
  const dispute = useDisputeText(station?.id ?? '');
  const remarks = dispute ? [...flags, { message: dispute, faulty: false }] : flags;
  const direction = [azimuthLabel(record.azimuthDeg), dipLabel(record.dipDeg)].map((label) => label ?? '–');
  const name = station ? `Station at ${lengthLabel(station.depthM, unit)}` : 'Collar';
  return (
    <LogRow spoken={[name, ...direction]} remarks={remarks} onPress={onPress}>
      <Columns texts={[station ? lengthText(station.depthM, unit) : name, ...direction]} />
    </LogRow>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: size.gap, flexDirection: 'row', alignItems: 'center', gap: 4 },
  depth: { flex: 1 },
  azimuth: { flex: 1, textAlign: 'right' },
  dip: { flex: 1.6, textAlign: 'right' },
});
