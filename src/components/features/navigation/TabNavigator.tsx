import { Tabs } from 'expo-router/js-tabs';

import { FloatingBarsHeightContext } from '@/hooks/useBottomClearance';

import { TAB_BAR_CLEARANCE, TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabNavigator() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <FloatingBarsHeightContext value={TAB_BAR_CLEARANCE}>{children}</FloatingBarsHeightContext>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
