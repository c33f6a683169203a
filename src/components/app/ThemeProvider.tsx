import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { resolveThemeId } from '@/domain/themeOptions';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { createTheme } from '@/theme/theme';
import { ThemeContext } from '@/theme/useTheme';

/** Applies the stored theme to the app, the status bar and the system's own views. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemTheme } = useServices();
  const themeId = useAppSelector((state) => resolveThemeId(state.settings.themeId));
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = useMemo(() => createTheme(themeId, colorScheme), [themeId, colorScheme]);

  useEffect(() => systemTheme.setAppearance(appearance), [systemTheme, appearance]);
  useEffect(
    () => systemTheme.setBackgroundColor(theme.colors.backgroundGradient[1]),
    [systemTheme, theme],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
