import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Text } from '@/components/ui/Text';
import { applySuggestion, findSuggestions } from '@/domain/suggestions';
import { useListActions } from '@/hooks/useList';
import { useSuggestionIndex } from '@/hooks/useSuggestionIndex';
import { createStyles } from '@/hooks/useTheme';

const STAPLES = ['rice', 'beans', 'milk', 'coffee', 'eggs'] as const;

/** Offers the shopper's most frequent items as a start, or staples until there are enough of them. */
export function EmptyList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { addItem } = useListActions();
  const frequentItems = findSuggestions(useSuggestionIndex(), '', STAPLES.length);
  const starters = frequentItems.every(({ isPastItem }) => isPastItem)
    ? frequentItems.map((suggestion) => applySuggestion('', suggestion))
    : STAPLES.map((staple) => ({ name: t(`list.staples.${staple}`) }));

  return (
    <EmptyState icon={ShoppingBasket} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <View style={styles.chips}>
        {starters.map((item) => (
          <Chip
            key={item.name}
            icon={Plus}
            label={item.name}
            accessibilityLabel={t('list.addNamed', { name: item.name })}
            onPress={() => addItem(item)}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" align="center" style={styles.hint}>
        {t('listEntry.pasteHint')}
      </Text>
      <Button
        variant="text"
        size="small"
        icon={QrCode}
        label={t('checkout.importReceipt')}
        onPress={() => router.push('/receipt/scan')}
      />
    </EmptyState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  hint: { paddingTop: spacing.sm },
}));
