import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { tile: 12, field: 16, card: 20, mainCard: 24, sheet: 32, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  chip: 44,
  button: 52,
  field: 52,
  row: 58,
  rowPadding: 14,
  tabBar: 64,
} as const;

function createTheme(scheme: ColorScheme, colors: Colors) {
  const shadows = {
    card: `0 2px 8px ${colors.shadow}`,
    floating: `0 8px 24px ${colors.floatingShadow}`,
  };
  return { scheme, colors, shadows, spacing, radii, sizes };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
