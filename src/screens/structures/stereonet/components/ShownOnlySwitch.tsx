import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { counted } from '@/util/wording';
import type { ShownSet } from '@/visibility/shownSet';
import { reachText } from '@/visibility/wording';

interface Props {
  /** Structures whose point or hole is hidden, or that lie outside the depth window or the chosen rock. */
  hiddenCount: number;
  holes: ShownSet;
  value: boolean;
  onChange: (shownOnly: boolean) => void;
}

export function ShownOnlySwitch({ hiddenCount, holes, ...state }: Props): ReactElement {
  const where = reachText(holes, useSettings().lengthUnit);
  const which = `of hidden points and holes${where ? `, or not ${where},` : ''}`;
  const detail =
    hiddenCount === 0
      ? 'None of these is hidden'
      : `${counted(hiddenCount, 'structure')} ${which} ${state.value ? 'left out' : 'included'}`;
  return <SwitchRow label="Shown only" detail={detail} {...state} />;
}
