import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';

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
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          accessibilityRole="header"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
        <View style={styles.details}>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
          {badge}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  // As tall as a pill, so that the content below stays put when one appears.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 22,
    columnGap: spacing.sm,
    rowGap: 2,
  },
  subtitle: { flexShrink: 1 },
}));
