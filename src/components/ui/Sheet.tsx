import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Text } from './Text';

type SheetProps = {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Android's back button and VoiceOver's escape. */
  onClose: () => void;
  children?: ReactNode;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
};

/**
 * A modal bottom sheet. iOS refuses to present a modal while another is still animating out, so
 * the native transition is off and only the panel animates.
 */
export function Sheet({ visible, title, onClose, children, footer, scroll = true }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInsetStyle = { marginTop: insets.top + spacing.lg };
  const bottomInsetStyle = { paddingBottom: insets.bottom + spacing.lg };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      visible={visible}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <FadeIn style={[styles.frame, topInsetStyle]}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[styles.panel, bottomInsetStyle]}
          >
            <View style={styles.header}>
              <Text
                accessibilityRole="header"
                variant="subtitle"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fixedContent]}>{children}</View>
            )}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 560 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.sheetBorder,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  fixedContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
