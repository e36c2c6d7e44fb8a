import { type ReactElement, useState } from 'react';

import type { Tone } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Panel } from '@/components/controls/Panel';
import type { LineReport } from '@/exchange/tables/importing/matching';
import { counted } from '@/util/wording';

const FIRST_LINES = 5;
const MORE_LINES = 50;

interface Props {
  title: string;
  /** What happens to these rows. */
  outcome: string;
  tone: Tone;
  lines: readonly LineReport[];
}

export function LineList({ title, outcome, tone, lines }: Props): ReactElement | null {
  const [shown, setShown] = useState(FIRST_LINES);
  if (lines.length === 0) return null;
  return (
    <Panel title={title} summary={`${counted(lines.length, 'row')}. ${outcome}`} initiallyOpen>
      {lines.slice(0, shown).map(({ line, message }) => (
        <AppText key={line} variant="label" tone="sheetText">
          <AppText variant="label" tone={tone}>
            Line {line}:
          </AppText>{' '}
          {message}
        </AppText>
      ))}
      {lines.length > shown && (
        <ActionButton kind="secondary" label="Show more" onPress={() => setShown(shown + MORE_LINES)} />
      )}
    </Panel>
  );
}
