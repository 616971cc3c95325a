import type { IconComponent } from '@/components/ui/Icon';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

const HIT_SLOP = { top: 2, bottom: 2 };

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  selected?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <InlineIcon icon={icon} tone={tone} size={15} />}
      <Text variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <InlineIcon icon={trailingIcon} tone={tone} size={15} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.chip,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
