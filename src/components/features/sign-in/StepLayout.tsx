import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/ui/layout/BackHeader';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type StepLayoutProps = {
  title: string;
  message: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

export function StepLayout({ title, message, onBack, children }: StepLayoutProps) {
  return (
    <Screen header={<BackHeader onBack={onBack} />}>
      <FadeIn style={styles.step}>
        <View style={styles.texts}>
          <Text accessibilityRole="header" variant="title">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
        </View>
        {children}
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.lg, paddingTop: spacing.md },
  texts: { gap: spacing.sm, paddingBottom: spacing.xs },
});
