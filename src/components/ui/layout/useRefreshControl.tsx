import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Returns a themed pull-to-refresh control that spins until `refresh` settles. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
      progressBackgroundColor={colors.card}
    />
  );
}
