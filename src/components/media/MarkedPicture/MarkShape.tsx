import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { markPath, TEXT_EM, wordsMiddle } from '@/geology/media/marks';
import type { Mark } from '@/records/kinds/media';
import { lengthLabel, type LengthUnit } from '@/util/units';

import { casingOf, Lettering } from './Lettering';

interface Props {
  mark: Mark;
  /** A hundredth of the picture's width. */
  em: number;
  unit: LengthUnit;
}

export const MarkShape = memo(function MarkShape({ mark, em, unit }: Props): ReactElement | null {
  if (mark.spots.length === 0) return null;
  const [start, end = start] = mark.spots;
  const path = markPath(mark, 4 * em);
  const words = mark.tool === 'scale' ? lengthLabel(mark.lengthM, unit) : mark.text;
  return (
    <>
      {path !== '' && (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {mark.tool !== 'pen' && <Path d={path} stroke={casingOf(mark.color)} strokeWidth={1.4 * em} />}
          <Path d={path} stroke={mark.color} strokeWidth={0.7 * em} />
        </G>
      )}
      {words !== '' && (
        <Lettering
          x={wordsMiddle(words, (start[0] + end[0]) / 2, 100 * em)}
          y={(start[1] + end[1]) / 2 + (mark.tool === 'scale' ? -2.5 : 1.5) * em}
          fontSize={TEXT_EM * em}
          color={mark.color}
          textAnchor="middle"
        >
          {words}
        </Lettering>
      )}
    </>
  );
});
