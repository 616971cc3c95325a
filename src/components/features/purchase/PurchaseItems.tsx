import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Purchase } from '@/types/api';

import { PurchaseItemRow } from './PurchaseItemRow';
import { PurchaseItemSheet } from './PurchaseItemSheet';

export function PurchaseItems({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = purchase.items.find(({ id }) => id === selectedItemId);

  return (
    <Section title={t('common.itemCount', { count: purchase.items.length })}>
      <RowGroup>
        {purchase.items.map((item) => (
          <PurchaseItemRow key={item.id} item={item} onSelect={setSelectedItemId} />
        ))}
      </RowGroup>
      <Footnote icon={Info} text={t('purchase.itemHint')} />
      {selectedItem && (
        <PurchaseItemSheet item={selectedItem} onClose={() => setSelectedItemId(null)} />
      )}
    </Section>
  );
}
