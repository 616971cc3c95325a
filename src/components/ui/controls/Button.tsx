import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { BrandGradient } from '@/components/ui/BrandGradient';
import type { IconComponent } from '@/components/ui/Icon';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import type { TextTone } from '@/constants/colors';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onBrand',
  secondary: 'text',
  tonal: 'brand',
  text: 'brand',
  danger: 'onBrand',
} as const satisfies Record<string, TextTone>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // With large text the label needs the whole width.
  const hasIcon = !useIsStacked() && icon !== undefined;
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  const isSmall = size === 'small';
  const hasBorder = !disabled && (variant === 'secondary' || variant === 'tonal');
  const iconSize = isSmall ? 16 : 20;
  const Surface = variant === 'primary' && !disabled ? BrandGradient : View;

  return (
    <Surface
      style={[styles.surface, styles[disabled && variant !== 'text' ? 'disabled' : variant], style]}
    >
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => onPress()}
        style={[styles.content, styles[size], hasBorder && styles.overBorder]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[tone]} size={iconSize} />
        ) : (
          hasIcon && <InlineIcon icon={icon} tone={tone} size={iconSize} />
        )}
        <Text variant={isSmall ? 'chip' : 'button'} tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Surface>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  surface: { borderRadius: radii.full },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: 18 },
  small: { minHeight: sizes.chip, gap: 6, paddingHorizontal: 14 },
  // Keeps buttons with and without a border the same height.
  overBorder: { margin: -1 },
  label: { flexShrink: 1 },
  primary: {},
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.brandTint, borderWidth: 1, borderColor: colors.brand },
  text: {},
  danger: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.border },
}));
