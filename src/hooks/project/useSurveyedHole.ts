import { useMemo } from 'react';

import { surveyed, type SurveyedHole } from '@/geology/holes/holePath';

import { useFromProject, useProject, useRecords } from './useProject';

/** What orients a hole's core. It redraws when the collar or the survey changes. */
export function useSurveyedHole(holeId: string | null | undefined): SurveyedHole | undefined {
  return useFromProject((project) => {
    const hole = project.get('hole', holeId);
    return hole && surveyed(hole, project);
  });
}

/** Every hole, by its id. */
export function useSurveyedHoles(): Map<string | null, SurveyedHole> {
  const project = useProject();
  const [holes, stations] = [useRecords('hole'), useRecords('surveyStation')];
  return useMemo(
    () => new Map(holes.map((hole) => [hole.id, surveyed(hole, project)])),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `surveyed` reads the stations from the project.
    [project, holes, stations],
  );
}
