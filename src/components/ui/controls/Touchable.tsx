import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { useTheme } from '@/hooks/useTheme';

export type TouchableProps = Omit<TouchableRippleProps, 'children' | 'theme'> & {
  children: ReactNode;
};

/** A button surface with the platform's press feedback, clipped to its own corner radius. */
export function Touchable({ children, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
