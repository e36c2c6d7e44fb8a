import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { markPath } from '@/geology/media/marks';
import { layOutWords, scaleBarLabel } from '@/geology/media/markWords';
import type { Mark, PictureSize } from '@/records/kinds/media';
import type { LengthUnit } from '@/util/units';

import { casingOf, Lettering } from './Lettering';

interface Props extends PictureSize {
  mark: Mark;
  unit: LengthUnit;
}

/** Below a line's middle, in font sizes. */
const BASELINE = 1 / 3;

export const MarkShape = memo(function MarkShape({ mark, unit, ...picture }: Props): ReactElement {
  const em = picture.width / 100;
  const path = markPath(mark, 4 * em);
  const text = mark.tool === 'scale' ? scaleBarLabel(mark.lengthM, unit) : mark.text;
  const { fontSize, lines } = layOutWords(text, mark, picture);
  return (
    <>
      {path !== '' && (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {mark.tool !== 'pen' && <Path d={path} stroke={casingOf(mark.color)} strokeWidth={1.4 * em} />}
          <Path d={path} stroke={mark.color} strokeWidth={0.7 * em} />
        </G>
      )}
      {lines.map(({ words, x, y }, place) => (
        <Lettering
          key={place}
          x={x}
          y={y + BASELINE * fontSize}
          fontSize={fontSize}
          color={mark.color}
          textAnchor="middle"
        >
          {words}
        </Lettering>
      ))}
    </>
  );
});
