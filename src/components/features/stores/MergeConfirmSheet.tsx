import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/layout/Section';
import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import type { Store } from '@/types/api';

type MergeConfirmSheetProps = {
  stores: [Store, Store];
  onConfirm: (source: Store, target: Store) => void;
  onClose: () => void;
};

export function MergeConfirmSheet({ stores, onConfirm, onClose }: MergeConfirmSheetProps) {
  const { t } = useTranslation();
  const [first, second] = stores;
  // A store without a CNPJ has the name that the shopper typed, rather than a legal name.
  const [target, setTarget] = useState(first.cnpj === null ? first : second);

  return (
    <ConfirmSheet
      visible
      title={t('stores.mergeTitle')}
      message={t('stores.mergeMessage')}
      confirmLabel={t('stores.mergeTitle')}
      onConfirm={() => onConfirm(target.id === first.id ? second : first, target)}
      onClose={onClose}
    >
      <Section title={t('stores.keepName')}>
        <RowGroup>
          {stores.map((store) => (
            <ChoiceRow
              key={store.id}
              title={store.name}
              subtitle={store.city ?? undefined}
              selected={store.id === target.id}
              onPress={() => setTarget(store)}
            />
          ))}
        </RowGroup>
      </Section>
    </ConfirmSheet>
  );
}
