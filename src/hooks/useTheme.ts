import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Theme, themes } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme, once, and returns a hook that selects the current one. */
export function createStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
