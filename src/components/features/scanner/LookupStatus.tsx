import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/ui/controls/Button';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import type { MissingNameReason } from './useNamePrompt';

interface LookupStatusProps {
  reason: MissingNameReason;
  onTypeName: () => void;
}

/** Says why the last scan has no name yet. */
export function LookupStatus({ reason, onTypeName }: LookupStatusProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <Card style={styles.card}>
      {reason ? (
        <Icon icon={CircleAlert} tone="warning" size={20} />
      ) : (
        <ActivityIndicator aria-hidden size={20} />
      )}
      <View style={[styles.message, isStacked && styles.fullWidth]}>
        <Text variant="chip" tone="secondary">
          {t(reason ? `scanner.missingName.${reason}` : 'scanner.lookingUp')}
        </Text>
        {(reason === 'unavailable' || reason === 'rateLimited') && (
          <Text variant="caption" tone="muted">
            {t('scanner.nameWillFollow')}
          </Text>
        )}
      </View>
      <Button variant="text" size="small" label={t('scanner.nameNow')} onPress={onTypeName} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  message: { flex: 1, paddingVertical: spacing.xs, paddingLeft: spacing.sm },
  fullWidth: { minWidth: '85%' },
}));
