// Finding records by typed words. Every word must occur; case, hyphens, commas and the zeros
// that pad a number do not matter, so p5 finds P-005.

const fold = (text: string): string => text.toLowerCase().replace(/[-_]/g, '');

export const wordsOf = (query: string): string[] =>
  fold(query)
    .split(/[\s,;]+/)
    .filter(Boolean);

/** Text in which to look for `wordsOf` a query. The padded form stays too, so that P-005 does not find P-050. */
export function searchable(text: string): string {
  const folded = fold(text);
  const unpadded = folded.replace(/([^\d\s.,])0+(?=\d)/g, '$1');
  return unpadded === folded ? folded : `${folded}\n${unpadded}`;
}

export function wordMatcher(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return (text) => {
    const folded = searchable(text);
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
      if (text === undefined) folded.set(record, (text = searchable(textOf(record))));
      return words.every((word) => text.includes(word));
    });
  };
}
