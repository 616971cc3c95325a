import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { TextTone } from '@/constants/colors';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextProps = NativeTextProps & {
  children: ReactNode;
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that amounts line up and do not shift as they change. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  tabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const toneStyle = { color: colors[tone] };
  const isLarge = variant === 'display' || variant === 'title' || variant === 'subtitle';
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.title : MAX_FONT_SCALE.text}
      {...props}
      style={[
        typography[variant],
        toneStyle,
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
