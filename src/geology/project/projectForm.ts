import type { Crs, Hemisphere } from '@/coordinates/system';

import type { ProjectFields } from '@/records/kinds/project';
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';

export interface ProjectValues {
  name: string;
  crs: Crs;
  zone: string;
  hemisphere: Hemisphere | null;
}

/** UTM counts its zones from 180° W, and Gauss-Krüger counts the same strips from Greenwich. */
function storedZoneIn(crs: Crs, start: ProjectFields): string {
  const renumbered = start.zone !== null && crs !== 'WGS84' && crs !== start.crs;
  return numberText(renumbered ? ((start.zone! + 29) % 60) + 1 : start.zone);
}

/** The form after a change of system. The project's zone stays on its ground; one just typed stays as typed. */
export function withSystem(values: ProjectValues, crs: Crs, start: ProjectFields): ProjectValues {
  const untouched = values.zone === storedZoneIn(values.crs, start);
  return { ...values, crs, zone: untouched ? storedZoneIn(crs, start) : values.zone };
}

/** "120° E to 126° E" */
export function zoneSpanLabel(crs: Crs, zone: number): string {
  const westDeg = ((zone * 6 - 6 + (crs === 'GK' ? 180 : 0)) % 360) - 180;
  const label = (lon: number): string => `${Math.abs(lon)}°${lon % 180 === 0 ? '' : lon > 0 ? ' E' : ' W'}`;
  return `${label(westDeg)} to ${label(westDeg + 6)}`;
}

export function projectFormRules(start: ProjectFields): FormRules<ProjectFields, ProjectValues> {
  return {
    toValues: ({ name, crs, zone, hemisphere }) => ({ name, crs, zone: numberText(zone), hemisphere }),
    parse({ crs, hemisphere }, read) {
      const zone = crs === 'WGS84' ? null : read.number('zone', { min: 1, max: 60, whole: true });
      const needsHemisphere = crs === 'UTM' && zone !== null;
      // Never assumed: the wrong half puts a typed northing 10,000 km out.
      if (needsHemisphere && !hemisphere) read.fail('hemisphere', 'Choose north or south of the equator');
      const name = read.requiredText('name', 'Give the project a name');
      return { ...start, name, crs, zone, hemisphere: needsHemisphere ? hemisphere : null };
    },
  };
}
