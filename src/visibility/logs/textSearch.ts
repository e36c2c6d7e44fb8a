// Text finds a marker if every word is in its own text, or in that with one record under it. So "quartz vein"
// does not find a hole with quartz at one depth and a vein at another.
import { codeWithLabel } from '@/geology/codes/codeLists';
import { pointSearchText } from '@/geology/points/pointText';
import { type CodeFields, ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { codesOf } from '@/records/kinds/rockCodes';
import type { Domain, Sample, Structure } from '@/records/register';
import { wordMatcher } from '@/util/search';

import type { MarkerLog, Reach } from './markerLog';

type Described = Domain | Structure | Sample;

function textOf(record: Described, custom: readonly CodeFields[]): string {
  if (record.kind === 'sample') return record.notes;
  if (record.kind === 'structure')
    return record.veinMineralogy ? `${record.veinMineralogy} ${record.notes}` : record.notes;
  const codes = ROCK_CODE_FIELDS.flatMap((field) =>
    codesOf(record, field).map((code) => codeWithLabel(field, code, custom)),
  );
  return [record.description, record.jointCondition, ...codes].join(' ');
}

export class TextSearch {
  private readonly matches: (text: string) => boolean;
  private readonly custom: readonly CodeFields[];

  constructor(
    query: string,
    private readonly reach: Reach,
  ) {
    this.matches = wordMatcher(query);
    this.custom = reach.source.all('code');
  }

  finds(log: MarkerLog): boolean {
    const own = this.ownText(log);
    return this.matches(own) || this.describedIn(log).some(this.testBeside(own));
  }

  /** The records under a marker that hold the words. None where its own text has them all. */
  foundIn(log: MarkerLog): Described[] {
    const own = this.ownText(log);
    return this.matches(own) ? [] : this.describedIn(log).filter(this.testBeside(own));
  }

  private ownText({ marker }: MarkerLog): string {
    return marker.kind === 'point' ? pointSearchText(marker, this.custom) : marker.name;
  }

  private describedIn(log: MarkerLog): Described[] {
    const { reach } = this;
    if (reach.ownFieldsOnly) return [];
    return ([] as Described[]).concat(log.domains(reach), log.structures(reach), log.samples(reach));
  }

  private testBeside(own: string): (record: Described) => boolean {
    return (record) => {
      const text = textOf(record, this.custom);
      return !!text && this.matches(`${own} ${text}`);
    };
  }
}
