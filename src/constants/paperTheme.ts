import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorScheme, type Theme, themes } from './theme';

function createPaperTheme(base: MD3Theme, { colors }: Theme): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: 'System' } }),
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.brandTint,
      onPrimaryContainer: colors.brand,
      secondary: colors.accent,
      onSecondary: colors.onBrand,
      secondaryContainer: colors.brandTint,
      onSecondaryContainer: colors.brand,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondary,
      outline: colors.muted,
      outlineVariant: colors.border,
      error: colors.error,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const paperThemes: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, themes.light),
  dark: createPaperTheme(MD3DarkTheme, themes.dark),
};
