import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/layout/Section';
import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import type { Store } from '@/types/api';

import { NewStoreSheet } from './NewStoreSheet';

/** More stores than this would push the cart off the screen. */
const COLLAPSED_STORE_COUNT = 5;

type StorePickerProps = {
  stores: Store[];
  selectedStoreId: string | undefined;
  onSelect: (storeId: string) => void;
};

export function StorePicker({ stores, selectedStoreId, onSelect }: StorePickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreatingStore, setIsCreatingStore] = useState(false);
  const visibleStores = stores.filter(
    (store, index) => isExpanded || index < COLLAPSED_STORE_COUNT || store.id === selectedStoreId,
  );

  return (
    <Section title={t('checkout.storeSection')}>
      <RowGroup>
        {visibleStores.map((store) => (
          <ChoiceRow
            key={store.id}
            icon={StoreIcon}
            iconTone={store.id === selectedStoreId ? 'brand' : 'accent'}
            title={store.name}
            subtitle={store.city ?? undefined}
            selected={store.id === selectedStoreId}
            onPress={() => onSelect(store.id)}
          />
        ))}
        {visibleStores.length < stores.length && (
          <Row
            icon={ChevronDown}
            iconTone="neutral"
            title={t('checkout.showAllStores', { count: stores.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Row
          icon={Plus}
          iconTone="neutral"
          title={t('checkout.newStore.title')}
          onPress={() => setIsCreatingStore(true)}
        />
      </RowGroup>
      <NewStoreSheet
        visible={isCreatingStore}
        onCreated={onSelect}
        onClose={() => setIsCreatingStore(false)}
      />
    </Section>
  );
}
