import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Sheet } from '@/components/controls/Sheet';
import { intervalLabel } from '@/geology/intervals/intervals';
import { percentLabel, rqdLabel, runPercentages } from '@/geology/intervals/runs/recovery';
import { codesLine } from '@/geology/points/pointText';
import { recordTitle } from '@/geology/recordTitle';
import type { StripContent } from '@/geology/stripLog/stripContent';
import type { PlaneNotation } from '@/geology/structures/orientation';
import { structureTitle } from '@/geology/structures/structureSummary';
import { useSettings } from '@/hooks/useSettings';
import { hasDepths } from '@/records/kinds/sample';
import type { AnyRecord } from '@/records/register';
import { capitalised } from '@/util/wording';

function summaryOf(
  record: AnyRecord,
  { hole, codes, unit }: StripContent,
  notation: PlaneNotation,
): string | null {
  switch (record.kind) {
    case 'run': {
      const { tcrPct, rqdPct } = runPercentages(record);
      return `TCR ${percentLabel(tcrPct)} · ${rqdLabel(rqdPct)}`;
    }
    case 'domain':
      return codesLine(record, codes);
    case 'structure':
      return structureTitle(record, hole, notation);
    case 'sample':
      return hasDepths(record) ? intervalLabel(record, unit) : null;
    default:
      return null;
  }
}

interface Props {
  choices: readonly AnyRecord[];
  content: StripContent;
  onPick: (record: AnyRecord) => void;
  onClose: () => void;
}

/** The records under a finger, when there is more than one. */
export function RecordChooser({ choices, content, onPick, onClose }: Props): ReactElement {
  const { planeNotation } = useSettings();
  const flagsOf = (record: AnyRecord): string[] =>
    content.flags.filter((flag) => flag.record === record).map(({ message }) => message);
  return (
    <Sheet visible={choices.length > 0} title="Open which?" onClose={onClose}>
      <View>
        {choices.map((record) => (
          <ChoiceRow
            key={record.id}
            label={capitalised(recordTitle(record, content.unit))}
            detail={[summaryOf(record, content, planeNotation), ...flagsOf(record)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onPick(record)}
          />
        ))}
      </View>
    </Sheet>
  );
}
