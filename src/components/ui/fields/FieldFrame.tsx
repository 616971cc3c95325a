import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

import { FieldError } from './FieldError';

export type FieldFrameProps = {
  label?: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The label, box and message around an input. The input carries the accessible label. */
export function FieldFrame({ label, error, hint, isFocused, children, style }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text aria-hidden variant="chip" tone="secondary" style={styles.note}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: 6 },
  note: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    gap: spacing.sm,
    paddingHorizontal: sizes.rowPadding,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
}));
