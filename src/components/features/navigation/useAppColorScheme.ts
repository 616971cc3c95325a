import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, themes } from '@/constants/theme';
import { useThemePreference } from '@/hooks/usePreferences';

/** Returns the chosen scheme, else the phone's, and paints the native root view to match. */
export function useAppColorScheme(): ColorScheme {
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    void setBackgroundColorAsync(themes[scheme].colors.page);
  }, [scheme]);

  return scheme;
}
