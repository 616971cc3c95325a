import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AvoidanceBadge } from '@/components/features/product/AvoidanceBadge';
import { useAvoidanceWarnings } from '@/components/features/product/useAvoidanceWarnings';
import { Button } from '@/components/ui/controls/Button';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Card } from '@/components/ui/layout/Card';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

interface ScanConfirmationProps {
  icon: IconComponent;
  message: string;
  barcode: string | null;
  onUndo: () => void;
}

/** Confirms the last addition. It carries the warning, because this path skips the Product sheet. */
export function ScanConfirmation({ icon, message, barcode, onUndo }: ScanConfirmationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const warnings = useAvoidanceWarnings(barcode);
  const isUnsafe = warnings.some(({ level }) => level !== 'notConfirmed');
  const announcement = [
    message,
    ...warnings.map(({ allergen, level }) => t(`allergens.warning.${allergen}.${level}`)),
  ].join('. ');

  // The shopper is looking at the shelf, not at the screen.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    if (isUnsafe) triggerHaptic('warning');
  }, [announcement, isUnsafe]);

  return (
    <FadeIn>
      <Card style={styles.card}>
        <IconTile icon={icon} tone="brand" />
        <View style={styles.details}>
          <View style={styles.headline}>
            <Text variant="rowTitle" numberOfLines={3} style={styles.message}>
              {message}
            </Text>
            <Button
              variant="text"
              size="small"
              label={t('common.undo')}
              style={styles.undo}
              onPress={onUndo}
            />
          </View>
          <View style={styles.badges}>
            <AvoidanceBadge barcode={barcode} isScanned />
          </View>
        </View>
      </Card>
    </FadeIn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  undo: { marginVertical: -spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
