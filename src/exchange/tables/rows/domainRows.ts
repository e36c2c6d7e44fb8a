// Geotechnical domains, and lithology logs, which arrive as domains.
import { intervalFaults } from '@/geology/intervals/intervals';
import { blocksSaving } from '@/geology/intervals/runs/runFlags';
import { STRENGTH_GRADES, STRENGTHS } from '@/records/kinds/domain';
import { sameName } from '@/util/names';

import { domainCells, domainsTable } from '../kinds/domainsTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { byText } from '../reading/row';
import { namesGrade } from '../sheet/words';
import { CodeReader, ROCK_CODE_MEANINGS } from './codeColumns';
import { DESCRIPTION, FLAGS, FROM, HOLE_ID, TO } from './commonMeanings';
import { guessInterval, guessOne } from './guesses';
import { flagCounter, intervalKey, intervalName, isDownHoles, parentReader, readInterval } from './inHoles';
import { givenPercentage, RQD } from './runMeasures';

const FRACTURE_CLASSES = ['0 30', '30 60', '60 90'];

function domainReader(reading: Reading): RecordReader<'domain'> {
  const [holeOf, codes] = [parentReader(reading, 'hole'), new CodeReader(reading)];
  const rockCodesOf = codes.rockCodes();
  const strengthOf = byText('strength_class', (row) => {
    const word = row.word('strength_class');
    const strength = STRENGTHS.find(
      (grade) => sameName(grade, word.split(' ')[0]) || sameName(STRENGTH_GRADES[grade].label, word),
    );
    if (word && !strength) reading.note('A strength that is not R0 to R6 goes in the description.');
    return {
      strength: strength ?? null,
      text: word && !strength ? `Strength ${row.text('strength_class')}` : '',
    };
  });
  const countFlags = flagCounter(reading, 'domain', (all, hole) => {
    const faults = intervalFaults(all, hole!.totalDepthM);
    return (domain) => faults.get(domain)?.some(blocksSaving);
  });
  return {
    kind: 'domain',
    read(row) {
      const [{ fromM, toM }, { strength, text }] = [readInterval(row), strengthOf(row)];
      return {
        holeId: holeOf(row),
        fromM,
        toM,
        ...rockCodesOf(row),
        description: [row.text('description'), text].filter(Boolean).join('; '),
        strength,
        jointCondition: row.text('joint_condition'),
        fractures0To30: row.number('fractures_0_30', 0),
        fractures30To60: row.number('fractures_30_60', 0),
        fractures60To90: row.number('fractures_60_90', 0),
        typedRqdPct: row.word('rqd_source') === 'runs' ? null : givenPercentage(row, 'rqd'),
      };
    },
    key: intervalKey,
    label: (domain) => intervalName(reading, domain),
    cells: (domain) => domainCells(domain, []),
    columns: domainsTable.columns,
    async finish(added, tick) {
      await codes.finish(added);
      await countFlags(added, tick);
    },
  };
}

/** In a log with nothing else in it, a column of words is the lithology. */
function guessLithology(reading: Reading): void {
  const [lithology] = ROCK_CODE_MEANINGS;
  if (reading.has('lithology') || reading.unused.some(({ heading }) => namesGrade(heading))) return;
  const vague = reading.unused.find(({ words }) =>
    /^(code|unit|type|name|class|zone)(,(code|name))?$/.test(words.terms.join()),
  );
  if (vague) reading.use(vague, lithology, 'values');
  else if (reading.unused.length === 1) guessOne(reading, lithology, ({ values }) => !values.areNumbers);
}

const LOGGED = 'lithology mineralization alteration weathering strength_class joint_condition';

export const domainRows: ImportTable = {
  exported: domainsTable,
  fileTerms: 'lithology geology rock alteration weathering',
  meanings: [
    HOLE_ID,
    FROM,
    TO,
    meaning('thickness_m', 'Thickness, in place of To', 'thickness!, length!', {
      unit: 'm',
      beside: 'interval',
    }),
    ...ROCK_CODE_MEANINGS,
    DESCRIPTION,
    meaning('strength_class', 'Strength', 'strength', { beside: 'class code rock' }),
    meaning('joint_condition', 'Joint condition', 'joint condition'),
    ...FRACTURE_CLASSES.map((ends) =>
      meaning(
        `fractures_${ends.replace(' ', '_')}`,
        `Fractures at ${ends.replace(' ', '–')}°`,
        `fracture ${ends}`,
        { unit: 'count', beside: 'count number to' },
      ),
    ),
    RQD,
    meaning('rqd_source', 'Source of the RQD', 'rqd source'),
    ROW_UNITS,
    FLAGS,
  ],
  needs: 'hole_id, from_m and to_m, with a code such as lithology, or a description',
  guess(reading) {
    guessInterval(reading);
    guessLithology(reading);
    const { to_m: to, thickness_m: thickness } = reading.columns;
    if (to && thickness) reading.drop(thickness);
  },
  isComplete: ({ has }) =>
    has('hole_id') &&
    has('from_m') &&
    (has('to_m') || has('thickness_m')) &&
    `${LOGGED} description rqd fractures_0_30`.split(' ').some(has),
  isLikely: (reading) =>
    isDownHoles(reading) && reading.holds(LOGGED) && reading.columns.lithology?.by !== 'values',
  readers: (reading) => [domainReader(reading)],
};
