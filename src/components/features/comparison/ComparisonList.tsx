import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RefreshErrorBanner } from '@/components/features/history/RefreshErrorBanner';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Section } from '@/components/ui/layout/Section';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import { spacing } from '@/constants/theme';
import type { ErrorCode } from '@/services/errors';
import type { Comparison } from '@/types/api';

import { sortComparableFirst } from './comparisonItems';
import { ItemPricesCard } from './ItemPricesCard';
import { StoreTotals } from './StoreTotals';
import { Verdict } from './Verdict';

type ComparisonListProps = {
  comparison: Comparison;
  /** Set when the last refresh failed, which makes `comparison` the cached copy. */
  errorCode: ErrorCode | null;
  onRefresh: () => Promise<void>;
};

export function ComparisonList({ comparison, errorCode, onRefresh }: ComparisonListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const contentPadding = useContentPadding();

  return (
    <FlashList
      data={sortComparableFirst(comparison.items)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemPricesCard item={item} stores={comparison.stores} />}
      ListHeaderComponent={
        <FadeIn style={styles.header}>
          <RefreshErrorBanner
            title={t('comparison.staleTitle')}
            errorCode={errorCode}
            onRetry={onRefresh}
          />
          <Verdict comparison={comparison} />
          <StoreTotals comparison={comparison} />
          <Section title={t('comparison.itemByItem')} />
        </FadeIn>
      }
      // A refresh can reorder the items, which must not scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
