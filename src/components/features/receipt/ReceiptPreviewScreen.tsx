import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { AcceptSuggestionsCard } from '@/components/features/product-link/AcceptSuggestionsCard';
import { useReceiptLinks } from '@/components/features/product-link/useReceiptLinks';
import { DiscountSummary } from '@/components/features/purchase/DiscountSummary';
import { PurchaseItemList } from '@/components/features/purchase/PurchaseItemList';
import { TotalLine } from '@/components/features/purchase/TotalLine';
import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import type { ReceiptPreview } from '@/types/api';

import { ReceiptStoreCard } from './ReceiptStoreCard';
import { SaveOptions } from './SaveOptions';
import { useSaveChoices } from './useSaveChoices';
import { useSaveReceipt } from './useSaveReceipt';

interface ReceiptPreviewScreenProps {
  preview: ReceiptPreview;
  isSaving: boolean;
}

export function ReceiptPreviewScreen({ preview, isSaving }: ReceiptPreviewScreenProps) {
  const { t } = useTranslation();
  const links = useReceiptLinks(preview.store.cnpj, preview.items);
  const choices = useSaveChoices(preview);
  const saveReceipt = useSaveReceipt(preview);

  // The choices come before the lines, where a long receipt cannot push them out of sight.
  const summary = (
    <>
      <ReceiptStoreCard preview={preview} />
      {preview.isOutsideWindow && (
        <Banner
          tone="warning"
          icon={History}
          title={t('receipt.outsideWindow.title')}
          message={t('receipt.outsideWindow.message')}
        />
      )}
      <AcceptSuggestionsCard count={links.suggestionCount} onPress={links.acceptAllSuggestions} />
      <SaveOptions preview={preview} choices={choices} />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('receipt.previewTitle')} />}
      footer={
        <>
          <TotalLine label={t('purchase.totalPaid')} amount={preview.total} />
          <Button
            icon={Check}
            label={t('common.save')}
            // A save that overtook a link would leave that line out of the stock.
            loading={isSaving || links.isAccepting}
            onPress={() => saveReceipt(choices.options)}
          />
        </>
      }
    >
      <PurchaseItemList
        items={links.items}
        header={summary}
        footer={<DiscountSummary total={preview.total} discount={preview.discount} />}
        onSelect={links.editLink}
        onAcceptSuggestion={links.acceptSuggestion}
      />
      {links.linkSheet}
    </Screen>
  );
}
