import { cosine, type Vector } from './vector';

const TOP_MATCHES = 10;

/** One photo of a specimen. */
export interface Candidate {
  specimenId: string;
  vector: Vector;
}

export type Scored<C> = C & { score: number };

/** The most alike specimens, best first. Each appears once, by its most alike photo. */
export function rankSpecimens<C extends Candidate>(query: Vector, candidates: readonly C[]): Scored<C>[] {
  const best = new Map<string, { candidate: C; score: number }>();
  for (const candidate of candidates) {
    const score = cosine(query, candidate.vector);
    if (score > (best.get(candidate.specimenId)?.score ?? -1))
      best.set(candidate.specimenId, { candidate, score });
  }
  return Array.from(best.values())
    .sort((a, b) => b.score - a.score)
    .slice(0, TOP_MATCHES)
    .map(({ candidate, score }) => ({ ...candidate, score }));
}

/** Not a percentage, which would read as the chance of being that rock. */
export const scoreText = (score: number): string => score.toFixed(3);
