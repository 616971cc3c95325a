import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const START = { x: 0, y: 0.2 };
const END = { x: 1, y: 0.8 };

type BrandGradientProps = { style?: StyleProp<ViewStyle>; children?: ReactNode };

export function BrandGradient({ style, children }: BrandGradientProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.brand, colors.accent]} start={START} end={END} style={style}>
      {children}
    </LinearGradient>
  );
}
