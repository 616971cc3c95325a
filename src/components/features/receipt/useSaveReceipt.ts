import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { usePurchaseActions } from '@/hooks/usePurchase';
import { useReceiptImportActions } from '@/hooks/useReceiptImport';
import type { ListItem, ReceiptPreview, ReceiptSaveOptions } from '@/types/api';

/** Returns a function that saves the preview and opens its purchase, or History if it is hidden. */
export function useSaveReceipt(
  preview: ReceiptPreview,
): (options: ReceiptSaveOptions) => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { save } = useReceiptImportActions();
  const { deletePurchase } = usePurchaseActions();
  const list = useListActions();

  function openPurchase(purchaseId: string) {
    if (!router.canDismiss()) return router.replace(`/purchase/${purchaseId}`);
    // Checkout may be underneath, with a cart that this receipt has just settled.
    router.dismissAll();
    router.push(`/purchase/${purchaseId}`);
  }

  function undoImport(purchaseId: string, removedItems: ListItem[]) {
    const purchase = { id: purchaseId, items: preview.items, keptStockUpdates: [] };
    deletePurchase(purchase, { revertStock: true });
    list.addItems(removedItems);
    showToast({ tone: 'good', message: t('receipt.outsideWindow.undone') });
  }

  return async (options) => {
    const removedItems = list
      .getItems()
      .filter(({ id }) => options.removeListItemIds?.includes(id));
    const result = await save(options);
    triggerHaptic(result.ok ? 'success' : 'error');
    if (!result.ok) return showToast({ tone: 'error', message: getErrorMessage(result.code) });

    const { purchaseId, isOutsideWindow } = result;
    if (isOutsideWindow) {
      // A hidden purchase has no screen to delete it from. `onUndo` would end with the preview.
      const action = {
        label: t('common.undo'),
        onPress: () => undoImport(purchaseId, removedItems),
      };
      showToast({ tone: 'good', message: t('receipt.outsideWindow.saved'), action });
      if (navigation.isFocused()) router.dismissTo('/history');
    } else {
      showToast({ tone: 'good', message: t('receipt.saved') });
      if (navigation.isFocused()) openPurchase(purchaseId);
    }
  };
}
