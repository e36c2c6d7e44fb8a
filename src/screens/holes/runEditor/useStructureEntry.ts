import { structureAfter, structureRules } from '@/geology/structures/structureForm';
import { type InnerForm, type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { type StructureForm, useStructureContext } from '@/components/records/StructureFields';

export type StructureEntry = StructureForm &
  InnerForm &
  Pick<RecordForm<'structure', unknown>, 'extension' | 'clear'>;

/** The structure that is being typed inside a run's form. Saving it starts the next. */
export function useStructureEntry(holeId: string): StructureEntry {
  const parent = { holeId, pointId: null };
  const context = useStructureContext(parent);
  const form = useRecordForm({
    kind: 'structure',
    part: 'structure',
    blank: context.blank,
    rules: () => structureRules(context),
  });

  async function save(): Promise<object | null> {
    const { mode } = form.values;
    const saved = await form.saveAndNext((last) => structureAfter(parent, last));
    if (saved) form.adopt({ mode });
    return saved;
  }

  return { ...form, save };
}
