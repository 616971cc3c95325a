import type { TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles, useTheme } from '@/hooks/useTheme';

/** Returns the props that make any text input match the theme. */
export function useInputProps() {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return {
    cursorColor: colors.brand,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE.text,
    placeholderTextColor: colors.muted,
    selectionHandleColor: colors.brand,
    style: styles.input,
  } satisfies TextInputProps;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 16,
    color: colors.text,
    // The frame around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
