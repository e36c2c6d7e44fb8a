import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type Tone, typeScale } from '@/assets/theme';
import { useTone } from '@/components/AppTheme/raised';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  children: ReactNode;
}

export function AppText({ variant = 'body', tone = 'text', style, ...text }: Props): ReactElement {
  const color = useTone(tone);
  return <Text maxFontSizeMultiplier={1.6} {...text} style={[typeScale[variant], { color }, style]} />;
}
