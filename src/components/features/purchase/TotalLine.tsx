import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { createStyles } from '@/hooks/useTheme';

type TotalLineProps = { label: string; amount: string; warning?: string };

/** The large total above the button of a screen's footer. */
export function TotalLine({ label, amount, warning }: TotalLineProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.line}>
      <View>
        <Text tone="secondary">{label}</Text>
        {Boolean(warning) && (
          <Text variant="pill" tone="warning">
            {warning}
          </Text>
        )}
      </View>
      <Text variant="title" align="right" tabular style={styles.amount}>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  amount: { flexGrow: 1 },
}));
