import Info from 'lucide-react-native/icons/info';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/feedback/Banner';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import type { Comparison } from '@/types/api';

/** A receipt's legal name would fill the screen in the title size. */
const MAX_TITLE_LENGTH = 22;

function getNoRankingReason(storeCount: number) {
  if (storeCount === 0) return 'noPrices';
  return storeCount === 1 ? 'oneStore' : 'nothingInCommon';
}

/** Names the cheapest store, or says why there is none. */
export function Verdict({ comparison: { ranking, stores } }: { comparison: Comparison }) {
  const { t } = useTranslation();
  if (ranking === null) {
    const reason = getNoRankingReason(stores.length);
    return (
      <Banner
        tone="accent"
        icon={Info}
        title={t(`comparison.noRanking.${reason}.title`)}
        message={t(`comparison.noRanking.${reason}.message`)}
      />
    );
  }

  const isTie = ranking.cheapestStoreIds.length > 1;
  const storeNames = stores
    .filter(({ store }) => ranking.cheapestStoreIds.includes(store.id))
    .map(({ store }) => store.name)
    .join('\n');
  return (
    <>
      <Card variant="main" tone="brand">
        <View accessible style={styles.texts}>
          <Text variant="label" tone="brand">
            {t(isTie ? 'comparison.tie' : 'comparison.cheapest')}
          </Text>
          <Text variant={storeNames.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}>
            {storeNames}
          </Text>
          <Text tone="secondary">
            {t(isTie ? 'comparison.sameTotal' : 'comparison.lead', {
              amount: formatMoney(ranking.lead),
              count: ranking.commonItemCount,
            })}
          </Text>
          {ranking.isStale && (
            <Text variant="chip" tone="warning">
              {t('comparison.staleRanking')}
            </Text>
          )}
        </View>
      </Card>
      {Number(ranking.splitSaving) > 0 && (
        <Banner
          tone="accent"
          icon={PiggyBank}
          title={t('comparison.splitTitle', { amount: formatMoney(ranking.splitSaving) })}
          message={t('comparison.splitMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
