import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useProductLinkActions } from '@/hooks/useProductLinks';
import type { PurchaseItem } from '@/types/api';

import { LinkSheet } from './LinkSheet';

/** Returns one link for each store code, since a product can fill several lines. */
function getSuggestedLinks(items: PurchaseItem[]) {
  const links = items.flatMap(({ receiptLine }) =>
    receiptLine?.suggestion
      ? [{ ...receiptLine.suggestion, storeCode: receiptLine.storeCode }]
      : [],
  );
  return [...new Map(links.map((link) => [link.storeCode, link])).values()];
}

function applySuggestion(item: PurchaseItem, acceptedCodes: string[]): PurchaseItem {
  const line = item.receiptLine;
  if (!line?.suggestion || !acceptedCodes.includes(line.storeCode)) return item;
  return { ...item, receiptLine: { ...line, link: line.suggestion, suggestion: null } };
}

/** The link actions of a receipt, saved or in preview. Render `items` and `linkSheet`. */
export function useReceiptLinks(
  cnpj: string | null,
  serverItems: PurchaseItem[],
  /** Further actions on an item, which its sheet shows along with the link. */
  ItemActions?: ComponentType<{ item: PurchaseItem; onClose: () => void }>,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { saveLinks } = useProductLinkActions();
  const [editedItem, setEditedItem] = useState<PurchaseItem | null>(null);
  // Shown as linked while the request is in flight. A failure brings the suggestion back.
  const [acceptedCodes, setAcceptedCodes] = useState<string[]>([]);
  const items = serverItems.map((item) => applySuggestion(item, acceptedCodes));
  const closeSheet = () => setEditedItem(null);

  async function acceptSuggestions(acceptedItems: PurchaseItem[]) {
    if (cnpj === null) return;
    triggerHaptic('tick');
    const links = getSuggestedLinks(acceptedItems);
    const storeCodes = links.map(({ storeCode }) => storeCode);
    setAcceptedCodes((codes) => [...codes, ...storeCodes]);
    const result = await saveLinks({ cnpj, links });
    setAcceptedCodes((codes) => codes.filter((code) => !storeCodes.includes(code)));
    if (result.ok)
      showToast({ message: t('productLink.saved', { count: links.length }), tone: 'good' });
    else showToast({ message: getErrorMessage(result.code), tone: 'error' });
  }

  return {
    items,
    isAccepting: acceptedCodes.length > 0,
    editLink: (item: PurchaseItem) => setEditedItem(item),
    suggestionCount: getSuggestedLinks(items).length,
    acceptSuggestion: (item: PurchaseItem) => void acceptSuggestions([item]),
    acceptAllSuggestions: () => void acceptSuggestions(items),
    linkSheet: cnpj !== null && editedItem?.receiptLine && (
      <LinkSheet
        cnpj={cnpj}
        line={editedItem.receiptLine}
        purchasedMeasure={editedItem}
        onClose={closeSheet}
        actions={ItemActions && <ItemActions item={editedItem} onClose={closeSheet} />}
      />
    ),
  };
}
