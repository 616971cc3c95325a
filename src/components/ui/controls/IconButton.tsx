import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import type { TextTone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconComponent;
  /** Required, because the button has no visible text. */
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'filled';
  tone?: TextTone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  tone = variant === 'filled' ? 'onBrand' : 'text',
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  filled: { backgroundColor: colors.brand },
  disabled: { opacity: 0.4 },
}));
