// The survey station editor's rules. The checks themselves are in surveyFlags.
import type { SurveyStationFields } from '@/records/kinds/surveyStation';
import type { Findings, FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { knownAsShownM, lengthText, type LengthUnit, toMetres } from '@/util/units';
import { isBelowTotalDepth, isDeeper } from '../../intervals/intervals';
import { readDirection } from '../../structures/typedDirection';
import type { Drilling, Station } from '../holePath';
import { type DipValues, dipValues, pointingOf, readDip } from '../typedDip';
import { byDepth, surveyFlags } from './surveyFlags';

export interface StationValues extends DipValues {
  depth: string;
  azimuth: string;
  /** Never typed: it carries the warning of a turn, which belongs to no one field. */
  turn?: undefined;
}

interface StationContext {
  holeId: string;
  hole: Drilling;
  others: readonly Station[];
  unit: LengthUnit;
}

/**
 * Offers the depth that keeps the spacing of the two deepest stations, as far as the total depth. What is
 * not known yet is NaN, which the form shows as blank.
 */
export function nextStation(
  holeId: string,
  stations: readonly Station[],
  totalDepthM: number | null,
): SurveyStationFields {
  const sorted = byDepth(stations);
  const lastM = sorted.at(-1)?.depthM ?? 0;
  const aboveM = sorted.filter(({ depthM }) => isDeeper(lastM, depthM)).at(-1)?.depthM ?? 0;
  const spacedM = toMetres(2 * lastM - aboveM, 'm');
  const depthM = isBelowTotalDepth(spacedM, totalDepthM) ? totalDepthM! : spacedM;
  return { holeId, depthM: isDeeper(depthM, lastM) ? depthM : NaN, azimuthDeg: null, dipDeg: NaN };
}

export function stationRules({
  holeId,
  hole,
  others,
  unit,
}: StationContext): FormRules<SurveyStationFields, StationValues> {
  return {
    toValues: ({ depthM, azimuthDeg, dipDeg }) => ({
      depth: Number.isNaN(depthM) ? '' : lengthText(depthM, unit),
      azimuth: numberText(azimuthDeg),
      ...(Number.isNaN(dipDeg)
        ? { dip: '', pointing: pointingOf(byDepth(others).at(-1)?.dipDeg ?? hole.dipDeg) }
        : dipValues(dipDeg)),
    }),
    parse(values, read) {
      read.requiredText('dip', 'Type the dip, 0 to 90');
      return {
        holeId,
        depthM: read.requiredLengthM('depth', 'Type the depth of the station'),
        azimuthDeg: readDirection(read, 'azimuth'),
        dipDeg: readDip(values, read) ?? NaN,
      };
    },
    exact: ({ depthM }) => ({
      depthM: knownAsShownM(depthM, [hole.totalDepthM, ...others.map((other) => other.depthM)], unit),
    }),
    check(station) {
      const findings: Findings<StationValues> = { errors: {}, warnings: {} };
      for (const { field, message, faulty } of surveyFlags([...others, station], hole, unit).get(station) ??
        [])
        (faulty ? findings.errors : findings.warnings)[field ?? 'turn'] = message;
      return findings;
    },
  };
}
