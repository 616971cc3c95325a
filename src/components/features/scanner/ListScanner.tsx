import { useTranslation } from 'react-i18next';

import { useListActions, useListItems } from '@/hooks/useList';

import { ContinuousScanner } from './ContinuousScanner';
import { ListConfirmation } from './ListConfirmation';

export function ListScanner() {
  const { t } = useTranslation();
  const list = useListActions();
  const items = useListItems();

  return (
    <ContinuousScanner
      title={t('scanner.listTitle')}
      collection={list}
      items={items}
      renderConfirmation={(scan) => <ListConfirmation {...scan} />}
    />
  );
}
