import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { TextTone, Tone } from '@/constants/colors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowProps = AccessibilityProps & {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  /** Pills that follow the subtitle and wrap with it. */
  badges?: ReactNode;
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  /** An amount, in bold at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
};

export function Row({
  title,
  titleTone,
  subtitle,
  badges,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  chevron = false,
  onPress,
  disabled,
  ...accessibilityProps
}: RowProps) {
  const styles = useStyles();
  // Beside an amount, the title needs the room more than the icon does.
  const isIconHidden = useIsCompact() && value !== undefined;
  const content = (
    <>
      {leading}
      {icon && !isIconHidden && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.body}>
        <Text variant="rowTitle" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle || badges) && (
          <View style={styles.details}>
            {Boolean(subtitle) && (
              <Text variant="caption" tone="muted" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
            {badges}
          </View>
        )}
      </View>
      {value !== undefined && (
        <Text variant="rowTitle" align="right" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
  subtitle: { flexShrink: 1 },
  value: { maxWidth: '50%' },
}));
