// Each weight is imported by its own path: the package's index would bundle all eighteen.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { fonts, palette } from '@/assets/theme';

const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    secondary: palette.secondAccent,
    background: palette.screen,
    surface: palette.card,
    surfaceVariant: palette.cardMuted,
    onSurface: palette.text,
    onSurfaceVariant: palette.label,
    outline: palette.outline,
    error: palette.error,
    backdrop: palette.scrim,
  },
};

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: palette.accent,
    background: palette.screen,
    card: palette.bar,
    text: palette.text,
    border: palette.bar,
    notification: palette.warning,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Sheets and dialogs are drawn here, so any provider that their content needs goes outside it. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement | null {
  const [loaded, failure] = useFonts(FONT_FILES);
  if (!loaded && !failure) return null;
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="light" />
      {children}
    </PaperProvider>
  );
}
