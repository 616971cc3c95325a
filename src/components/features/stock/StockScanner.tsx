import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import type { ItemDraft } from '@/components/features/product/itemDraft';
import { ContinuousScanner } from '@/components/features/scanner/ContinuousScanner';
import { ScanConfirmation } from '@/components/features/scanner/ScanConfirmation';
import { useLastAddition } from '@/components/features/scanner/useLastAddition';
import { useToast } from '@/components/ui/feedback/Toast';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useStockActions } from '@/hooks/useStock';

import { useAddStockItem } from './useAddStockItem';

interface StockAddition {
  message: string;
  barcode: string | null;
  undo: () => void;
}

export function StockScanner() {
  const { t } = useTranslation();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const stock = useStockActions();
  const addStockItem = useAddStockItem();
  const { addition, key, showAddition, clearAddition } = useLastAddition<StockAddition>();

  function addScan({ name, barcode }: ItemDraft) {
    const result = addStockItem({ name, barcode });
    if (result.ok) showAddition({ ...result, barcode });
    else showToast({ tone: 'error', message: result.message });
  }

  function undoAddition() {
    addition?.undo();
    clearAddition();
  }

  return (
    <ContinuousScanner
      title={t('stock.add')}
      collection={stock}
      onNamed={(draft) => requireSignIn(() => addScan(draft))}
    >
      {addition && (
        <ScanConfirmation
          key={key}
          icon={PackagePlus}
          message={addition.message}
          barcode={addition.barcode}
          onUndo={undoAddition}
        />
      )}
    </ContinuousScanner>
  );
}
