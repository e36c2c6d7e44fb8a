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

/** A fresh form, with what has been typed into `typedIn`. */
export function withTyping<F, V extends object>(
  fresh: FormState<F, V>,
  typedIn: FormState<F, V>,
): FormState<F, V> {
  const typed = Object.entries(typedIn.values).filter(
    ([key, value]) => value !== typedIn.clean[key as keyof V],
  );
  return { ...fresh, values: { ...fresh.values, ...Object.fromEntries(typed) } };
}
