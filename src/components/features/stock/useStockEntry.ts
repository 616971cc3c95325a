import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { itemNameFieldSchema } from '@/components/ui/fields/fieldSchemas';
import { findQuantityLimitError } from '@/domain/entryLimits';
import { parseListEntry } from '@/domain/listEntry';

import { type StockEntry, useAddStockItem } from './useAddStockItem';

/** The state of the field that both searches and adds. Refused text stays, with the reason. */
export function useStockEntry() {
  const { t } = useTranslation();
  const showToast = useToast();
  const addStockItem = useAddStockItem();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });
  const typedEntry = parseListEntry(text);

  function addEntry(entry: StockEntry) {
    const nameError = itemNameFieldSchema.safeParse(entry.name).error?.issues[0]?.message;
    if (nameError) return setField({ text, error: nameError });
    const limitError = findQuantityLimitError(entry.name);
    if (limitError) return setField({ text, error: t(`fields.quantityError.${limitError}`) });
    const result = addStockItem(entry);
    if (!result.ok) return setField({ text, error: result.message });
    triggerHaptic('tick');
    showToast({ message: result.message, onUndo: result.undo });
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
