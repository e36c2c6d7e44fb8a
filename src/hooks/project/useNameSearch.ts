import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { inNameOrder } from '@/util/names';
import { searcher } from '@/util/search';

const PAUSE_MS = 120;

export interface NameSearch<T> {
  /** What the search field shows. */
  text: string;
  setText: (text: string) => void;
  /** The text that `matches` is for: it follows `text` after a pause in the typing. */
  query: string;
  matches: readonly T[];
}

const nameOf = (record: { name: string }): string => record.name;

/** Records in name order, narrowed by a search. Keep `textOf` stable: a new one normalises every text again. */
export function useNameSearch<T extends { name: string }>(
  records: readonly T[],
  textOf: (record: T) => string = nameOf,
): NameSearch<T> {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), PAUSE_MS);
  const search = useMemo(() => searcher(textOf), [textOf]);
  const matches = useMemo(() => search(inNameOrder(records), query), [search, records, query]);
  return { text, setText, query, matches };
}
