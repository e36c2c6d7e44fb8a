import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { type PositionValues, readPosition, withFix, withTyped } from '@/coordinates/positionForm';
import { CRS_LABELS } from '@/coordinates/system';
import { coordinatesText, distanceWarning, systemAs, zoneWarning } from '@/coordinates/typedCoordinates';
import { useProjectSettings, useRecords } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import type { Hole, Point } from '@/records/register';

import { SYSTEMS } from './choices';
import { Conversions } from './Conversions';
import { CoordinateInputs } from './CoordinateInputs';
import { FixDoubt } from './FixDoubt';
import { GpsCapture } from './GpsCapture';
import type { PositionForm } from './useAutomaticFix';

/** Where a point or a collar is: from the GPS, or typed in any of the three systems. */
export function PositionFields({ form }: { form: PositionForm }): ReactElement {
  const project = useProjectSettings();
  const { lengthUnit } = useSettings();
  const sites: (readonly (Point | Hole)[])[] = [useRecords('point'), useRecords('hole')];
  const value = form.values.position;
  // Once the whole position has an error, each field shows its own.
  const error = form.errors.position;
  const onChange = (position: PositionValues): void => form.set({ position });
  const [crs, setCrs] = useState(value.typed?.crs ?? project.crs);

  const { position, errors } = readPosition(value, project, lengthUnit);
  const typedHere = value.typed?.crs === crs ? value.typed : null;
  const shown = typedHere ?? coordinatesText(position, systemAs(crs, project));
  const blank = !value.exact && !value.typed;
  const lastSites = sites.flatMap((all) => all.findLast(({ id }) => id !== form.record?.id) ?? []);
  const warning =
    position &&
    (zoneWarning(position, value.typed, project) ??
      (value.typed && distanceWarning(position, lastSites, lengthUnit)));
  const unfinished =
    !position &&
    !typedHere &&
    value.typed &&
    `Finish the ${CRS_LABELS[value.typed.crs]} coordinates, or type new ones here`;

  return (
    <View style={styles.fields}>
      <GpsCapture
        position={position}
        offersTyping={!value.exact}
        onCapture={(fix) => onChange(withFix(value, fix, lengthUnit))}
      />
      <FixDoubt form={form} />
      <Segmented hideLabel label="Coordinate system" options={SYSTEMS} value={crs} onChange={setCrs} />
      <CoordinateInputs
        value={shown}
        errors={error && typedHere ? errors : {}}
        filledMs={value.fix?.timeMs}
        onChange={(typed) => onChange(withTyped(value, typed, project, lengthUnit))}
        elevationField={
          <NumberField
            signed
            label="Elevation"
            unit={lengthUnit}
            value={value.elevation}
            error={error && errors.elevation}
            onChangeText={(elevation) => onChange({ ...value, elevation })}
          />
        }
      />
      {position && <Conversions place={position} shown={crs} project={project} />}
      {!!warning && <FieldFrame warning={warning} />}
      {blank && !!error && <FieldFrame error={error} />}
      {!!unfinished && (error ? <FieldFrame error={unfinished} /> : <FieldFrame hint={unfinished} />)}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: size.gap } });
