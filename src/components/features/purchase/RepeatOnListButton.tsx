import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { isSameProduct } from '@/domain/names';
import { formatMeasure } from '@/domain/quantity';
import { getRepeatedItems } from '@/domain/repeatedItems';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePurchaseActions } from '@/hooks/usePurchase';
import type { Purchase } from '@/types/api';

export function RepeatOnListButton({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { repeatOnList } = usePurchaseActions();
  const [result, setResult] = useState<ReturnType<typeof repeatOnList> | null>(null);
  const refusedInputs = result?.refusedInputs ?? [];
  const addedItems = (result ? getRepeatedItems(purchase.items) : []).filter(
    (item) => !refusedInputs.some((input) => isSameProduct({ barcode: null, ...input }, item)),
  );

  function repeatPurchase() {
    triggerHaptic('success');
    setResult(repeatOnList(purchase));
  }

  function undoRepeat() {
    result?.undo();
    setResult(null);
  }

  function openList() {
    setResult(null);
    router.dismissTo('/');
  }

  return (
    <>
      <Button label={t('purchase.repeat')} icon={ListPlus} onPress={repeatPurchase} />
      {result && (
        <Sheet
          visible
          title={t('purchase.repeatedTitle', { count: result.addedCount })}
          onClose={() => setResult(null)}
          footer={
            <>
              <Button label={t('purchase.viewList')} onPress={openList} />
              <Button variant="secondary" label={t('common.undo')} onPress={undoRepeat} />
            </>
          }
        >
          {result.refusalCode !== null && (
            <Banner
              tone="warning"
              icon={CircleAlert}
              title={t('purchase.refusedTitle', { count: refusedInputs.length })}
              message={getErrorMessage(result.refusalCode)}
            />
          )}
          <Footnote icon={Info} text={t('purchase.repeatedMessage')} />
          {addedItems.length > 0 && (
            <RowGroup>
              {addedItems.map((item, index) => (
                <ValueRow key={index} label={item.name} value={formatMeasure(item)} />
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
