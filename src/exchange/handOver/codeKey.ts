import { codeColor } from '@/geology/codes/codeColor';
import { codeWithLabel } from '@/geology/codes/codeLists';
import { codesUsed } from '@/geology/codes/codesUsed';
import { CODE_FIELDS, type CodeFields } from '@/records/kinds/code';
import { STRENGTH_GRADES, STRENGTHS } from '@/records/kinds/domain';
import type { Domain, Point, Structure } from '@/records/register';
import { compareNames } from '@/util/names';
import { capitalised } from '@/util/wording';

import { escaped, row, titled } from './printedPage';

/** What each code on a printed page stands for. With `colors`, a lithology has its colour in the strip log. */
export function codeKey(
  records: readonly (Point | Domain | Structure)[],
  custom: readonly CodeFields[],
  { colors }: { colors: boolean },
): string {
  const key = (text: string, color?: string): string =>
    `<span class="key">${color ? `<i style="background:${color}"></i>` : ''}${escaped(text)}</span>`;
  const lists = CODE_FIELDS.map((field): [string, string[]] => [
    capitalised(field),
    codesUsed(field, records)
      .sort(compareNames)
      .map((code) =>
        key(
          codeWithLabel(field, code, custom),
          colors && field === 'lithology' ? codeColor(code) : undefined,
        ),
      ),
  ]);
  const strengths = STRENGTHS.filter((grade) =>
    records.some((each) => each.kind === 'domain' && each.strength === grade),
  );
  lists.push([
    'Strength',
    strengths.map((grade) =>
      key(`${grade} ${STRENGTH_GRADES[grade].label}, ${STRENGTH_GRADES[grade].rangeMpa} MPa`),
    ),
  ]);
  const rows = lists.flatMap(([name, keys]) => (keys.length > 0 ? row([name, { html: keys.join('') }]) : []));
  return rows.length > 0 ? titled('Codes', `<table>${rows.join('')}</table>`) : '';
}
