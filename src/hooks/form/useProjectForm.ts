import type { ProjectFields } from '@/records/kinds/project';
import { fieldsOf } from '@/records/register';
import type { FormRules } from '@/util/formRules';

import { useProject } from '../project/useProject';
import { type RecordForm, useRecordForm } from './useRecordForm';

/** A form for some of the open project's settings. */
export function useProjectForm<V extends object>(
  rules: (project: ProjectFields) => FormRules<ProjectFields, V>,
): RecordForm<'project', V> {
  const project = useProject();
  const fields = fieldsOf(project.settings);
  return useRecordForm({
    kind: 'project',
    recordId: project.id,
    blank: () => fields,
    rules: () => rules(fields),
  });
}
