import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { fonts, inkColors, palette } from '@/assets/theme';

export const casingOf = (color: string): string => (color === inkColors.Yellow ? palette.bar : palette.text);

interface Props {
  x: number;
  y: number;
  fontSize: number;
  color: string;
  textAnchor: 'start' | 'middle' | 'end';
  children: string;
}

/** Text with an outline. Phones have no paint order, so it is drawn twice. */
export function Lettering({ color, ...text }: Props): ReactElement {
  return (
    <>
      <Text
        {...text}
        fontFamily={fonts.bold}
        stroke={casingOf(color)}
        strokeWidth={text.fontSize / 4}
        strokeLinejoin="round"
      />
      <Text {...text} fontFamily={fonts.bold} fill={color} />
    </>
  );
}
