import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/Toast';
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

/** The link actions of a receipt, saved or in preview. Render `linkSheet` in the screen. */
export function useReceiptLinks(
  cnpj: string | null,
  items: PurchaseItem[],
  /** Further actions on an item, which its sheet shows along with the link. */
  ItemActions?: ComponentType<{ item: PurchaseItem; onClose: () => void }>,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { saveLinks } = useProductLinkActions();
  const [editedItem, editLink] = useState<PurchaseItem | null>(null);
  const closeSheet = () => editLink(null);

  async function acceptSuggestions(acceptedItems: PurchaseItem[]) {
    if (cnpj === null) return;
    triggerHaptic('tick');
    const links = getSuggestedLinks(acceptedItems);
    const result = await saveLinks({ cnpj, links });
    if (result.ok)
      showToast({ message: t('productLink.saved', { count: links.length }), tone: 'good' });
    else showToast({ message: getErrorMessage(result.code), tone: 'error' });
  }

  return {
    editLink,
    suggestionCount: getSuggestedLinks(items).length,
    acceptSuggestion: (item: PurchaseItem) => void acceptSuggestions([item]),
    acceptAllSuggestions: () => void acceptSuggestions(items),
    linkSheet: cnpj !== null && editedItem?.receiptLine && (
      <LinkSheet
        cnpj={cnpj}
        line={editedItem.receiptLine}
        bought={editedItem}
        onClose={closeSheet}
        actions={ItemActions && <ItemActions item={editedItem} onClose={closeSheet} />}
      />
    ),
  };
}
