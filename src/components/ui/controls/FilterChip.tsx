import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

import { Chip } from './Chip';
import { Touchable } from './Touchable';

type FilterChipProps = {
  name: string;
  /** A summary of the active filter, or null while it is off. */
  value: string | null;
  clearLabel: string;
  onPress: () => void;
  onClear: () => void;
};

/** Opens a filter. While the filter is on, the chip shows its value and a button that clears it. */
export function FilterChip({ name, value, clearLabel, onPress, onClear }: FilterChipProps) {
  const styles = useStyles();
  if (value === null) return <Chip label={name} trailingIcon={ChevronDown} onPress={onPress} />;
  return (
    <View style={styles.chip}>
      <Touchable
        accessibilityLabel={`${name}: ${value}`}
        onPress={() => onPress()}
        style={styles.value}
      >
        <Text variant="chip" tone="brand" numberOfLines={1}>
          {value}
        </Text>
      </Touchable>
      <Touchable accessibilityLabel={clearLabel} onPress={() => onClear()} style={styles.clear}>
        <Icon icon={X} tone="brand" size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  chip: {
    flexDirection: 'row',
    minHeight: sizes.chip,
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  value: { maxWidth: 220, justifyContent: 'center', paddingLeft: 14 },
  clear: {
    width: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
