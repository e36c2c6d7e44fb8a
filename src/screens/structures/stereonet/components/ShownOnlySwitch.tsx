import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { counted } from '@/util/wording';
import type { ShownSet } from '@/visibility/shownSet';
import { reachText } from '@/visibility/wording';

interface Props {
  /** Structures whose point or hole is hidden, or that lie outside the depth window or the chosen rock. */
  hidden: { count: number; leftOut: boolean };
  holes: ShownSet;
  value: boolean;
  onChange: (shownOnly: boolean) => void;
}

export function ShownOnlySwitch({ hidden, holes, ...state }: Props): ReactElement {
  const where = reachText(holes, useSettings().lengthUnit);
  const which = `of hidden points and holes${where ? `, or not ${where},` : ''}`;
  const detail =
    hidden.count === 0
      ? 'None of these is hidden'
      : `${counted(hidden.count, 'structure')} ${which} ${hidden.leftOut ? 'left out' : 'included'}`;
  return <SwitchRow label="Shown only" detail={detail} {...state} />;
}
