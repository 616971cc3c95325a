import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/domain/money';
import { useIsStacked } from '@/hooks/useIsCompact';

type TotalLineProps = { label: string; amount: string; warning?: string };

/** The large total above the button of a screen's footer. */
export function TotalLine({ label, amount, warning }: TotalLineProps) {
  const isStacked = useIsStacked();
  const warningText = Boolean(warning) && (
    <Text variant="pill" tone="warning">
      {warning}
    </Text>
  );
  return (
    <View accessible style={styles.total}>
      <View style={styles.line}>
        <View>
          <Text tone="secondary">{label}</Text>
          {!isStacked && warningText}
        </View>
        <Text variant="title" tabular>
          {formatMoney(amount)}
        </Text>
      </View>
      {isStacked && warningText}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
