import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { useListItems } from '@/hooks/useList';

import { AttachOffer } from './AttachOffer';
import type { ItemDraft } from './itemDraft';
import { useAttachOffer } from './useAttachOffer';

/** Offers a typed list item for the product, unless the product already has a row of its own. */
export function ProductAttachOffer({ draft }: { draft: ItemDraft }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const offer = useAttachOffer(draft);
  const isListed = useListItems().some((item) => item.barcode === draft.barcode);
  if (offer === null || isListed) return null;

  const message = t('product.attach.done', { typedName: offer.itemName, name: draft.name });
  return (
    <AttachOffer
      itemName={offer.itemName}
      onAccept={() => showToast({ message, onUndo: offer.accept() })}
      onDecline={offer.decline}
    />
  );
}
