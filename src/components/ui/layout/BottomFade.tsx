import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const FADE_HEIGHT = 24;

/** Fades scrolling content into the page, so that it does not show between floating bars. */
export function BottomFade({ height }: { height: number }) {
  const { colors } = useTheme();
  const heightStyle = { height };
  return (
    <LinearGradient
      colors={[colors.transparentPage, colors.page]}
      locations={[0, Math.min(FADE_HEIGHT / height, 1)]}
      style={[styles.fade, heightStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
