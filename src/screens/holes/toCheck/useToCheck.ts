import { useMemo } from 'react';

import { type ItemToCheck, toCheckIn } from '@/geology/recordChecks';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';

/** What is wrong or doubtful in a hole, from the top down. */
export function useToCheck(holeId: string): ItemToCheck[] {
  const project = useProject();
  const revision = useProjectRevision();
  const { lengthUnit } = useSettings();
  return useMemo(() => {
    const hole = project.get('hole', holeId);
    return hole ? toCheckIn(hole, project, lengthUnit) : [];
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
  }, [project, revision, holeId, lengthUnit]);
}
