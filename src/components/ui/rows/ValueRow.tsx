import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TextTone } from '@/constants/colors';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

type ValueRowProps = { label: string; value: string; valueTone?: TextTone };

/** One compact line of a table, read by screen readers as a single item. */
export function ValueRow({ label, value, valueTone }: ValueRowProps) {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View accessible style={styles.row}>
      <Text tone="secondary" style={isStacked ? styles.unbrokenLabel : styles.label}>
        {label}
      </Text>
      <Text
        variant="rowTitle"
        tone={valueTone}
        align="right"
        tabular
        style={!isStacked && styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  // With large text the value wraps under a label that needs the whole line.
  unbrokenLabel: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
}));
