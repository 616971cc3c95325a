import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { Icon } from '@/components/ui/Icon';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { type ToastOptions, useCurrentToast, useToast } from './Toast';

/** Draws the current toast. The focused `Screen` places one above its bottom bars. */
export function ToastOutlet() {
  const toast = useCurrentToast();
  if (!toast) return null;
  return (
    <ThemeProvider scheme="dark">
      <ToastCard key={toast.message} {...toast} />
    </ThemeProvider>
  );
}

function ToastCard({ message, tone = 'good', onUndo, action }: ToastOptions) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const isStacked = useIsStacked();
  const button = onUndo ? { label: t('common.undo'), onPress: onUndo } : action;

  function runAction() {
    showToast(null);
    button?.onPress();
  }

  return (
    <FadeIn style={styles.card}>
      <Icon icon={tone === 'good' ? CircleCheck : CircleAlert} tone={tone} />
      <Text
        variant="chip"
        suppressHighlighting
        onPress={() => showToast(null)}
        style={[styles.message, isStacked && styles.fullWidthMessage]}
      >
        {message}
      </Text>
      {button && <Button variant="text" size="small" label={button.label} onPress={runAction} />}
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: sizes.button,
    columnGap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  // Leaves room for the icon only, so the button wraps to a line of its own.
  fullWidthMessage: { minWidth: '85%' },
}));
