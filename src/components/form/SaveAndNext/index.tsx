import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useRouteState } from '@/components/form/useRouteState';

interface Props {
  form: { unsaved: boolean; saveAndClose: () => void };
  /** An earlier record was opened, so there is no next one. */
  editing?: boolean;
  /** Resolves to the saved record, or to null where the form did not move on. */
  onNext: () => Promise<object | null>;
  onDone: () => void;
  /** Takes the left button's place for a while. */
  secondary?: { label: string; onPress: () => void };
}

/** The footer of a form for new records that come in a series. */
export function SaveAndNext({ form, editing, onNext, onDone, secondary }: Props): ReactElement {
  const [advanced, setAdvanced] = useRouteState<boolean>('advanced');
  async function next(): Promise<void> {
    if (await onNext()) setAdvanced(true);
  }
  if (editing && !secondary) return <ActionButton label="Save" onPress={form.saveAndClose} />;
  const save = { label: 'Save', onPress: form.saveAndClose };
  // After the last record, the form holds only defaults, which must not be saved as a record.
  const finish = advanced && !form.unsaved ? { label: 'Done', onPress: onDone } : save;
  return (
    <ButtonRow>
      <ActionButton kind="secondary" {...(secondary ?? finish)} />
      <ActionButton {...(editing ? save : { label: 'Save & next', onPress: next })} />
    </ButtonRow>
  );
}
