import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/hooks/useTheme';

export const DragHandle = memo(function DragHandle() {
  const styles = useStyles();
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon icon={GripVertical} tone="muted" size={18} />
    </Sortable.Handle>
  );
});

const useStyles = createStyles(({ sizes }) => ({
  handle: { alignItems: 'center', justifyContent: 'center', width: 34, height: sizes.row },
}));
