import type { LucideProps } from 'lucide-react-native';
import { type ComponentType, memo } from 'react';

import type { TextTone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export type IconComponent = ComponentType<LucideProps>;

export type IconProps = { icon: IconComponent; tone?: TextTone; size?: number };

/** Memoized, since a glyph is a tree of SVG components. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[tone]} size={size} strokeWidth={2.2} />;
});
