import { recordWithId } from '@/geology/records';
import { recordTitle } from '@/geology/recordTitle';

import { useFromProject } from './useProject';
import { useSettings } from './useSettings';

const shortTitle = (title: string): string => title.replace(/^(point|hole|collection|specimen) /, '');

/** The record that media belongs to, after its own parent: "DDH-1, core box 3". */
export function useOwnerTitle(ownerId: string): string {
  const { lengthUnit } = useSettings();
  return useFromProject((project) => {
    const owner = recordWithId(project, ownerId);
    return [owner && project.parentOf(owner), owner]
      .flatMap((record) => (record ? shortTitle(recordTitle(record, lengthUnit)) : []))
      .join(', ');
  });
}
