import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { useTintStyles } from '@/components/ui/toneStyles';
import type { Tone } from '@/constants/colors';
import { createStyles, useTheme } from '@/hooks/useTheme';

type CardProps = {
  children: ReactNode;
  /** `flush` has no padding, for rows that bring their own. */
  variant?: 'padded' | 'main' | 'flush';
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, variant = 'padded', tone, onPress, style }: CardProps) {
  const styles = useStyles();
  const tints = useTintStyles();
  const { colors } = useTheme();
  const toneStyle = tone && { ...tints[tone], borderColor: colors[tone] };
  const cardStyle = [styles.card, styles[variant], toneStyle, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  main: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.mainCard },
  flush: { overflow: 'hidden' },
}));
