import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { counted } from '@/util/wording';
import type { ShownSet } from '@/visibility/shownSet';
import { windowText } from '@/visibility/wording';

interface Props {
  /** Structures whose point or hole is hidden, or that lie outside the depth window. */
  hiddenCount: number;
  holes: ShownSet;
  value: boolean;
  onChange: (shownOnly: boolean) => void;
}

export function ShownOnlySwitch({ hiddenCount, holes, ...state }: Props): ReactElement {
  const window = windowText(holes, useSettings().lengthUnit);
  const which = `of hidden points and holes${window ? `, or not ${window},` : ''}`;
  const detail =
    hiddenCount === 0
      ? 'None of these is hidden'
      : `${counted(hiddenCount, 'structure')} ${which} ${state.value ? 'left out' : 'included'}`;
  return <SwitchRow label="Shown only" detail={detail} {...state} />;
}
