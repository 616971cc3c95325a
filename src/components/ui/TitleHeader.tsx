import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type TitleHeaderProps = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPressTitle?: () => void;
};

/** The large header of a tab. */
export function TitleHeader({ title, subtitle, trailing, onPressTitle }: TitleHeaderProps) {
  const styles = useStyles();
  const texts = (
    <>
      <Text accessibilityRole="header" variant="title" numberOfLines={1}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.header}>
      {onPressTitle ? (
        <Touchable onPress={() => onPressTitle()} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
  },
  texts: { flex: 1, borderRadius: spacing.xs },
}));
