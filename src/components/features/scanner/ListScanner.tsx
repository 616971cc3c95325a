import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameItemSheet } from '@/components/features/product/NameItemSheet';
import { type ListAddition, useAddListItem } from '@/components/features/product/useAddListItem';
import { useListActions } from '@/hooks/useList';

import { BarcodeScanner } from './BarcodeScanner';
import { LookupProgress } from './LookupProgress';
import { ScanConfirmation } from './ScanConfirmation';
import { useScanQueue } from './useScanQueue';

/** Stays open and adds one item to the list for each scan. */
export function ListScanner() {
  const { t } = useTranslation();
  const { getItems } = useListActions();
  const [addition, setAddition] = useState<ListAddition | null>(null);
  const addListItem = useAddListItem(setAddition);
  const { enqueueScan, isLookingUp, unnamedScan, dismissUnnamedScan } = useScanQueue({
    findKnownName: (barcode) => getItems().find((item) => item.barcode === barcode)?.name,
    onNamed: addListItem,
  });

  function undoAddition() {
    addition?.undo();
    setAddition(null);
  }

  return (
    <>
      <BarcodeScanner
        title={t('scanner.listTitle')}
        isPaused={unnamedScan !== undefined}
        onScan={enqueueScan}
      >
        {isLookingUp && <LookupProgress />}
        {addition && (
          <ScanConfirmation
            icon={ListPlus}
            message={t('product.addedToList', { name: addition.item.name })}
            barcode={addition.item.barcode ?? null}
            onUndo={undoAddition}
          />
        )}
      </BarcodeScanner>
      {unnamedScan && (
        <NameItemSheet
          key={unnamedScan.draft.barcode}
          title={t(`product.missing.${unnamedScan.reason}.title`)}
          message={t(`product.missing.${unnamedScan.reason}.message`)}
          submitLabel={t('product.confirmAdd')}
          onSubmit={(name) => addListItem({ ...unnamedScan.draft, name })}
          onClose={dismissUnnamedScan}
        />
      )}
    </>
  );
}
