import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';
import { createStyles } from '@/hooks/useTheme';

/** Aisles decide the order of a grouped list, so its rows cannot be dragged. */
export const DragHandle = memo(function DragHandle() {
  const styles = useStyles();
  if (useIsGroupedByAisle()) return <View style={styles.margin} />;
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon icon={GripVertical} tone="muted" size={18} />
    </Sortable.Handle>
  );
});

const useStyles = createStyles(({ sizes }) => ({
  margin: { width: sizes.rowPadding },
  handle: { alignItems: 'center', justifyContent: 'center', width: 34, height: sizes.row },
}));
