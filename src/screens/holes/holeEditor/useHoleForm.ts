import { BLANK_HOLE, holeRules, type HoleValues } from '@/geology/holes/holeForm';
import { lastUsedStyleId } from '@/geology/markers/markerStyleForm';
import { type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { useProject, useProjectSettings } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/useSettings';
import { nextOwnName } from '@/util/names';

export function useHoleForm(holeId?: string): RecordForm<'hole', HoleValues> {
  const project = useProject();
  const system = useProjectSettings();
  const { lengthUnit: unit } = useSettings();

  return useRecordForm({
    kind: 'hole',
    recordId: holeId,
    // Holes are numbered by the drilling programme, so the logger's initials stay out of their IDs.
    blank: () => ({
      ...BLANK_HOLE,
      styleId: lastUsedStyleId(project, 'hole', project.author.deviceId),
      name: nextOwnName(project.everLogged('hole'), project.author.deviceId, { prefix: 'DH' }),
    }),
    rules: (saved) => holeRules({ records: project, saved, system, unit }),
  });
}
