import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TextTone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

type ValueRowProps = { label: string; value: string; valueTone?: TextTone };

/** One compact line of a table, read by screen readers as a single item. */
export function ValueRow({ label, value, valueTone }: ValueRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="rowTitle" tone={valueTone} align="right" tabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
}));
