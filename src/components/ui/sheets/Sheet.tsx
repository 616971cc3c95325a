import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/controls/IconButton';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { DiscardPrompt } from './DiscardPrompt';
import { SheetModal } from './SheetModal';

type SheetProps = {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Android's back button and VoiceOver's escape. */
  onClose: () => void;
  children?: ReactNode;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** The sheet holds unsaved input, so closing it asks first. */
  isDirty?: boolean;
};

/** A modal bottom sheet. */
export function Sheet({ visible, title, onClose, children, footer, isDirty = false }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [wasCloseRequested, setWasCloseRequested] = useState(false);
  const requestClose = isDirty ? () => setWasCloseRequested(true) : onClose;
  const actions =
    wasCloseRequested && isDirty ? (
      <DiscardPrompt onDiscard={onClose} onKeepEditing={() => setWasCloseRequested(false)} />
    ) : (
      footer
    );
  const topInsetStyle = { marginTop: insets.top + spacing.lg };
  const bottomInsetStyle = { paddingBottom: insets.bottom + spacing.lg };

  if (!visible) return null;
  return (
    <SheetModal onRequestClose={requestClose}>
      <Pressable aria-hidden focusable={false} onPress={requestClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <FadeIn style={[styles.frame, topInsetStyle]}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={requestClose}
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
              <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={requestClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {Boolean(actions) && <View style={styles.footer}>{actions}</View>}
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </SheetModal>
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
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
