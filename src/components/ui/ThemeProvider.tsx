import type { ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { paperThemes } from '@/constants/paperTheme';
import { type ColorScheme, themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

type ThemeProviderProps = { scheme: ColorScheme; children: ReactNode };

/** Sets the colour scheme of a subtree, for our components and for Paper's. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  return (
    <ThemeContext value={themes[scheme]}>
      <PaperThemeProvider theme={paperThemes[scheme]}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
