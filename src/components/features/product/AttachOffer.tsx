import Link from 'lucide-react-native/icons/link-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

interface AttachOfferProps {
  /** The name of the typed list item that the product resembles. */
  itemName: string;
  onAccept: () => void;
  onDecline: () => void;
}

export function AttachOffer({ itemName, onAccept, onDecline }: AttachOfferProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View style={styles.offer}>
      <Icon icon={Link} tone="accent" />
      <Text
        variant="chip"
        tone="accent"
        numberOfLines={3}
        style={[styles.question, isStacked && styles.fullWidth]}
      >
        {t('product.attach.question', { name: itemName })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('product.attach.accept')}
        onPress={onAccept}
      />
      <IconButton
        icon={X}
        variant="plain"
        tone="accent"
        accessibilityLabel={t('product.attach.decline')}
        onPress={onDecline}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  question: { flex: 1, paddingHorizontal: spacing.sm },
  fullWidth: { minWidth: '85%', paddingVertical: spacing.xs },
}));
