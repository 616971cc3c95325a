import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createStyles } from '@/hooks/useTheme';

import { useAppColorScheme } from './useAppColorScheme';

/** Replaces the root layout after a render error, so it cannot rely on `AppProviders`. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider scheme={useAppColorScheme()}>
      <CrashMessage onRetry={retry} />
    </ThemeProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState message={t('navigation.crashMessage')} onRetry={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
}));
