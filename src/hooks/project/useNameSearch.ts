import { useCallback, useMemo, useState } from 'react';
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

/** A search field's state. It searches again when `find` changes. */
export function useSearch<T>(find: (query: string) => readonly T[]): NameSearch<T> {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), PAUSE_MS);
  const matches = useMemo(() => find(query), [find, query]);
  return { text, setText, query, matches };
}

/** Records in name order, narrowed by a search. Keep `textOf` stable: a new one normalises every text again. */
export function useNameSearch<T extends { name: string }>(
  records: readonly T[],
  textOf: (record: T) => string,
): NameSearch<T> {
  const search = useMemo(() => searcher(textOf), [textOf]);
  return useSearch(useCallback((query) => search(inNameOrder(records), query), [search, records]));
}
