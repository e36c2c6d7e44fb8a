import { surveyed, type SurveyedHole } from '@/geology/holes/holePath';

import { useFromProject } from './useProject';

/** What orients a hole's core. It redraws when the collar or the survey changes. */
export function useSurveyedHole(holeId: string | null | undefined): SurveyedHole | undefined {
  return useFromProject((project) => {
    const hole = project.get('hole', holeId);
    return hole && surveyed(hole, project);
  });
}
