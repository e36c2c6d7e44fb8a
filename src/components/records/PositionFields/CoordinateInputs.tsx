import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { MaxTextScale } from '@/components/controls/AppText';
import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { type TypedCoordinates, withZoneText } from '@/coordinates/typedCoordinates';
import type { Messages } from '@/util/formRules';

import { HEMISPHERES } from './choices';

type NumberKey = Exclude<keyof TypedCoordinates, 'crs' | 'hemisphere'>;

/** Each system's pair, in the order that its users write it. */
const AXES: Record<TypedCoordinates['crs'], [NumberKey, string][]> = {
  WGS84: [
    ['lat', 'Latitude'],
    ['lon', 'Longitude'],
  ],
  UTM: [
    ['easting', 'Easting'],
    ['northing', 'Northing'],
  ],
  GK: [
    ['northing', 'Northing (X)'],
    ['easting', 'Easting (Y)'],
  ],
};

interface Props {
  value: TypedCoordinates;
  errors: Messages<TypedCoordinates>;
  onChange: (value: TypedCoordinates) => void;
  /** When a fix filled the fields. A new one takes the cursor out of them, so that no digit is added to it. */
  filledMs?: number;
  /** Shares a row with the UTM zone. */
  elevationField: ReactElement;
}

export function CoordinateInputs({ value, errors, onChange, filledMs, elevationField }: Props): ReactElement {
  const field = (key: NumberKey, label: string, placeholder?: string): ReactElement => (
    <NumberField
      key={key}
      label={label}
      placeholder={placeholder}
      signed={key !== 'zone'}
      value={value[key]}
      error={errors[key]}
      onChangeText={(text) =>
        onChange(key === 'zone' ? withZoneText(value, text) : { ...value, [key]: text })
      }
    />
  );
  const unit = value.crs === 'WGS84' ? 'degrees' : 'metres';

  return (
    <>
      <FieldRow key={filledMs}>{AXES[value.crs].map(([key, label]) => field(key, label, unit))}</FieldRow>
      {value.crs === 'UTM' ? (
        <MaxTextScale value={1.1}>
          <View style={styles.row}>
            <View style={styles.zone}>{field('zone', 'Zone')}</View>
            <View style={styles.hemisphere}>
              <Segmented
                label="Hemisphere"
                options={HEMISPHERES}
                value={value.hemisphere}
                error={errors.hemisphere}
                onChange={(hemisphere) => onChange({ ...value, hemisphere })}
              />
            </View>
            <View style={styles.elevation}>{elevationField}</View>
          </View>
        </MaxTextScale>
      ) : (
        <FieldRow>
          {elevationField}
          <View />
        </FieldRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: size.gap },
  zone: { flex: 1, minWidth: 0 },
  hemisphere: { flex: 2, minWidth: 0 },
  elevation: { flex: 2, minWidth: 0 },
});
