import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import type { Fix } from '@/coordinates/fix';
import { type PositionValues, readPosition, withFix, withTyped } from '@/coordinates/positionForm';
import { CRS_LABELS } from '@/coordinates/system';
import { coordinatesText, systemAs, zoneWarning } from '@/coordinates/typedCoordinates';
import { useProjectSettings } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';

import { SYSTEMS } from './choices';
import { Conversions } from './Conversions';
import { CoordinateInputs } from './CoordinateInputs';
import { GpsCapture } from './GpsCapture';

interface Props {
  value: PositionValues;
  onChange: (value: PositionValues) => void;
  /** As `onChange`, for the fix that a blank position takes by itself, which is not the user's edit. */
  onAdopt: (value: PositionValues) => void;
  /** The form's error for the whole position. Once there is one, each field shows its own. */
  error?: string;
}

/** Where a point or a collar is: from the GPS, or typed in any of the three systems. */
export function PositionFields({ value, onChange, onAdopt, error }: Props): ReactElement {
  const project = useProjectSettings();
  const { lengthUnit } = useSettings();
  const [crs, setCrs] = useState(value.typed?.crs ?? project.crs);
  const [startedTyping, setStartedTyping] = useState(false);

  const { position, errors } = readPosition(value, project, lengthUnit);
  const typedHere = value.typed?.crs === crs ? value.typed : null;
  const shown = typedHere ?? coordinatesText(position, systemAs(crs, project));
  const blank = !value.exact && !value.typed;
  const warning = position && zoneWarning(position, value.typed, project);
  const unfinished =
    !position &&
    !typedHere &&
    value.typed &&
    `Finish the ${CRS_LABELS[value.typed.crs]} coordinates, or type new ones here`;

  function takeGoodFix(fix: Fix): void {
    // An elevation typed before the fix came is the user's edit, so the form must still count as unsaved.
    const take = value.elevation === '' ? onAdopt : onChange;
    take(withFix(value, fix, lengthUnit, true));
  }

  return (
    <View style={styles.fields}>
      <GpsCapture
        position={position}
        offersTyping={!value.exact}
        onCapture={(fix) => onChange(withFix(value, fix, lengthUnit))}
        onGoodFix={blank && !startedTyping ? takeGoodFix : undefined}
      />
      <Segmented hideLabel label="Coordinate system" options={SYSTEMS} value={crs} onChange={setCrs} />
      <CoordinateInputs
        value={shown}
        errors={error && typedHere ? errors : {}}
        onFocus={() => setStartedTyping(true)}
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
