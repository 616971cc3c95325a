import { useTranslation } from 'react-i18next';

import { capitalizeName, type ProductIdentity } from '@/domain/names';
import { formatMeasure, type Measure } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStockActions } from '@/hooks/useStock';

export type StockEntry = Pick<ProductIdentity, 'name'> & Partial<ProductIdentity & Measure>;

/** `message` tells the shopper what was added, or why nothing was. */
type AddResult = { ok: true; message: string; undo: () => void } | { ok: false; message: string };

export function useAddStockItem(): (entry: StockEntry) => AddResult {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { addItem, getItems } = useStockActions();

  return (entry) => {
    const name = capitalizeName(entry.name);
    const result = addItem({ ...entry, name });
    if (!result.ok) return { ok: false, message: getErrorMessage(result.code) };
    const mergedItem = result.isMerged && getItems().find(({ id }) => id === result.itemId);
    const message = mergedItem
      ? t('stock.merged', { name: mergedItem.name, measure: formatMeasure(mergedItem) })
      : t('stock.added', { name });
    return { ok: true, message, undo: result.undo };
  };
}
