import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/Icon';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

type SectionProps = {
  title: string;
  icon?: IconComponent;
  /** The icon's tone. */
  tone?: Tone;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function Section({ title, icon, tone = 'neutral', trailing, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        {icon && <InlineIcon icon={icon} tone={tone} size={15} />}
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
