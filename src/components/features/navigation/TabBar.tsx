import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { sizes } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { createStyles } from '@/hooks/useTheme';

import { ScanButton } from './ScanButton';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

/** The bar, the part of the scan button that rises above it, and a gap. */
export const TAB_BAR_CLEARANCE = sizes.tabBar + 18;

/** VoiceOver announces tabs only inside 'tabbar', a role that Android lacks. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigateToTab }: BottomTabBarProps) {
  const styles = useStyles();
  const clearanceStyle = { paddingBottom: useBottomClearance() };
  const buttons = TABS.map((tab) => {
    const route = state.routes.find(({ name }) => name === tab.routeName);
    return (
      route && (
        <TabButton
          key={route.key}
          tab={tab}
          isSelected={route === state.routes[state.index]}
          onPress={() => navigateToTab(route.key)}
        />
      )
    );
  });

  return (
    <View style={[styles.dock, clearanceStyle]}>
      <View accessibilityRole={BAR_ROLE} style={styles.bar}>
        {buttons.slice(0, TABS.length / 2)}
        <ScanButton />
        {buttons.slice(TABS.length / 2)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
  },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
