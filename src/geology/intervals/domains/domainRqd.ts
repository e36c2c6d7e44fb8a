import type { DomainFields } from '@/records/kinds/domain';

import { type RunMeasures, weightedPercentages } from '../runs/recovery';

/** The runs' RQD over the domain, weighted by length, unless one was typed. */
export function domainRqd(
  domain: Pick<DomainFields, 'fromM' | 'toM' | 'typedRqdPct'>,
  runs: readonly RunMeasures[],
): { rqdPct: number | null; typed: boolean } {
  const typed = domain.typedRqdPct !== null;
  return { rqdPct: domain.typedRqdPct ?? weightedPercentages(runs, domain).rqdPct, typed };
}
