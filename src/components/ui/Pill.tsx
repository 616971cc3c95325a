import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import type { Tone } from '@/constants/colors';
import { createStyles, useTheme } from '@/hooks/useTheme';

import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { useTintStyles } from './toneStyles';

const HIT_SLOP = { top: 13, bottom: 13, left: 8, right: 8 };

type PillProps = {
  label: string;
  tone?: Tone | 'inverse';
  /** Fills the pill with the tone's colour, for use on a tinted card. */
  solid?: boolean;
  icon?: IconComponent;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Pill({
  label,
  tone = 'neutral',
  solid = false,
  icon,
  onPress,
  accessibilityLabel,
}: PillProps) {
  const styles = useStyles();
  const tints = useTintStyles();
  const { colors } = useTheme();
  const isInverse = tone === 'inverse';
  const labelTone = isInverse || solid ? 'card' : tone;
  const solidStyle = solid && !isInverse && { backgroundColor: colors[tone] };
  const style = [styles.pill, isInverse ? styles.inverse : tints[tone], solidStyle];
  const content = (
    <>
      {icon && <InlineIcon icon={icon} tone={labelTone} size={13} />}
      <Text variant="pill" tone={labelTone} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
  inverse: {
    backgroundColor: colors.text,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
}));
