import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useDeletionToast } from '@/components/ui/feedback/useDeletionToast';
import { formatMeasure, getPricingUnit, MAX_QUANTITY, QUANTITY_STEPS } from '@/domain/quantity';
import { adjustStockQuantity } from '@/domain/stock';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { useStockActions } from '@/hooks/useStock';
import type { StockItem } from '@/types/api';

/** What the shopper can do with one stock item, each with its feedback. */
export function useStockItemActions(item: StockItem) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showDeletionToast = useDeletionToast();
  const getErrorMessage = useErrorMessage();
  const list = useListActions();
  const stock = useStockActions();
  const { id, name, barcode, quantity, unit } = item;

  function addToList() {
    const result = list.addItem({ name, barcode, unit: getPricingUnit(unit) });
    if (!result.ok) return showToast({ tone: 'error', message: getErrorMessage(result.code) });
    showToast({ message: t('product.addedToList', { name }), onUndo: result.undo });
  }

  function stepQuantity(direction: 1 | -1) {
    const delta = QUANTITY_STEPS[unit] * direction;
    triggerHaptic('tick');
    stock.adjustItem(id, String(delta));
    if (Number(quantity) + delta > Number(MAX_QUANTITY)) {
      showToast({ tone: 'warning', message: t('fields.quantityError.tooLarge') });
    } else if (Number(quantity) + delta <= 0) {
      // The "ran out" section may be scrolled out of view.
      const action = { label: t('stock.addToList'), onPress: addToList };
      showToast({ tone: 'warning', message: t('stock.ranOut', { name }), action });
    } else {
      const nextQuantity = adjustStockQuantity(quantity, String(delta));
      AccessibilityInfo.announceForAccessibility(formatMeasure({ quantity: nextQuantity, unit }));
    }
  }

  function deleteItem() {
    showDeletionToast(t('stock.deleted', { name }), stock.deleteItem(id));
  }

  return { addToList, stepQuantity, deleteItem };
}
