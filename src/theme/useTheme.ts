import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_THEME_ID } from '@/domain/themeOptions';

import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(createTheme(DEFAULT_THEME_ID, 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles that `defineStyles` builds, once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
