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
export function StoreTotals({
  comparison: { ranking, stores, items },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const rankedStores = stores.filter(({ commonTotal }) => commonTotal !== null);
  const unrankedStores = stores.filter(({ commonTotal }) => commonTotal === null);

  function renderStore({
    store,
    total,
    commonTotal,
    itemCount,
    staleItemCount,
  }: Comparison['stores'][number]) {
    const isCheapest = ranking?.cheapestStoreIds.includes(store.id);
    const coverage = { amount: formatMoney(total), itemCount, listCount: items.length };
    return (
      <Row
        key={store.id}
        accessible
        icon={isCheapest ? Trophy : StoreIcon}
        iconTone={isCheapest ? 'good' : 'accent'}
        title={store.name}
        subtitle={t(
          commonTotal === null ? 'comparison.coverage' : 'comparison.coverageWithTotal',
          coverage,
        )}
        badges={
          staleItemCount > 0 && (
            <Pill tone="warning" label={t('comparison.staleCount', { count: staleItemCount })} />
          )
        }
        value={formatMoney(commonTotal ?? total)}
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
