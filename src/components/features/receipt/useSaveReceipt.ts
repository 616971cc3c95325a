import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useReceiptImportActions } from '@/hooks/useReceiptImport';
import type { ReceiptSaveOptions } from '@/types/api';

/** Returns a function that saves the preview and opens its purchase, or History if it is hidden. */
export function useSaveReceipt(): (options: ReceiptSaveOptions) => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { save } = useReceiptImportActions();

  function openPurchase(purchaseId: string) {
    if (!router.canDismiss()) return router.replace(`/purchase/${purchaseId}`);
    // Checkout may be underneath, with a cart that this receipt has just settled.
    router.dismissAll();
    router.push(`/purchase/${purchaseId}`);
  }

  return async (options) => {
    const result = await save(options);
    triggerHaptic(result.ok ? 'success' : 'error');
    if (!result.ok) return showToast({ tone: 'error', message: getErrorMessage(result.code) });
    const { purchaseId, isOutsideWindow } = result;
    showToast({
      tone: 'good',
      message: t(isOutsideWindow ? 'receipt.outsideWindow.saved' : 'receipt.saved'),
    });
    if (!navigation.isFocused()) return;
    if (isOutsideWindow) router.dismissTo('/history');
    else openPurchase(purchaseId);
  };
}
