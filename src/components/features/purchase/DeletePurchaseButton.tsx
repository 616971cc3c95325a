import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/IconButton';
import { useToast } from '@/components/ui/feedback/Toast';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { formatMoney } from '@/domain/money';
import { useGoBack } from '@/hooks/useGoBack';
import { usePurchaseActions } from '@/hooks/usePurchase';
import type { Purchase } from '@/types/api';

export function DeletePurchaseButton({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { deletePurchase } = usePurchaseActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [revertStock, setRevertStock] = useState(true);
  const stockedCount =
    purchase.items.filter((item) => item.stockUpdate?.addedQuantity).length +
    purchase.keptStockUpdates.length;

  function confirmDeletion() {
    setIsConfirming(false);
    goBack();
    deletePurchase(purchase, { revertStock });
    showToast({ message: t('purchase.deleted'), tone: 'good' });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        tone="error"
        accessibilityLabel={t('purchase.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('purchase.deleteTitle')}
        message={t('purchase.deleteMessage', {
          total: formatMoney(purchase.total),
          store: purchase.store.name,
        })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      >
        {stockedCount > 0 && (
          <RowGroup>
            <SwitchRow
              icon={Package}
              iconTone="accent"
              title={t('purchase.revertStock')}
              subtitle={t('purchase.revertStockMessage', { count: stockedCount })}
              checked={revertStock}
              onChange={setRevertStock}
            />
          </RowGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
