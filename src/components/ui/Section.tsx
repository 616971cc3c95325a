import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';

type SectionProps = { title: string; trailing?: ReactNode; children?: ReactNode };

export function Section({ title, trailing, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text accessibilityRole="header" variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
}));
