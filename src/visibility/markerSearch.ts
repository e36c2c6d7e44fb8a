// The search of the points and holes lists. It reads the same text as the text filter, but at every depth,
// so that a search finds a record whatever hides it.
import type { RecordSource } from '@/records/register';
import { inNameOrder } from '@/util/names';

import { TextSearch } from './logs/textSearch';
import type { MarkerIndex } from './markerIndex';
import type { Marker } from './view';

export function searchOfWholeLogs(query: string, source: RecordSource): TextSearch {
  return new TextSearch(query, { source, window: null, chosenRock: null, ownFieldsOnly: false });
}

/** Those found by their own text, then those found by what is logged under them. Each in name order. */
export function searchMarkers(index: MarkerIndex, query: string): readonly Marker[] {
  const markers = inNameOrder(index.markers);
  if (query === '') return markers;
  const search = searchOfWholeLogs(query, index.source);
  const { logs } = index;
  const [own, under]: Marker[][] = [[], []];
  markers.forEach((marker) => {
    const found = search.foundIn(logs[index.placeOf(marker.id)!]);
    if (found === null) own.push(marker);
    else if (found.length > 0) under.push(marker);
  });
  return own.concat(under);
}
