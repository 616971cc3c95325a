import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/layout/Divider';
import { Text } from '@/components/ui/Text';
import { getUnitLabel } from '@/domain/quantity';
import type { PriceHistory } from '@/types/api';

import { PriceChart } from './PriceChart';
import { StorePriceLine } from './StorePriceLine';

export function PriceHistoryContent({ history }: { history: PriceHistory }) {
  const { t } = useTranslation();
  const { unit, stores, months } = history;
  if (stores.length === 0) return <Text tone="muted">{t('prices.empty')}</Text>;

  return (
    <>
      {unit !== 'un' && (
        <Text variant="caption" tone="muted">
          {t('prices.perUnit', { unit: getUnitLabel(unit) })}
        </Text>
      )}
      {months.length > 1 ? (
        <PriceChart months={months} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('prices.chartPending')}
        </Text>
      )}
      <Divider />
      {stores.map(({ store, latestPrice, ...price }) => (
        <StorePriceLine
          key={store.id}
          storeName={store.name}
          price={{ ...price, amount: latestPrice }}
        />
      ))}
    </>
  );
}
