import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

type RowFrameProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of its section's card. Rows move one by one, so no view wraps a section. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: sizes.rowPadding, backgroundColor: colors.border },
}));
