import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { TextTone, Tone } from '@/constants/colors';
import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

export type RowProps = AccessibilityProps & {
  title: string;
  titleTone?: TextTone;
  /** Shortens a title that the screen it opens shows in full. */
  maxTitleLines?: number;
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
  maxTitleLines,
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
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  // The title needs the room more than the icon does.
  const isIconHidden = isStacked || (isCompact && value !== undefined);
  const amount = value !== undefined && (
    <Text variant="rowTitle" tabular style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && !isIconHidden && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.body}>
        <Text variant="rowTitle" tone={titleTone} numberOfLines={maxTitleLines}>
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
        {isStacked && amount}
      </View>
      {!isStacked && amount}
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
  value: { maxWidth: '50%', textAlign: 'right' },
}));
