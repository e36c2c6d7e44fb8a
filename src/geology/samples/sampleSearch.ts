// A season has tens of thousands of samples. Their own text is folded once, apart from their sites' names,
// so that saving a hole or a point does not fold it all again.
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import type { RecordSource, Sample } from '@/records/register';
import { ListCache } from '@/util/listCache';
import { inNameOrder, prepareNames } from '@/util/names';
import { type ProgressTick, tickStage } from '@/util/progress';
import { searchable, wordsOf } from '@/util/search';

const foldedTexts = new ListCache(new WeakMap<Sample, string>(), (texts, _, added: readonly Sample[]) => {
  for (const sample of added) {
    const { name, type, bagNumber, lab, status, notes } = sample;
    texts.set(sample, searchable([name, SAMPLE_TYPE_LABELS[type], bagNumber, lab, status, notes].join(' ')));
  }
  return texts;
});

/** The samples that have every word, in their own text or in the name of their hole or point. Order is kept. */
export function searchSamples(
  samples: readonly Sample[],
  query: string,
  source: RecordSource,
): readonly Sample[] {
  const texts = foldedTexts.of(samples);
  const siteText = (id: string | null): string =>
    searchable((source.get('hole', id) ?? source.get('point', id))?.name ?? '');
  return wordsOf(query).reduce((matches, word) => {
    const sitesWithWord = new Map<string | null, boolean>();
    return matches.filter((sample) => {
      const siteId = sample.holeId ?? sample.pointId;
      let atSite = sitesWithWord.get(siteId);
      if (atSite === undefined) sitesWithWord.set(siteId, (atSite = siteText(siteId).includes(word)));
      return atSite || texts.get(sample)!.includes(word);
    });
  }, samples);
}

/** The samples in name order, ready to be searched and checked for twins at once. */
export async function preparedSamples(
  samples: readonly Sample[],
  tick: ProgressTick,
): Promise<readonly Sample[]> {
  await prepareNames(samples, tickStage(tick, 0, 0.6));
  await foldedTexts.prepare(inNameOrder(samples), tickStage(tick, 0.6, 1));
  return inNameOrder(samples);
}
