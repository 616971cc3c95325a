import StoreIcon from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/layout/Section';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { formatMoney } from '@/domain/money';
import type { Comparison } from '@/types/api';

/** Stores that cannot be ranked are listed apart, so that a partial total never looks cheaper. */
export function StoreTotals({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const { ranking, stores, items } = comparison;
  const rankedStores = stores.filter(({ commonTotal }) => commonTotal !== null);
  const unrankedStores = stores.filter(({ commonTotal }) => commonTotal === null);

  function renderStore(storeTotal: Comparison['stores'][number]) {
    const { store, total, commonTotal, itemCount, staleItemCount } = storeTotal;
    const isCheapest = ranking?.cheapestStoreIds.includes(store.id);
    const coverage = t('comparison.coverage', { itemCount, count: items.length });
    const shownTotal = commonTotal ?? total;
    return (
      <Row
        key={store.id}
        accessible
        icon={isCheapest ? Trophy : StoreIcon}
        iconTone={isCheapest ? 'good' : 'accent'}
        title={store.name}
        subtitle={
          total === shownTotal
            ? coverage
            : t('comparison.coverageWithTotal', { amount: formatMoney(total), coverage })
        }
        badges={
          staleItemCount > 0 && (
            <Pill tone="warning" label={t('comparison.staleCount', { count: staleItemCount })} />
          )
        }
        value={formatMoney(shownTotal)}
      />
    );
  }

  return (
    <>
      {ranking && (
        <Section title={t('comparison.commonTotal', { count: ranking.commonItemCount })}>
          <RowGroup>{rankedStores.map(renderStore)}</RowGroup>
        </Section>
      )}
      {unrankedStores.length > 0 && (
        <Section title={t(ranking ? 'comparison.unranked' : 'comparison.storeTotals')}>
          <RowGroup>{unrankedStores.map(renderStore)}</RowGroup>
        </Section>
      )}
    </>
  );
}
