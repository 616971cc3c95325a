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
import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

interface ScanConfirmationProps {
  icon: IconComponent;
  message: string;
  barcode: string | null;
  undo: () => void;
  onUndone: () => void;
}

/** Confirms the last addition. It carries the warning, because this path skips the Product sheet. */
export function ScanConfirmation({
  icon,
  message,
  barcode,
  undo,
  onUndone,
}: ScanConfirmationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const warnings = useAvoidanceWarnings(barcode);
  const isUnsafe = warnings.some(({ level }) => level !== 'notConfirmed');
  const announcement = [
    message,
    ...warnings.map(({ allergen, level }) => t(`allergens.warning.${allergen}.${level}`)),
  ].join('. ');

  // The shopper is looking at the shelf, not at the screen.
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  useEffect(() => {
    if (isUnsafe) triggerHaptic('warning');
  }, [isUnsafe]);

  function undoScan() {
    undo();
    onUndone();
  }

  return (
    <FadeIn>
      <Card style={styles.card}>
        {!isCompact && <IconTile icon={icon} tone="brand" />}
        <View style={[styles.details, isStacked && styles.fullWidth]}>
          <Text variant="rowTitle" numberOfLines={3}>
            {message}
          </Text>
          {warnings.length > 0 && (
            <View style={styles.badges}>
              <AvoidanceBadge barcode={barcode} isScanned />
            </View>
          )}
        </View>
        <Button
          variant="text"
          size="small"
          label={t('common.undo')}
          style={styles.undo}
          onPress={undoScan}
        />
      </Card>
    </FadeIn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  fullWidth: { minWidth: '100%' },
  undo: { margin: -spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
