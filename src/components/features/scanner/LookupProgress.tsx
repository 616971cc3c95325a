import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

export function LookupProgress({ count, onSkip }: { count: number; onSkip: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size={20} />
      <Text variant="chip" tone="secondary" style={styles.message}>
        {t('scanner.lookingUp', { count })}
      </Text>
      <Button variant="text" size="small" label={t('scanner.nameNow')} onPress={onSkip} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  message: { flex: 1, paddingLeft: spacing.xs },
}));
