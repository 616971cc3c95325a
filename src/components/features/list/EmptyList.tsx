import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListActions } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';

const STAPLES = ['rice', 'beans', 'milk', 'coffee', 'eggs'] as const;

export function EmptyList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addItem } = useListActions();
  const names = STAPLES.map((staple) => t(`list.staples.${staple}`));

  return (
    <EmptyState icon={ShoppingBasket} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <View style={styles.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            icon={Plus}
            label={name}
            accessibilityLabel={t('list.addNamed', { name })}
            onPress={() => addItem({ name })}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
