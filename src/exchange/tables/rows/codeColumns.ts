// Columns of codes. A code is spelled as its list has it, and an unknown one becomes a custom code.
import { codeWithLabel, findCode } from '@/geology/codes/codeLists';
import { CODE_FIELD_LABELS, type CodeField, type CodeFields, ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { type Coded, codesOf, type RockCodes } from '@/records/kinds/rockCodes';

import { importKey } from '../importing/staging';
import { EXTRA_CODES } from '../kinds/rockCodeColumns';
import { type Meaning, meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { byText, type Row } from '../reading/row';
import { someOf } from '../refusal';
import type { FileColumn } from '../sheet/sheet';

const PHRASES: Record<CodeField, string> = {
  lithology: 'lithology code, rock code, lithology, rock type, rock!, geology code, geology',
  mineralization: 'mineralization, min code, min type, mineralogy!, min!',
  alteration: 'alteration, alt code, alt type, alt!',
  weathering: 'weathering',
  roughness: 'roughness',
  infill: 'infill',
};
const LONGEST_CODE = 40;

/** Neither sentences nor measurements are codes. "Alt" may be an altitude or an alternative, and "Min" a minimum. */
const holdsCodes = ({ values, words }: FileColumn): boolean =>
  values.shareThat((text) => text.length > LONGEST_CODE) < 0.5 &&
  !/^alt,(id|name)$/.test(words.terms.join()) &&
  (!values.areNumbers || (values.numbers.every(Number.isInteger) && !/^(alt|min)$/.test(words.terms.join())));

/** `place` is 2 or 3 for a further code. */
export function codeMeaning(field: CodeField, place?: number): Meaning {
  const phrases = PHRASES[field].split(', ').map((phrase) => (place ? `${place} ${phrase}` : phrase));
  return meaning(
    place ? `${field}_${place}` : field,
    `${CODE_FIELD_LABELS[field]} ${place ?? ''}`.trim(),
    phrases.join(', '),
    {
      beside: `code type name class id unit joint final ${place ? '' : 1}`,
      confirm: holdsCodes,
      drawback: ({ values }) => (values.areNumbers ? 3 : 0),
    },
  );
}

export const ROCK_CODE_MEANINGS = [
  ...ROCK_CODE_FIELDS.map((field) => codeMeaning(field)),
  ...EXTRA_CODES.map(({ field, place }) => codeMeaning(field, place + 2)),
];

export const codeKey = ({ field, code }: Pick<CodeFields, 'field' | 'code'>): string =>
  `${field} ${importKey(code)}`;

export class CodeReader {
  /** Spelled as they first appear. */
  private readonly unknown = new Map<string, CodeFields>();
  private readonly listed = new Set<string>();
  private custom?: CodeFields[];

  constructor(private readonly reading: Reading) {}

  column(field: CodeField, name: string = field): (row: Row) => string | null {
    if (!this.reading.has(name)) return () => null;
    return byText(name, (row) => {
      const code = row.text(name);
      this.custom ??= this.reading.staging.all('code').map(({ fields }) => fields);
      const listed = findCode(field, code, this.custom);
      if (listed?.label) this.listed.add(codeWithLabel(field, listed.code, this.custom));
      if (listed) return listed.code;
      if (!(this.reading.isOwnExport ? code : row.word(name))) return null;
      const key = codeKey({ field, code });
      if (!this.unknown.has(key)) this.unknown.set(key, { field, code, label: '' });
      return this.unknown.get(key)!.code;
    });
  }

  /** Reads the codes of a point or a domain. */
  rockCodes(): (row: Row) => RockCodes {
    const [lithology, mineralization, alteration, weathering] = ROCK_CODE_FIELDS.map((field) => {
      const columns = [field, `${field}_2`, `${field}_3`]
        .filter(this.reading.has)
        .map((name) => this.column(field, name));
      return (row: Row): string[] => {
        const codes: string[] = [];
        for (let place = 0; place < columns.length; place++) {
          const code = columns[place](row);
          if (code !== null && !codes.includes(code)) codes.push(code);
        }
        return codes;
      };
    });
    return (row) => {
      const extraLithology = lithology(row);
      const extraMineralization = mineralization(row);
      const extraAlteration = alteration(row);
      return {
        lithology: extraLithology.shift() ?? null,
        extraLithology,
        mineralization: extraMineralization.shift() ?? null,
        extraMineralization,
        alteration: extraAlteration.shift() ?? null,
        extraAlteration,
        weathering: weathering(row)[0] ?? null,
      };
    };
  }

  /** Stages a custom code for each unknown one that a new record holds. */
  async finish(added: readonly Coded[]): Promise<void> {
    const { reading, unknown, listed } = this;
    const held = new Set<string>();
    for (const field of new Set(Array.from(unknown.values(), (code) => code.field)))
      for (const record of added) for (const code of codesOf(record, field)) held.add(`${field} ${code}`);
    const codes = [...unknown.values()].filter(({ field, code }) => held.has(`${field} ${code}`));
    for (const code of codes) await reading.staging.addNew('code', codeKey(code), code);
    if (codes.length > 0) reading.note(`New custom codes: ${someOf(codes.map(({ code }) => code))}.`);
    // A company's DOL may be dolomite.
    if (listed.size > 0 && added.length > 0 && !reading.isOwnExport)
      reading.note(`Codes read as the project’s lists have them: ${someOf([...listed])}.`);
  }
}
