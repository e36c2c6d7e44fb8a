import type { ProjectFields } from '@/records/kinds/project';
import { fieldsOf } from '@/records/register';
import { notify } from '@/state/notify';
import { failureText } from '@/storage/files/failure';

import { useProject } from './useProject';

/** Saves a setting of the project that takes one tap, and so has no form. */
export function useChangeProject(): (change: Partial<ProjectFields>) => void {
  const project = useProject();
  return (change) =>
    void project
      .save('project', project.id, { ...fieldsOf(project.settings), ...change })
      .catch((cause) => notify.failed(`Not saved. ${failureText(cause)}`));
}
