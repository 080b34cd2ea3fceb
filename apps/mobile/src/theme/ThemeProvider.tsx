import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, palettes } from './colors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
} satisfies Record<string, Theme>;

const ThemeContext = createContext<Theme>(THEMES.light);

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const [hasFonts, fontError] = useFonts({ Geist_400Regular, Geist_500Medium, Geist_600SemiBold });

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  // A font that fails to load leaves the system's, which is better than no app.
  if (!hasFonts && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
