import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { itemNameFieldSchema } from '@/components/ui/fields/fieldSchemas';
import { findQuantityLimitError } from '@/domain/entryLimits';
import { parseListEntry } from '@/domain/listEntry';
import { capitalizeName } from '@/domain/names';
import { formatMeasure } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStockActions } from '@/hooks/useStock';
import type { StockItemInput } from '@/stores/stockActions';

/** The state of the field that both searches and adds. Refused text stays, with the reason. */
export function useStockEntry() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { addItem, getItems } = useStockActions();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });
  const typedEntry = parseListEntry(text);

  function addEntry(entry: StockItemInput) {
    const nameError = itemNameFieldSchema.safeParse(entry.name).error?.issues[0]?.message;
    if (nameError) return setField({ text, error: nameError });
    const limitError = findQuantityLimitError(entry.name);
    if (limitError) return setField({ text, error: t(`fields.quantityError.${limitError}`) });

    const name = capitalizeName(entry.name);
    const result = addItem({ ...entry, name });
    if (!result.ok) return setField({ text, error: getErrorMessage(result.code) });

    const mergedItem = result.isMerged && getItems().find(({ id }) => id === result.itemId);
    const message = mergedItem
      ? t('stock.merged', { name: mergedItem.name, measure: formatMeasure(mergedItem) })
      : t('stock.added', { name });
    triggerHaptic('tick');
    showToast({ message, onUndo: result.undo });
    setField({ text: '' });
  }

  return {
    text,
    error,
    typedEntry,
    addEntry,
    changeText: (nextText: string) => setField({ text: nextText }),
    submitField: () => addEntry(typedEntry),
  };
}
