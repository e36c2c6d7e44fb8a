import type { ReactElement } from 'react';

import { FieldRow } from '@/components/controls/FieldRow';
import { PickerField } from '@/components/form/PickerField';
import { Segmented } from '@/components/form/Segmented';
import type { QuestionId } from '@/exchange/tables/reading/corrections';
import type { Question } from '@/exchange/tables/reading/reading';
import { declinationLabel } from '@/geology/project/declination';
import { parseTypedNumber } from '@/util/typedNumber';

const MOST_IN_A_ROW = 3;
/** Most files have these, so they come after what is particular to this one. */
const USUAL: QuestionId[] = ['file-zone', 'datum', 'north', 'declination'];

type OnAnswer = (id: QuestionId, answer: string) => void;

/** Both sides are offered in words, since the sign is what people get wrong. */
function typedDeclinations(typed: string, onAnswer: OnAnswer): { label: string; onPress: () => void }[] {
  const sizeDeg = Math.abs(parseTypedNumber(typed) ?? NaN);
  return (sizeDeg <= 180 ? [...new Set([sizeDeg, -sizeDeg])] : []).map((declinationDeg) => ({
    label: `Use ${declinationLabel(declinationDeg)}`,
    onPress: () => onAnswer('declination', String(declinationDeg)),
  }));
}

function QuestionField({ question, onAnswer }: { question: Question; onAnswer: OnAnswer }): ReactElement {
  const { id, text, answer, source } = question;
  const field = {
    label: text,
    options: Object.entries(question.options).map(([value, label]) => ({ value, label })),
    value: answer,
    onChange: (value: string) => onAnswer(id, value),
    error: answer === null ? 'Choose one' : undefined,
    hint: source && `From ${source}`,
  };
  if (id === 'declination')
    return (
      <PickerField
        {...field}
        error={field.error && 'Choose one, or type its degrees in the list’s search'}
        offersFor={(typed) => typedDeclinations(typed, onAnswer)}
      />
    );
  return field.options.length > MOST_IN_A_ROW ? <PickerField {...field} /> : <Segmented {...field} />;
}

/** What was asked or assumed about a file, each with its answer. */
export function Questions({
  questions,
  onAnswer,
}: {
  questions: Question[];
  onAnswer: OnAnswer;
}): ReactElement[] {
  const hemisphere = questions.find(({ id }) => id === 'file-hemisphere');
  return questions
    .filter((question) => question !== hemisphere)
    .sort((a, b) => USUAL.indexOf(a.id) - USUAL.indexOf(b.id))
    .map((question) => (
      <FieldRow key={question.id}>
        <QuestionField question={question} onAnswer={onAnswer} />
        {question.id === 'file-zone' && hemisphere && (
          <QuestionField question={hemisphere} onAnswer={onAnswer} />
        )}
      </FieldRow>
    ));
}
