import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptSuggestionsCard } from '@/components/features/product-link/AcceptSuggestionsCard';
import { useReceiptLinks } from '@/components/features/product-link/useReceiptLinks';
import { Banner } from '@/components/ui/feedback/Banner';
import { Footnote } from '@/components/ui/Footnote';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { Purchase, PurchaseItem } from '@/types/api';

import { DiscountSummary } from './DiscountSummary';
import { PurchaseItemActions } from './PurchaseItemActions';
import { PurchaseItemList } from './PurchaseItemList';
import { PurchaseSummaryCard } from './PurchaseSummaryCard';

type PurchaseContentProps = { purchase: Purchase; isPending: boolean };

export function PurchaseContent({ purchase, isPending }: PurchaseContentProps) {
  const { t } = useTranslation();
  const [selectedItem, setSelectedItem] = useState<PurchaseItem | null>(null);
  const links = useReceiptLinks(purchase.store.cnpj, purchase.items, PurchaseItemActions);
  const closeSheet = () => setSelectedItem(null);

  return (
    <>
      <PurchaseItemList
        items={links.items}
        header={
          <>
            <FadeIn>
              <PurchaseSummaryCard purchase={purchase} isPending={isPending} />
            </FadeIn>
            {purchase.skippedItemCount > 0 && (
              <Banner
                tone="warning"
                icon={Smartphone}
                title={t('purchase.leftOutTitle', { count: purchase.skippedItemCount })}
                message={t('purchase.skippedMessage', { count: purchase.skippedItemCount })}
              />
            )}
            <AcceptSuggestionsCard
              count={links.suggestionCount}
              onPress={links.acceptAllSuggestions}
            />
          </>
        }
        footer={
          <>
            <DiscountSummary total={purchase.total} discount={purchase.discount} />
            <Footnote icon={Info} text={t(`purchase.itemHint.${purchase.source}`)} />
          </>
        }
        onSelect={purchase.source === 'receipt' ? links.editLink : setSelectedItem}
        onAcceptSuggestion={links.acceptSuggestion}
      />
      {selectedItem && (
        <Sheet visible title={selectedItem.name} onClose={closeSheet}>
          <PurchaseItemActions item={selectedItem} onClose={closeSheet} />
        </Sheet>
      )}
      {links.linkSheet}
    </>
  );
}
