import type { FormRules } from '@/geology/formRules';
import type { ProjectFields } from '@/geology/project';
import { fieldsOf } from '@/geology/records';

import { useProject } from './useProject';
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
