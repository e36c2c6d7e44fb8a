import type { DomainFields, FractureClass } from '@/records/kinds/domain';
import { NO_ROCK_CODES, type RockCodes, rockCodesOf } from '@/records/kinds/rockCodes';
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import type { LengthUnit } from '@/util/units';
import { depthFindings, depthValues, onKnownDepths } from '../intervalForm';
import type { Interval } from '../intervals';

type DomainValues = RockCodes &
  Pick<DomainFields, 'strength'> &
  Record<'from' | 'to' | 'description' | 'jointCondition' | 'rqd' | FractureClass, string>;

interface DomainContext {
  holeId: string;
  totalDepthM: number | null;
  others: readonly Interval[];
  unit: LengthUnit;
}

const COUNT = { min: 0, whole: true };

/** An unknown depth is NaN, which the form shows as blank. */
export function blankDomain(holeId: string, fromM = NaN, toM = NaN): DomainFields {
  return {
    holeId,
    fromM,
    toM,
    ...NO_ROCK_CODES,
    description: '',
    strength: null,
    jointCondition: '',
    fractures0To30: null,
    fractures30To60: null,
    fractures60To90: null,
    typedRqdPct: null,
  };
}

/** "Save & next": it starts where this one ends, and the codes and the strength carry down. */
export function domainAfter(saved: DomainFields): DomainFields {
  return { ...blankDomain(saved.holeId, saved.toM), ...rockCodesOf(saved), strength: saved.strength };
}

/** Starts where the deepest domain ends, or else at the top of the core. Only the rock says where it ends. */
export function nextDomain(
  holeId: string,
  domains: readonly Interval[],
  runs: readonly Interval[],
): DomainFields {
  if (domains.length > 0) return blankDomain(holeId, Math.max(...domains.map(({ toM }) => toM)));
  return blankDomain(holeId, runs.length > 0 ? Math.min(...runs.map(({ fromM }) => fromM)) : NaN);
}

export function domainRules({
  holeId,
  totalDepthM,
  others,
  unit,
}: DomainContext): FormRules<DomainFields, DomainValues> {
  return {
    toValues: (domain) => ({
      ...depthValues(domain, unit),
      ...rockCodesOf(domain),
      description: domain.description,
      strength: domain.strength,
      jointCondition: domain.jointCondition,
      fractures0To30: numberText(domain.fractures0To30),
      fractures30To60: numberText(domain.fractures30To60),
      fractures60To90: numberText(domain.fractures60To90),
      rqd: numberText(domain.typedRqdPct),
    }),
    parse: (values, read) => ({
      holeId,
      fromM: read.requiredLengthM('from', 'Type the depth where the domain starts'),
      toM: read.requiredLengthM('to', 'Type the depth where the domain ends'),
      ...rockCodesOf(values),
      description: read.text('description'),
      strength: values.strength,
      jointCondition: read.text('jointCondition'),
      fractures0To30: read.number('fractures0To30', COUNT),
      fractures30To60: read.number('fractures30To60', COUNT),
      fractures60To90: read.number('fractures60To90', COUNT),
      typedRqdPct: read.number('rqd', { min: 0, max: 100 }),
    }),
    exact: (domain, typing) => onKnownDepths(domain, typing, others, totalDepthM, unit),
    check: (domain) => depthFindings(domain, others, totalDepthM, 'domain', unit),
  };
}
