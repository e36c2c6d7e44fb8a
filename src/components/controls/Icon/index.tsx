import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Tone } from '@/assets/theme';
import { useTone } from '@/components/controls/AppTheme/raised';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a colour that is data, such as a marker's. */
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'text', color }: Props): ReactElement {
  const toneColor = useTone(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
