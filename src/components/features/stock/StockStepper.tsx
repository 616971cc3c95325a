import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/Text';
import { formatMeasure } from '@/domain/quantity';
import { createStyles } from '@/hooks/useTheme';
import type { StockItem } from '@/types/api';

interface StockStepperProps {
  item: StockItem;
  disabled: boolean;
  onStep: (direction: 1 | -1) => void;
}

export function StockStepper({ item, disabled, onStep }: StockStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quantity = Number(item.quantity);

  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <IconButton
        icon={Minus}
        variant="plain"
        accessibilityLabel={t('stock.decrease', { name: item.name })}
        disabled={disabled || quantity === 0}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="rowTitle"
        tone={quantity === 0 ? 'muted' : 'text'}
        align="center"
        tabular
        style={styles.measure}
      >
        {formatMeasure(item)}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        accessibilityLabel={t('stock.increase', { name: item.name })}
        disabled={disabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: 5 },
  // Drawn smaller than the buttons, which keep their full touch targets.
  track: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  measure: { minWidth: 44, marginHorizontal: -6, pointerEvents: 'none' },
}));
