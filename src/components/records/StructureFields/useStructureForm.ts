import { useState } from 'react';

import {
  structureAfter,
  type StructureParent,
  structureRules,
  type StructureValues,
  usualEntry,
  valuesAtDepth,
} from '@/geology/structures/structureForm';
import { type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useProject, useRecord } from '@/hooks/project/useProject';
import { useSurveyedHole } from '@/hooks/project/useSurveyedHole';
import { useSettings } from '@/hooks/useSettings';
import type { Structure } from '@/records/register';

/** The part of a form that a structure's fields need. */
export type StructureForm = Pick<
  RecordForm<'structure', StructureValues>,
  'values' | 'fields' | 'set' | 'field'
>;

export interface StructureSeries extends RecordForm<'structure', StructureValues> {
  /** "Save & next": the type, the confidence and the way of typing the angles carry on. */
  advance(): Promise<Structure | null>;
}

/** The form of a structure on a point or in a hole. `part` names it where it lies inside another form. */
export function useStructureForm(
  parent: StructureParent,
  options: { recordId?: string; part?: string },
): StructureSeries {
  const { pointId, holeId } = parent;
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();
  const usual = (): ReturnType<typeof usualEntry> =>
    usualEntry(project.childrenOf('structure', holeId ?? pointId ?? ''), holeId !== null);
  const [usualMode] = useState(() => usual().mode);
  const context = {
    parent,
    hole: useRecord('hole', holeId),
    surveyedHole: useSurveyedHole(holeId),
    runs: useChildren('run', holeId ?? ''),
    unit: lengthUnit,
    notation: planeNotation,
    usualMode,
  };
  const form = useRecordForm({
    ...options,
    kind: 'structure',
    blank: () => structureAfter(parent, usual()),
    rules: () => structureRules(context),
  });

  async function advance(): Promise<Structure | null> {
    const { mode } = form.values;
    const saved = await form.saveAndNext((last) => structureAfter(parent, last));
    if (saved) form.adopt({ mode });
    return saved;
  }

  const field: typeof form.field = (key) =>
    key === 'depthM'
      ? { ...form.field(key), onChangeText: (text) => form.set(valuesAtDepth(text, form.values, context)) }
      : form.field(key);

  return { ...form, field, advance };
}
