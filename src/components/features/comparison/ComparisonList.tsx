import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/feedback/Banner';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Section } from '@/components/ui/layout/Section';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { Comparison } from '@/types/api';

import { ItemPricesCard } from './ItemPricesCard';
import { StoreTotals } from './StoreTotals';
import { Verdict } from './Verdict';

type ComparisonListProps = {
  comparison: Comparison;
  /** The last refresh failed, so this is the saved copy. */
  isOutdated: boolean;
  onRefresh: () => Promise<void>;
};

export function ComparisonList({ comparison, isOutdated, onRefresh }: ComparisonListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = { paddingHorizontal: spacing.lg, paddingBottom: useBottomClearance() };

  return (
    <FlashList
      data={comparison.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemPricesCard item={item} stores={comparison.stores} />}
      ListHeaderComponent={
        <FadeIn style={styles.header}>
          {isOutdated && (
            <Banner
              tone="warning"
              icon={CloudOff}
              title={t('comparison.notRefreshed')}
              message={t('comparison.cachedMessage')}
              action={{ label: t('common.retry'), onPress: onRefresh }}
            />
          )}
          <Verdict comparison={comparison} />
          <StoreTotals comparison={comparison} />
          <Section title={t('comparison.itemByItem')} />
        </FadeIn>
      }
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
