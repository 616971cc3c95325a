import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';
import { createStyles } from '@/hooks/useTheme';

export const DRAG_HANDLE_WIDTH = 34;

/** The icon alone; `HandleColumn` takes the gesture. Aisles decide the order of a grouped list. */
export const DragHandle = memo(function DragHandle() {
  const styles = useStyles();
  if (useIsGroupedByAisle()) return <View style={styles.margin} />;
  return (
    <View style={styles.handle}>
      <Icon icon={GripVertical} tone="muted" size={18} />
    </View>
  );
});

const useStyles = createStyles(({ sizes }) => ({
  margin: { width: sizes.rowPadding },
  handle: { alignItems: 'center', width: DRAG_HANDLE_WIDTH },
}));
