import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { isSameProduct } from '@/domain/names';
import { useListItems } from '@/hooks/useList';
import type { StockItem } from '@/types/api';

/** Puts an item that ran out on the list, or says that it is already there. */
export function RestockPill({ item, onPress }: { item: StockItem; onPress: () => void }) {
  const { t } = useTranslation();
  const isListed = useListItems().some((listItem) => isSameProduct(listItem, item));
  if (isListed) return <Pill icon={Check} label={t('stock.onList')} />;

  return (
    <Pill
      tone="brand"
      icon={ListPlus}
      label={t('stock.addToList')}
      accessibilityLabel={t('stock.addNamedToList', { name: item.name })}
      onPress={onPress}
    />
  );
}
