// Finding records by typed words. Every word must occur; case and hyphens do not matter, so p12 finds P-12.

const fold = (text: string): string => text.toLowerCase().replace(/[-_]/g, '');

const wordsOf = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export function wordMatcher(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

/** Returns a search that folds each record's text once, however often it is run. Order is kept. */
export function searcher<T extends object>(
  textOf: (record: T) => string,
): (records: readonly T[], query: string) => readonly T[] {
  const folded = new WeakMap<T, string>();
  return (records, query) => {
    const words = wordsOf(query);
    if (words.length === 0) return records;
    return records.filter((record) => {
      let text = folded.get(record);
      if (text === undefined) folded.set(record, (text = fold(textOf(record))));
      return words.every((word) => text.includes(word));
    });
  };
}
