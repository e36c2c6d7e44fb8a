import sameContent from 'fast-deep-equal';
import { useRef, useState } from 'react';

import { recordTitle } from '@/geology/recordTitle';
import { type Fields, fieldsOf, type Kind, type Stored } from '@/records/register';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import { type FormReading, type FormRules, type Messages, readForm } from '@/util/formRules';

import { useProject, useRecord } from '../project/useProject';
import { useRemoveRecord } from '../project/useRemoveRecord';
import { useSettings } from '../useSettings';
import { prepareSavedNotice } from './savedNotice';
import { useDraft, useInterruptedDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';

interface RecordFormOptions<K extends Kind, V> {
  kind: K;
  /** Absent for a new record. */
  recordId?: string;
  /** A new record's starting fields. */
  blank: () => Fields<K>;
  /** Given the record as it is saved, so that it is not checked against itself. Its values must survive JSON. */
  rules: (saved: Stored<K> | undefined) => FormRules<Fields<K>, V>;
}

export interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  warning?: string;
}

export interface RecordForm<K extends Kind, V> {
  /** Known before the first save. It changes with `saveAndNext`. */
  recordId: string;
  /** Absent until the record is saved. */
  record: Stored<K> | undefined;
  values: V;
  /** The typed values, parsed into the record's fields. Unreadable ones are blank or NaN. */
  fields: Fields<K>;
  /** Empty until a save has been tried, so that no error shows half-way through typing a number. */
  errors: Messages<V>;
  warnings: Messages<V>;
  /** Counts the saves that errors have blocked. */
  blockedSaves: number;
  unsaved: boolean;
  set(patch: Partial<V>): void;
  /** As `set`, for what the app fills in: it does not count as unsaved work. */
  adopt(patch: Partial<V>): void;
  field(key: keyof V): FieldProps;
  /** Each save gives null where errors block it or the write fails. The form then keeps what was typed. */
  save(): Promise<Stored<K> | null>;
  saveAndClose(): Promise<Stored<K> | null>;
  saveAndNext(nextBlank: (saved: Stored<K>) => Fields<K>): Promise<Stored<K> | null>;
  /** Deletes the record, offers Undo, and closes the form. */
  remove(): Promise<void>;
  /** Call before the camera or a picker opens: the system may kill the app behind it. */
  keepDraft(): Promise<void>;
}

interface FormState<F, V> {
  recordId: string;
  start: F;
  values: V;
  /** The values that count as unchanged. */
  clean: V;
  tried: boolean;
}

/** A second tap on "Save & next" this soon, with nothing typed between, is ignored as a double tap. */
const DOUBLE_TAP_MS = 700;

/** What every editor shares: drafts, validation, saving, confirmation on leaving, and deletion. */
export function useRecordForm<K extends Kind, V extends object>({
  kind,
  recordId,
  blank,
  rules,
}: RecordFormOptions<K, V>): RecordForm<K, V> {
  type F = Fields<K> & object;
  const project = useProject();
  const { lengthUnit } = useSettings();
  const draft = useInterruptedDraft<V>();
  const removeRecord = useRemoveRecord();

  const freshState = (id: string, start: Fields<K>): FormState<F, V> => {
    const values = rules(project.get(kind, id)).toValues(start);
    return { recordId: id, start: start as F, values, clean: values, tried: false };
  };
  const storedFields = (id: string): F | undefined => {
    const stored = project.get(kind, id);
    return stored && (fieldsOf(stored) as F);
  };

  const [state, setState] = useState(() => {
    const id = draft?.recordId ?? recordId ?? project.newId();
    const fresh = freshState(id, storedFields(id) ?? blank());
    return { ...fresh, values: { ...fresh.values, ...draft?.values } };
  });
  const [blockedSaves, setBlockedSaves] = useState(0);
  const saving = useRef(false);
  const typedDuringSave = useRef(false);
  const advancedAt = useRef(0);

  const record = useRecord(kind, state.recordId);
  const unsaved = !sameContent(state.values, state.clean);
  const { keepDraft, dropDraft } = useDraft(state.recordId, state.values, unsaved);
  const leave = useLeaveGuard(unsaved);

  const read = (): FormReading<F, V> =>
    readForm(
      rules(project.get(kind, state.recordId)) as FormRules<F, V>,
      state.start,
      state.values,
      lengthUnit,
    );
  const { fields, errors: liveErrors, warnings } = read();
  const errors: Messages<V> = state.tried ? liveErrors : {};

  function set(patch: Partial<V>): void {
    typedDuringSave.current ||= saving.current;
    setState((now) => ({ ...now, values: { ...now.values, ...patch } }));
  }

  async function save(): Promise<Stored<K> | null> {
    if (saving.current) return null;
    // Read again: other records may have changed since the last render, as when the hole was just extended.
    const reading = read();
    if (Object.keys(reading.errors).length > 0) {
      setState((now) => ({ ...now, tried: true }));
      setBlockedSaves((count) => count + 1);
      return null;
    }
    saving.current = true;
    typedDuringSave.current = false;
    try {
      const question = rules(project.get(kind, state.recordId)).question?.(reading.fields, state.values);
      if (question && !(await ask({ cancelLabel: 'Keep editing', ...question }))) return null;
      // Only what changed here is written over the record, which another screen may have edited meanwhile.
      const typed = Object.entries(reading.fields).filter(
        ([key, value]) => value !== state.start[key as keyof F],
      );
      const merged = { ...state.start, ...storedFields(state.recordId), ...Object.fromEntries(typed) };
      const announce = prepareSavedNotice(project, lengthUnit);
      const before = project.get(kind, state.recordId);
      const saved = await project.save(kind, state.recordId, merged);
      // Before "Saved" shows, so that the draft is not restored if the app is killed just after.
      await dropDraft();
      setState((now) => ({ ...now, start: reading.fields, clean: state.values, tried: false }));
      if (saved !== before) announce(saved);
      return saved;
    } catch (cause) {
      notify.failed(`Not saved. ${failureText(cause)}`);
      return null;
    } finally {
      saving.current = false;
    }
  }

  return {
    recordId: state.recordId,
    record,
    values: state.values,
    fields,
    errors,
    warnings,
    blockedSaves,
    unsaved,
    set,
    adopt: (patch) =>
      setState((now) => ({
        ...now,
        values: { ...now.values, ...patch },
        clean: { ...now.clean, ...patch },
      })),
    field: (key) => ({
      value: state.values[key] as string,
      onChangeText: (text) => set({ [key]: text } as Partial<V>),
      error: errors[key],
      warning: warnings[key],
    }),
    save,
    async saveAndClose() {
      const saved = await save();
      // What was typed too late for this save stays in the form, unsaved.
      if (saved && !typedDuringSave.current) leave();
      return saved;
    },
    async saveAndNext(nextBlank) {
      if (!unsaved && Date.now() - advancedAt.current < DOUBLE_TAP_MS) return null;
      const saved = await save();
      if (!saved) return null;
      advancedAt.current = Date.now();
      setState(freshState(project.newId(), nextBlank(saved)));
      // Typing during the save went into the previous record's field. Losing a first digit would give a
      // plausible wrong number.
      if (typedDuringSave.current)
        notify.failed(
          `Saved ${recordTitle(saved, lengthUnit)}. Keys pressed meanwhile were lost: check what you typed`,
        );
      return saved;
    },
    async remove() {
      if (record && (await removeRecord(record))) leave();
    },
    keepDraft,
  };
}
