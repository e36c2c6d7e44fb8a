import { useState } from 'react';

import {
  type StructureContext,
  structureAfter,
  type StructureParent,
  type StructureValues,
  usualEntry,
} from '@/geology/structures/structureForm';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useChildren, useProject, useRecord } from '@/hooks/project/useProject';
import { useSurveyedHole } from '@/hooks/project/useSurveyedHole';
import { useSettings } from '@/hooks/useSettings';
import type { StructureFields } from '@/records/kinds/structure';

/** The part of a form that a structure's fields need. */
export type StructureForm = Pick<
  RecordForm<'structure', StructureValues>,
  'values' | 'fields' | 'set' | 'field'
>;

/** What `structureRules` needs for a point or a hole, and the fields that its next structure starts with. */
export function useStructureContext(
  parent: StructureParent,
): StructureContext & { blank: () => StructureFields } {
  const { pointId, holeId } = parent;
  const project = useProject();
  const { lengthUnit, planeNotation } = useSettings();
  const [usual] = useState(() =>
    usualEntry(project.childrenOf('structure', holeId ?? pointId ?? ''), holeId !== null),
  );
  return {
    parent,
    hole: useRecord('hole', holeId),
    surveyedHole: useSurveyedHole(holeId),
    runs: useChildren('run', holeId ?? ''),
    unit: lengthUnit,
    notation: planeNotation,
    usualMode: usual.mode,
    blank: () => structureAfter(parent, usual),
  };
}
