import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroIcon } from '@/components/ui/HeroIcon';
import type { IconComponent } from '@/components/ui/Icon';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

export type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next: buttons or chips. */
  children?: ReactNode;
};

/** Fills the free space of a screen with a centred message. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <FadeIn style={[styles.container, isCompact && styles.compact]}>
      <HeroIcon icon={icon} tone={tone} size={isCompact ? 'small' : 'regular'} />
      <View style={styles.texts}>
        <Text accessibilityRole="header" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </FadeIn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 330,
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
}));
