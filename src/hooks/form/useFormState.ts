import { useRef, useState } from 'react';

export interface FormState<F, V> {
  recordId: string;
  start: F;
  values: V;
  /** The values that count as unchanged. */
  clean: V;
  tried: boolean;
  /** The user has agreed to extend the hole for this record. */
  extendsHole?: boolean;
  /** After "Save & next": the form before this one, until its record is on disk. */
  previous?: { state: FormState<F, V>; written: Promise<boolean> };
}

type Update<S> = (change: (now: S) => S) => void;

/** State for rendering, a way to change it, and its latest value for a save that has had to wait. */
export function useFormState<S>(initial: () => S): [state: S, update: Update<S>, latest: () => S] {
  const [state, setState] = useState(initial);
  const latest = useRef(state);
  return [state, (change) => setState((latest.current = change(latest.current))), () => latest.current];
}

/** A fresh form, with what was typed or adopted between the states `before` and `now`. */
export function withTyping<F, V extends object>(
  fresh: FormState<F, V>,
  before: FormState<F, V>,
  now: FormState<F, V>,
): FormState<F, V> {
  const carried = (part: 'values' | 'clean'): V => ({
    ...fresh[part],
    ...Object.fromEntries(
      Object.entries(now[part]).filter(([key, value]) => value !== before[part][key as keyof V]),
    ),
  });
  return { ...fresh, values: carried('values'), clean: carried('clean') };
}
