import sameContent from 'fast-deep-equal';
import { useLayoutEffect, useRef, useState } from 'react';

import { extensionFor } from '@/geology/holes/loggedDepth';
import { type Fields, fieldsOf, type Kind, type Stored } from '@/records/register';
import { notify } from '@/state/notify';
import { ask } from '@/state/questions';
import { failureText } from '@/storage/files/failure';
import type { Change } from '@/storage/project/openProject';
import { type FormReading, type FormRules, type Messages, readForm } from '@/util/formRules';

import { useProject, useRecord } from '../project/useProject';
import { useRemoveRecord } from '../project/useRemoveRecord';
import { useSettings } from '../useSettings';
import { errorsOnceExtended, extensionChanges, type ExtensionOffer } from './extendedHole';
import { prepareSavedNotice } from './savedNotice';
import { useDraft, useInterruptedDraft } from './useDraft';
import { type FormState, useFormState, withTyping } from './useFormState';
import { useLeaveGuard } from './useLeaveGuard';

/** A form inside another, such as a structure's in a run's. */
interface InnerForm {
  unsaved: boolean;
  writing?: Promise<boolean>;
  /** Saves it and starts the next. Null where it could not be saved. */
  advance(): Promise<object | null>;
}

interface RecordFormOptions<K extends Kind, V> {
  kind: K;
  /** Absent for a new record. */
  recordId?: string;
  /** A new record's starting fields. */
  blank: () => Fields<K>;
  /** Given the record as it is saved, so that it is not checked against itself. Its values must survive JSON. */
  rules: (saved: Stored<K> | undefined) => FormRules<Fields<K>, V>;
  /** Names this form where it lies inside another, which then guards it against leaving. */
  part?: string;
  /** What is typed there counts as unsaved here, and is saved first. */
  inner?: InnerForm;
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
  /** After "Save & next", until the record is on disk. False if the write fails. */
  writing?: Promise<boolean>;
  /** Present while the record lies below its hole's total depth. */
  extension: ExtensionOffer | null;
  set(patch: Partial<V>): void;
  /** As `set`, for what the app fills in: it does not count as unsaved work. */
  adopt(patch: Partial<V>): void;
  /** Drops what was typed, and starts a new record. */
  clear(): void;
  field(key: keyof V): FieldProps;
  /** Each save gives null where errors block it or the write fails. The form then keeps what was typed. */
  save(): Promise<Stored<K> | null>;
  saveAndClose(): Promise<Stored<K> | null>;
  /**
   * Moves on, and resolves, as the write starts, so that the next keys go into the next record. `nextBlank`
   * is called then, and again once the project holds the record. A failed write brings the form back.
   */
  saveAndNext(nextBlank: (saved: Stored<K>) => Fields<K>): Promise<Stored<K> | null>;
  /** Deletes the record, offers Undo, and closes the form. */
  remove(): Promise<void>;
  /** Call before the camera or a picker opens: the system may kill the app behind it. */
  keepDraft(): Promise<void>;
}

/** A second tap on "Save & next" this soon, with nothing typed between, is a bounce, wherever it lands. */
const DOUBLE_TAP_MS = 700;

/** What every editor shares: drafts, validation, saving, confirmation on leaving, and deletion. */
export function useRecordForm<K extends Kind, V extends object>({
  kind,
  recordId,
  blank,
  rules,
  part,
  inner,
}: RecordFormOptions<K, V>): RecordForm<K, V> {
  type F = Fields<K> & object;
  const project = useProject();
  const { lengthUnit } = useSettings();
  const draft = useInterruptedDraft<V>(part);
  const removeRecord = useRemoveRecord();

  // A save may have to wait for the one before it, and must then check against what that one added.
  const latestOptions = useRef({ rules, inner });
  useLayoutEffect(() => {
    latestOptions.current = { rules, inner };
  });

  const freshState = (id: string, start: Fields<K>): FormState<F, V> => {
    const values = rules(project.get(kind, id)).toValues(start);
    return { recordId: id, start: start as F, values, clean: values, tried: false };
  };
  const storedFields = (id: string): F | undefined => {
    const stored = project.get(kind, id);
    return stored && (fieldsOf(stored) as F);
  };

  const [state, update, latest] = useFormState((): FormState<F, V> => {
    const id = draft?.recordId ?? recordId ?? project.newId();
    const fresh = freshState(id, storedFields(id) ?? blank());
    return { ...fresh, values: { ...fresh.values, ...draft?.values } };
  });
  const [blockedSaves, setBlockedSaves] = useState(0);
  const saving = useRef(false);
  const advancedAt = useRef(0);

  const record = useRecord(kind, state.recordId);
  const unsaved = !sameContent(state.values, state.clean) || !!inner?.unsaved;
  const writing = state.previous?.written;
  const drafted = state.previous?.state ?? state;
  const { keepDraft, dropDraft } = useDraft(drafted.recordId, drafted.values, unsaved || !!writing, part);
  const leave = useLeaveGuard(unsaved && !part, part ? undefined : (writing ?? inner?.writing));

  function read(current: FormRules<F, V>, form: FormState<F, V>): FormReading<F, V> {
    const found = readForm(current, form.start, form.values, lengthUnit);
    return form.extendsHole ? { ...found, errors: errorsOnceExtended(found, project, lengthUnit) } : found;
  }

  const reading = read(rules(record) as FormRules<F, V>, state);
  const extension = extensionFor(reading.fields as object, project);
  const errors: Messages<V> = state.tried ? reading.errors : {};
  // Until the record before this one is stored, its place would be taken for a gap.
  const warnings: Messages<V> = state.previous ? {} : reading.warnings;

  const set = (patch: Partial<V>): void => update((now) => ({ ...now, values: { ...now.values, ...patch } }));

  /** What to write, or null where errors block it or the user thinks again. */
  async function confirmed(form: FormState<F, V>): Promise<F | null> {
    // Read again: other records may have changed since the last render.
    const current = latestOptions.current.rules(project.get(kind, form.recordId)) as FormRules<F, V>;
    const { fields, errors: found } = read(current, form);
    if (Object.keys(found).length > 0) {
      update((now) => ({ ...now, tried: true }));
      setBlockedSaves((count) => count + 1);
      return null;
    }
    const question = current.question?.(fields, form.values, sameContent(form.values, form.clean));
    return !question || (await ask({ cancelLabel: 'Keep editing', ...question })) ? fields : null;
  }

  async function write(form: FormState<F, V>, fields: F): Promise<Stored<K> | null> {
    try {
      // Only what changed here is written over the record, which another screen may have edited meanwhile.
      const typed = Object.entries(fields).filter(([key, value]) => value !== form.start[key as keyof F]);
      const merged = { ...form.start, ...storedFields(form.recordId), ...Object.fromEntries(typed) };
      const announce = prepareSavedNotice(project, lengthUnit);
      const before = project.get(kind, form.recordId);
      const change = { kind, id: form.recordId, fields: merged } as unknown as Change;
      await project.saveAll([...(form.extendsHole ? extensionChanges(merged, project) : []), change]);
      const saved = project.get(kind, form.recordId)!;
      // Before "Saved" shows, so that the draft is not restored if the app is killed just after.
      await dropDraft();
      if (saved !== before) announce(saved);
      return saved;
    } catch (cause) {
      notify.failed(`Not saved. ${failureText(cause)}`);
      return null;
    }
  }

  /** One save at a time. `finish` gets the form and its fields once they may be written. */
  async function saveWith(
    finish: (form: FormState<F, V>, fields: F) => Promise<Stored<K> | null>,
  ): Promise<Stored<K> | null> {
    if (saving.current) return null;
    saving.current = true;
    try {
      const { previous } = latest();
      if (previous && !(await previous.written)) return null;
      const form = latest();
      const fields = await confirmed(form);
      const within = latestOptions.current.inner;
      if (!fields || (within?.unsaved && !(await within.advance()))) return null;
      return await finish(form, fields);
    } finally {
      saving.current = false;
    }
  }

  const save = (): Promise<Stored<K> | null> =>
    saveWith(async (form, fields) => {
      const saved = await write(form, fields);
      if (saved) update((now) => ({ ...now, start: fields, clean: form.values, tried: false }));
      return saved;
    });

  const saveAndNext: RecordForm<K, V>['saveAndNext'] = async (nextBlank) => {
    if (!unsaved && Date.now() - advancedAt.current < DOUBLE_TAP_MS) return null;
    return saveWith(async (form, fields) => {
      advancedAt.current = Date.now();
      const expected = { ...fields, kind, id: form.recordId } as unknown as Stored<K>;
      const next = freshState(project.newId(), nextBlank(expected));
      const written = write(form, fields).then((saved) => {
        update((now) => (saved ? withTyping(freshState(next.recordId, nextBlank(saved)), next, now) : form));
        return saved !== null;
      });
      update(() => ({ ...next, previous: { state: form, written } }));
      return expected;
    });
  };

  return {
    recordId: state.recordId,
    record,
    values: state.values,
    fields: reading.fields,
    errors,
    warnings,
    blockedSaves,
    unsaved,
    writing,
    extension: extension && {
      ...extension,
      accepted: !!state.extendsHole,
      accept: () => update((now) => ({ ...now, extendsHole: true })),
    },
    set,
    adopt: (patch) =>
      update((now) => ({ ...now, values: { ...now.values, ...patch }, clean: { ...now.clean, ...patch } })),
    clear: () => update(() => freshState(project.newId(), blank())),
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
      const allSaved = sameContent(latest().values, latest().clean) && !latestOptions.current.inner?.unsaved;
      if (saved && allSaved) leave();
      return saved;
    },
    saveAndNext,
    async remove() {
      if (record && (await removeRecord(record))) leave();
    },
    keepDraft,
  };
}
