import { createContext, useContext } from 'react';

import { palette, raisedPalette, type Tone } from '@/assets/theme';

/** True inside a sheet or a dialog. */
export const Raised = createContext(false);

export function useTone(tone: Tone): string {
  return (useContext(Raised) ? raisedPalette : palette)[tone];
}
