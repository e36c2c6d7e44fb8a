import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type Tone, typeScale } from '@/assets/theme';
import { useTone } from '@/components/controls/AppTheme/raised';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  children: ReactNode;
}

/** How far the phone's text size may enlarge what is inside. Narrow columns lower it, so that no digit is cut off. */
export const MaxTextScale = createContext(1.6);

export function AppText({ variant = 'body', tone = 'text', style, ...text }: Props): ReactElement {
  const maxScale = useContext(MaxTextScale);
  const color = useTone(tone);
  return <Text maxFontSizeMultiplier={maxScale} {...text} style={[typeScale[variant], { color }, style]} />;
}
