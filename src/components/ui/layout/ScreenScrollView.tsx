import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import { useContentPadding } from './useContentPadding';

/** Room for the rest of a focused field, and its error, between the caret and the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

export type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView> & {
  /** Height of a footer that sits on top of the open keyboard. */
  stickyFooterHeight?: number;
};

/** Scrolls the content of a screen, keeping the focused field and the last row uncovered. */
export function ScreenScrollView({ stickyFooterHeight = 0, ...props }: ScreenScrollViewProps) {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={stickyFooterHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentPadding]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
