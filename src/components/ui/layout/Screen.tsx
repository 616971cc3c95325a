import { useIsFocused } from 'expo-router';
import { type ReactNode, useContext, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '@/components/ui/feedback/ToastOutlet';
import { spacing } from '@/constants/theme';
import { FloatingBarsHeightContext, useBottomClearance } from '@/hooks/useBottomClearance';
import { createStyles } from '@/hooks/useTheme';

import { BottomFade } from './BottomFade';
import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';

type ScreenProps = Pick<ScreenScrollViewProps, 'refreshControl' | 'onScroll'> & {
  children: ReactNode;
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** A bar along the bottom edge, which rises with the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, above the tab bar. */
  floatingFooter?: ReactNode;
  /** False when the content brings its own list, padded by `useContentPadding()`. */
  scroll?: boolean;
  scrollRef?: ScreenScrollViewProps['ref'];
};

/** The frame of a screen: safe areas, scrolling, keyboard avoidance, bottom bars and toasts. */
export function Screen({
  children,
  header,
  footer,
  floatingFooter,
  scroll = true,
  scrollRef,
  ...scrollProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const clearance = useBottomClearance();
  const tabBarHeight = useContext(FloatingBarsHeightContext);
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const barHeight = footer || floatingFooter ? measuredHeight : 0;
  const measureBar = (event: LayoutChangeEvent) =>
    setMeasuredHeight(event.nativeEvent.layout.height);
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const clearanceStyle = { paddingBottom: clearance };
  const floatingFooterPosition = { bottom: clearance };
  const toastPosition = { bottom: clearance + barHeight + spacing.sm };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      <FloatingBarsHeightContext value={tabBarHeight + barHeight}>
        {scroll ? (
          <ScreenScrollView
            {...scrollProps}
            ref={scrollRef}
            stickyFooterHeight={footer ? barHeight : 0}
          >
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
      </FloatingBarsHeightContext>
      {tabBarHeight > 0 && <BottomFade height={clearance + barHeight + spacing.lg} />}
      {Boolean(floatingFooter) && (
        <View onLayout={measureBar} style={[styles.floating, floatingFooterPosition]}>
          {floatingFooter}
        </View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: clearance - spacing.md }}
          style={[styles.footer, clearanceStyle]}
        >
          <View onLayout={measureBar} style={styles.footerContent}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {isFocused && (
        <KeyboardStickyView
          offset={{ opened: footer ? clearance - spacing.md : clearance + barHeight }}
          style={[styles.floating, toastPosition]}
        >
          <ToastOutlet />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  floating: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
