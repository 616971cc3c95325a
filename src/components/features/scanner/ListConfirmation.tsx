import Link from 'lucide-react-native/icons/link-2';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachOffer } from '@/components/features/product/AttachOffer';
import type { ListAddition } from '@/components/features/product/useAddListItem';
import { useAttachOffer } from '@/components/features/product/useAttachOffer';
import { formatMeasure } from '@/domain/quantity';
import { useListItem } from '@/hooks/useList';

import { ScanConfirmation } from './ScanConfirmation';

interface ListConfirmationProps {
  addition: ListAddition;
  onUndone: () => void;
}

/** The item is added first and attached on request, so ignoring the offer loses nothing. */
export function ListConfirmation({ addition, onUndone }: ListConfirmationProps) {
  const { t } = useTranslation();
  const { name, barcode } = addition.item;
  const listItem = useListItem(addition.itemId);
  const offer = useAttachOffer(addition.item);
  const [attachment, setAttachment] = useState<{ typedName: string; undo: () => void }>();

  function getMessage() {
    if (attachment) return t('product.attach.done', { typedName: attachment.typedName, name });
    if (!addition.isMerged || !listItem) return t('product.addedToList', { name });
    return t('scanner.mergedIntoList', { name, measure: formatMeasure(listItem) });
  }

  function undoScan() {
    (attachment ?? addition).undo();
    onUndone();
  }

  return (
    <>
      {offer && !addition.isMerged && (
        <AttachOffer
          itemName={offer.itemName}
          onAccept={() => {
            addition.undo();
            setAttachment({ typedName: offer.itemName, undo: offer.accept() });
          }}
          onDecline={offer.decline}
        />
      )}
      <ScanConfirmation
        icon={attachment ? Link : ListPlus}
        message={getMessage()}
        barcode={barcode}
        onUndo={undoScan}
      />
    </>
  );
}
