import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { findQuantityLimitError } from '@/domain/entryLimits';
import type { ListEntry } from '@/domain/listEntry';
import { formatEntry } from '@/domain/listText';
import { MAX_ITEM_NAME_LENGTH } from '@/domain/names';
import { formatMeasure } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import type { ListItemInput } from '@/stores/listActions';

import { parseEntries } from './parseEntries';

const QUOTED_LINE_LENGTH = 20;

/** The state of the List's add field. Text that cannot be added stays in the field, with the reason. */
export function useQuickEntry() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { addItem, addItems } = useListActions();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });

  function addEntry(entry: ListItemInput & ListEntry) {
    const result = addItem(entry);
    if (!result.ok) return setField({ text, error: getErrorMessage(result.code) });
    const message = result.isMerged
      ? t('list.merged', { name: entry.name })
      : t('listEntry.added', { name: entry.name, measure: formatMeasure(entry) });
    triggerHaptic('tick');
    showToast({ message, onUndo: result.undo });
    setField({ text: '' });
  }

  function addEntries(entries: ListEntry[]) {
    const { addedCount, refusedInputs, refusalCode, undo } = addItems(entries);
    if (addedCount > 0)
      showToast({ message: t('listEntry.pasted', { count: addedCount }), onUndo: undo });
    if (refusalCode === null) return setField({ text: '' });
    const refusedEntries = entries.filter((entry) => refusedInputs.includes(entry));
    setField({
      text: refusedEntries.map(formatEntry).join('\n'),
      error: getErrorMessage(refusalCode),
    });
  }

  function submitText(submittedText: string) {
    const entries = parseEntries(submittedText);
    const longName = entries.find(({ name }) => name.length > MAX_ITEM_NAME_LENGTH)?.name;
    const limitError = entries.map(({ name }) => findQuantityLimitError(name)).find(Boolean);
    const [firstEntry] = entries;

    if (firstEntry === undefined) {
      setField({ text: submittedText, error: t('fields.nameError.empty') });
    } else if (longName !== undefined) {
      const start = longName.slice(0, QUOTED_LINE_LENGTH);
      setField({
        text: submittedText,
        error: t('listEntry.pastedLineTooLong', { start, maxLength: MAX_ITEM_NAME_LENGTH }),
      });
    } else if (limitError) {
      setField({ text: submittedText, error: t(`fields.quantityError.${limitError}`) });
    } else if (entries.length === 1) {
      addEntry(firstEntry);
    } else {
      addEntries(entries);
    }
  }

  function changeText(nextText: string) {
    // Return submits, so new line breaks can only have been pasted.
    if (countLines(nextText) > countLines(text)) submitText(nextText);
    else setField({ text: nextText });
  }

  return { text, error, changeText, addEntry, submitField: () => submitText(text) };
}

function countLines(text: string): number {
  return text.trim().split(/[\r\n]+/).length;
}
