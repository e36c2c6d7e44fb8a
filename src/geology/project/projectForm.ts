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
