// Text finds a marker if every word is in its own text, or in that with one record under it. So "quartz vein"
// does not find a hole with quartz at one depth and a vein at another.
import { wordsOf } from '@/util/search';

import { type Depths, intervalsIn, isDepthIn } from './depthWindow';
import type { Described } from './logText';
import type { MarkerLog, Reach } from './markerLog';

const isIn = (record: Described, depths: Depths): boolean =>
  record.kind === 'structure' ? isDepthIn(record.depthM, depths) : intervalsIn([record], depths).length > 0;

export class TextSearch {
  private readonly words: string[];
  private readonly ownTextOnly: boolean;

  constructor(
    readonly query: string,
    private readonly reach: Reach,
  ) {
    this.words = wordsOf(query);
    // A bare number is part of an ID: 5 is to find DDH-005, and not every hole with W5.
    this.ownTextOnly = reach.ownFieldsOnly || /^\d+$/.test(query.trim());
  }

  finds(log: MarkerLog): boolean {
    const found = this.foundIn(log);
    return found === null || found.length > 0;
  }

  /** The records under a marker that hold the words. Null where its own text has them all. */
  foundIn(log: MarkerLog): Described[] | null {
    const { own, under } = log.text;
    const wanted = this.words.filter((word) => !own.includes(word));
    if (wanted.length === 0) return null;
    if (under.length === 0 || this.ownTextOnly) return [];
    const depths = log.depths(this.reach);
    return wanted
      .reduce((entries, word) => entries.filter((entry) => entry.text.includes(word)), under)
      .flatMap(({ records }) => (depths ? records.filter((record) => isIn(record, depths)) : records));
  }
}
