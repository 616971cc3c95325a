import { createStyles } from '@/hooks/useTheme';

/** The background that goes behind text of each tone. */
export const useTintStyles = createStyles(({ colors }) => ({
  neutral: { backgroundColor: colors.neutralTint },
  brand: { backgroundColor: colors.brandTint },
  accent: { backgroundColor: colors.accentTint },
  good: { backgroundColor: colors.goodTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
}));
