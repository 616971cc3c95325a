import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

const SLOW_AFTER_MS = 5000;

export function ImportProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden size={30} />
        <View accessible accessibilityLiveRegion="polite" style={styles.texts}>
          <Text variant="rowTitle">{t('receipt.progress.title')}</Text>
          <Text variant="caption" tone="muted">
            {t(isSlow ? 'receipt.progress.slowMessage' : 'receipt.progress.message')}
          </Text>
        </View>
      </Card>
      <SkeletonRows count={6} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
}));
