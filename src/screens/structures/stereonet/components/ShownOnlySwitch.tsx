import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { counted } from '@/util/wording';

interface Props {
  /** Structures whose point or hole is hidden. */
  hiddenCount: number;
  value: boolean;
  onChange: (shownOnly: boolean) => void;
}

export function ShownOnlySwitch({ hiddenCount, ...state }: Props): ReactElement {
  const detail =
    hiddenCount === 0
      ? 'None of these is hidden'
      : `${counted(hiddenCount, 'structure')} of hidden points and holes ${state.value ? 'left out' : 'included'}`;
  return <SwitchRow label="Shown only" detail={detail} {...state} />;
}
