import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/controls/Banner';
import { Detail } from '@/components/controls/Detail';
import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import { declinationLabel } from '@/geology/project/declination';
import { PLANE_MODES, switchedTo } from '@/geology/structures/angleModes';
import {
  DIRECTION_NAMES,
  directionLabel,
  planeLabel,
  planeOf,
  strikeOf,
} from '@/geology/structures/orientation';
import { planeCaveat } from '@/geology/structures/structureChecks';
import { useSurveyedHole } from '@/hooks/project/useSurveyedHole';
import { useSettings } from '@/hooks/useSettings';
import { parseTypedNumber } from '@/util/typedNumber';

import type { StructureForm } from './useStructureForm';

const MODE_LABELS = { core: 'Alpha and beta', dip: 'Dip and direction', strike: 'Strike and dip' };

interface Props {
  form: StructureForm;
}

/** In a hole, the choice between alpha and beta and the plane itself. */
export function ModeField({ form: { values, fields, set } }: Props): ReactElement | null {
  const { planeNotation } = useSettings();
  const hole = useSurveyedHole(fields.holeId);
  const onCore = values.mode === 'core';
  if (!hole && !onCore) return null;
  const modes = ['core', onCore ? PLANE_MODES[planeNotation] : values.mode] as const;
  return (
    <Segmented
      label="Measured as"
      hideLabel
      options={modes.map((value) => ({ value, label: MODE_LABELS[value] }))}
      value={values.mode}
      onChange={(mode) =>
        mode !== values.mode && set(switchedTo(mode, values, { hole, depthM: fields.depthM }))
      }
    />
  );
}

/** The pair of angles of the form's mode. `ref` is the first one's field. */
export function AngleFields({ form, ref }: Props & { ref?: Ref<TextInput> }): ReactElement {
  const { values, fields, field } = form;
  const hole = useSurveyedHole(fields.holeId);
  if (values.mode === 'core') {
    return (
      <FieldRow key="core">
        <NumberField ref={ref} label="Alpha" unit="°" hint="To the core axis" {...field('alphaDeg')} />
        <NumberField
          label="Beta"
          unit="°"
          hint={`From the ${hole?.coreLine ?? 'bottom'} line`}
          {...field('betaDeg')}
        />
      </FieldRow>
    );
  }
  const wrapped = fields.dipDirDeg !== null && (parseTypedNumber(values.dipDirDeg) ?? 0) > 360;
  return (
    <FieldRow key={values.mode}>
      {values.mode === 'strike' ? (
        <NumberField
          ref={ref}
          label="Strike"
          unit="°"
          hint="Right-hand rule, true"
          {...field('strikeDeg')}
          error={field('strikeDeg').error ?? field('dipDirDeg').error}
        />
      ) : (
        <NumberField
          ref={ref}
          label="Dip direction"
          unit="°"
          hint={wrapped ? `Saved as ${directionLabel(fields.dipDirDeg!)}` : 'From true north'}
          {...field('dipDirDeg')}
        />
      )}
      <NumberField label="Dip" unit="°" hint="0 to 90" {...field('dipDeg')} />
    </FieldRow>
  );
}

/** Where the plane came from, what alpha and beta come to, and how far that can be trusted. */
export function PlaneResult({ form: { values, fields } }: Props): ReactElement {
  const { planeNotation } = useSettings();
  const hole = useSurveyedHole(fields.holeId);
  const plane = values.mode === 'core' && planeOf(fields, hole);
  const caveat = planeCaveat(fields, hole);
  const { compass } = fields;
  const magneticDeg =
    compass && (values.mode === 'strike' ? strikeOf(compass.magneticDipDirDeg) : compass.magneticDipDirDeg);
  return (
    <>
      {compass && (
        <Detail
          label="Compass reading"
          value={`${magneticDeg}° magnetic, declination ${declinationLabel(compass.declinationDeg)}`}
        />
      )}
      {plane && (
        <Detail
          large
          label={`${DIRECTION_NAMES[planeNotation]} / dip`}
          value={planeLabel(plane, planeNotation)}
        />
      )}
      {caveat && <Banner message={caveat} />}
    </>
  );
}
