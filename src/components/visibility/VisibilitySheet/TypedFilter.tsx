import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { FieldRow } from '@/components/controls/FieldRow';
import { DateField } from '@/components/form/DateField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useAppState } from '@/hooks/useAppState';
import { useSettings } from '@/hooks/useSettings';
import { useChangeVisibility } from '@/hooks/visibility/useShownSet';
import { store } from '@/state/store';
import { DAY_MASK } from '@/util/typedDay';
import type { LengthUnit } from '@/util/units';
import { filterTexts, readFilter, TYPED_FILTERS, type TypedFilterKey } from '@/visibility/filterForm';
import type { VisibilityHistory } from '@/visibility/history';
import type { MarkerKind } from '@/visibility/view';

/** Long enough that 1 and 15 do not flash by on the way to 150. */
const TYPING_PAUSE_MS = 400;

const FIELDS = {
  words: TextField,
  day: DateField,
  length: NumberField,
  percent: NumberField,
  frequency: NumberField,
};

interface Draft {
  texts: string[];
  errors: (string | undefined)[];
  /** Any other change, such as Undo or a saved view, ends the draft: the fields show the filter again. */
  typedOn: VisibilityHistory;
  /** So does a switch of unit. */
  unit: LengthUnit;
  /** One step to undo: erasing, then typing on, until the field is left. */
  edit: object;
  /** The last key only took text away. */
  erasing: boolean;
}

/** The field of one filter, or the two ends of its range. Bad input leaves the filter as it was. */
export function TypedFilter({ kind, filter }: { kind: MarkerKind; filter: TypedFilterKey }): ReactElement {
  const { measure, labels } = TYPED_FILTERS[filter];
  const { lengthUnit } = useSettings();
  const change = useChangeVisibility();
  const history = useAppState((state) => state.visibility);
  const inField = useRef(false);
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  const draft = lastDraft?.typedOn === history && lastDraft.unit === lengthUnit ? lastDraft : null;
  const texts = draft?.texts ?? filterTexts(filter, history.present.view.choices[kind].filters, lengthUnit);

  function apply(typed: Draft): void {
    if (typed.typedOn !== store.getState().visibility) return;
    const { patch, errors } = readFilter(filter, typed.texts, typed.unit);
    if (patch) change({ type: 'filters', kind, patch, edit: typed.edit });
    setDraft({ ...typed, errors, typedOn: store.getState().visibility });
  }
  const applySoon = useDebouncedCallback(apply, TYPING_PAUSE_MS);
  useEffect(() => () => void applySoon.flush(), [applySoon]);

  function type(place: number, text: string): void {
    const before = texts[place];
    const goesOn = draft && inField.current && (draft.erasing || text.startsWith(before));
    inField.current = true;
    const typed = {
      edit: goesOn ? draft.edit : {},
      erasing: before.startsWith(text),
      texts: texts.map((old, at) => (at === place ? text : old)),
      errors: [],
      typedOn: history,
      unit: lengthUnit,
    };
    setDraft(typed);
    // An incomplete date is not an error until the field loses focus.
    if (measure === 'day' && text !== '' && text.length < DAY_MASK.length) applySoon.cancel();
    else applySoon(typed);
  }

  function leave(): void {
    inField.current = false;
    if (applySoon.isPending()) applySoon.flush();
    else if (draft && measure === 'day') apply(draft);
  }

  const Field = FIELDS[measure];
  const look = {
    words: { placeholder: 'ID, code, description or notes', autoCapitalize: 'none' },
    day: {},
    length: { placeholder: labels.length === 1 ? 'Within' : 'Any', unit: lengthUnit },
    percent: { placeholder: 'Any', unit: '%' },
    frequency: { placeholder: 'Any', unit: `per ${lengthUnit}` },
  } as const;
  return (
    <FieldRow>
      {labels.map((label, place) => (
        <Field
          key={label}
          label={label}
          value={texts[place]}
          error={draft?.errors[place]}
          onChangeText={(text) => type(place, text)}
          onBlur={leave}
          {...look[measure]}
          {...(filter === 'depthWindowM' && { placeholder: ['Collar', 'End'][place] })}
        />
      ))}
    </FieldRow>
  );
}
