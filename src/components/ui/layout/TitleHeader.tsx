import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';

/** A longer title, such as a list's own name, gets two smaller lines beside the buttons. */
const MAX_LARGE_TITLE_LENGTH = 12;

type TitleHeaderProps = {
  title: string;
  subtitle?: string;
  /** A pill that follows the subtitle. */
  badge?: ReactNode;
  trailing?: ReactNode;
};

/** The large header of a tab. */
export function TitleHeader({ title, subtitle, badge, trailing }: TitleHeaderProps) {
  const styles = useStyles();
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text
          accessibilityRole="header"
          variant={isLong ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
      <View style={styles.details}>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {badge}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { marginTop: -spacing.xs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
  },
  title: { flex: 1 },
  // As tall as a pill, so that the content below stays put when one appears.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 22,
    columnGap: spacing.sm,
  },
  subtitle: { flexShrink: 1 },
}));
