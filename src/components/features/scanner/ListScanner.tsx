import { useTranslation } from 'react-i18next';

import { type ListAddition, useAddListItem } from '@/components/features/product/useAddListItem';
import { useListActions } from '@/hooks/useList';

import { ContinuousScanner } from './ContinuousScanner';
import { ListConfirmation } from './ListConfirmation';
import { useLastAddition } from './useLastAddition';

export function ListScanner() {
  const { t } = useTranslation();
  const list = useListActions();
  const { addition, key, showAddition, clearAddition } = useLastAddition<ListAddition>();
  const addListItem = useAddListItem(showAddition);

  return (
    <ContinuousScanner title={t('scanner.listTitle')} collection={list} onNamed={addListItem}>
      {addition && <ListConfirmation key={key} addition={addition} onUndone={clearAddition} />}
    </ContinuousScanner>
  );
}
