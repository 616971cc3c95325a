import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/feedback/Toast';
import { paperThemes } from '@/constants/paperTheme';
import { themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

import { useAppColorScheme } from './useAppColorScheme';
import { useApplyLanguage } from './useApplyLanguage';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.page },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: themes.dark.colors.page } },
};

export function AppProviders({ children }: { children: ReactNode }) {
  const scheme = useAppColorScheme();
  useApplyLanguage();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={themes[scheme]}>
            <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
              <PaperProvider theme={paperThemes[scheme]}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ToastProvider>{children}</ToastProvider>
              </PaperProvider>
            </NavigationThemeProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
