import Link from 'lucide-react-native/icons/link-2';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachOffer } from '@/components/features/product/AttachOffer';
import { createItemDraft } from '@/components/features/product/itemDraft';
import { useAttachOffer } from '@/components/features/product/useAttachOffer';
import { formatMeasure } from '@/domain/quantity';
import { hasProvisionalName } from '@/domain/scannedItemName';
import { useListActions } from '@/hooks/useList';
import { useCachedProduct } from '@/hooks/useProduct';

import type { ConfirmedScan } from './ContinuousScanner';
import { ScanConfirmation } from './ScanConfirmation';

/** The item is added first and attached on request, so ignoring the offer loses nothing. */
export function ListConfirmation({ item, isMerged, undo, onUndone }: ConfirmedScan) {
  const { t } = useTranslation();
  const { name, barcode } = item;
  const { deleteItem } = useListActions();
  const offer = useAttachOffer({ ...createItemDraft(barcode, useCachedProduct(barcode)), name });
  const [attachment, setAttachment] = useState<{ typedName: string; undo: () => void }>();

  function getMessage() {
    if (attachment) return t('product.attach.done', { typedName: attachment.typedName, name });
    if (!isMerged) return t('product.addedToList', { name });
    return t('scanner.mergedIntoList', { name, measure: formatMeasure(item) });
  }

  return (
    <>
      {offer && !isMerged && !hasProvisionalName(item) && (
        <AttachOffer
          itemName={offer.itemName}
          onAccept={() => {
            deleteItem(item.id);
            setAttachment({ typedName: offer.itemName, undo: offer.accept() });
          }}
          onDecline={offer.decline}
        />
      )}
      <ScanConfirmation
        icon={attachment ? Link : ListPlus}
        message={getMessage()}
        barcode={barcode}
        undo={attachment?.undo ?? undo}
        onUndone={onUndone}
      />
    </>
  );
}
