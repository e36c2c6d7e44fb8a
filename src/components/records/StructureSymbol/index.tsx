import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { structureColours } from '@/assets/theme';
import { symbolOutline } from '@/geology/structures/symbolOutline';
import type { StructureType } from '@/records/kinds/structure';

/** The shape and colour that stand for a structure type, on the net and in lists. */
export function StructureSymbol({ type }: { type: StructureType }): ReactElement {
  return (
    <Svg width={20} height={20} aria-hidden>
      <Path d={`M10 10${symbolOutline(type, 6.5)}`} fill={structureColours[type]} />
    </Svg>
  );
}
