import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { formatMeasure } from '@/domain/quantity';
import { useListItems } from '@/hooks/useList';

/** Says how much of a product is already on the list or in the cart. */
export function ListStatusPills({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const items = useListItems().filter((item) => item.barcode === barcode);

  return items.map((item) => (
    <Pill
      key={item.id}
      tone="brand"
      icon={item.inCart ? ShoppingCart : ListChecks}
      label={t(item.inCart ? 'product.inCart' : 'product.onList', { measure: formatMeasure(item) })}
    />
  ));
}
