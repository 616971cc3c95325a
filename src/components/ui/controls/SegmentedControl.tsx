import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStacked ? styles.labelWidth : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="chip" tone={isSelected ? 'brand' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  equalWidth: { flex: 1 },
  // Segments wrap whole, where equal widths would break a label.
  labelWidth: { flexGrow: 1, paddingHorizontal: spacing.md },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
