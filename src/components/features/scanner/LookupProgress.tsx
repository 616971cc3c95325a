import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

export function LookupProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ActivityIndicator size={20} />
      <Text variant="rowTitle" tone="secondary" style={styles.message}>
        {t('scanner.lookingUp')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  message: { flex: 1 },
}));
