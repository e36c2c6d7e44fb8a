// A custom code's rules. Records hold a code's text, so a code in use keeps its spelling.
import type { CodeFields } from '@/records/kinds/code';
import { type Coded, codesOf } from '@/records/kinds/rockCodes';
import type { FormRules } from '@/util/formRules';
import { sameName } from '@/util/names';
import { counted } from '@/util/wording';

type CodeValues = Pick<CodeFields, 'code' | 'label'>;

export function codeUses({ field, code }: CodeFields, records: readonly Coded[]): number {
  return records.filter((record) => codesOf(record, field).some((held) => sameName(held, code))).length;
}

/** `others` are the rest of its list, and `uses` counts the records that hold it. */
export function codeRules(
  start: CodeFields,
  others: readonly CodeFields[],
  uses: number,
): FormRules<CodeFields, CodeValues> {
  const { field } = start;
  return {
    toValues: ({ code, label }) => ({ code, label }),
    parse: (_, read) => ({
      field,
      code: read.requiredText('code', 'Type the code'),
      label: read.text('label'),
    }),
    check({ code }) {
      if (sameName(code, start.code)) return {};
      if (uses > 0) {
        return { errors: { code: `${start.code} is on ${counted(uses, 'record')}. Add a new code instead` } };
      }
      const taken = others.find((entry) => sameName(entry.code, code));
      return taken ? { errors: { code: `${taken.code} is in the list already. Edit it there` } } : {};
    },
  };
}
