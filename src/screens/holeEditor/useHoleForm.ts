import { useState } from 'react';

import { BLANK_HOLE, holeRules, type HoleValues } from '@/geology/holeForm';
import { nextName } from '@/geology/names';
import { useInterruptedDraft } from '@/hooks/useDraft';
import { useProject, useProjectSettings, useRecord } from '@/hooks/useProject';
import { type RecordForm, useRecordForm } from '@/hooks/useRecordForm';
import { useSettings } from '@/hooks/useSettings';

export function useHoleForm(holeId?: string): RecordForm<'hole', HoleValues> {
  const project = useProject();
  const system = useProjectSettings();
  const { lengthUnit: unit } = useSettings();
  const draft = useInterruptedDraft();
  const [recordId] = useState(() => draft?.recordId ?? holeId ?? project.newId());
  const saved = useRecord('hole', recordId);

  return useRecordForm({
    kind: 'hole',
    recordId,
    // Holes are numbered by the drilling programme, so the logger's initials stay out of their IDs.
    blank: () => ({
      ...BLANK_HOLE,
      name: nextName(
        project.everLogged('hole').map(({ name }) => name),
        { prefix: 'DH' },
      ),
    }),
    rules: holeRules({ records: project, saved, system, unit }),
  });
}
