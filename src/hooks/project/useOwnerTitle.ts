import { distinctTitle } from '@/geology/recordTitle';
import { recordWithId } from '@/records/register';

import { useSettings } from '../useSettings';
import { useFromProject } from './useProject';

const shortTitle = (title: string): string => title.replace(/^(point|hole|collection|specimen) /, '');

/** The record that media belongs to, after its own parent: "DDH-1, core box 3". */
export function useOwnerTitle(ownerId: string): string {
  const { lengthUnit, planeNotation } = useSettings();
  return useFromProject((project) => {
    const owner = recordWithId(project, ownerId);
    return [owner && project.parentOf(owner), owner]
      .flatMap((record) =>
        record ? shortTitle(distinctTitle(record, project, lengthUnit, planeNotation)) : [],
      )
      .join(', ');
  });
}
