import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';

import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { useRefreshControl } from '@/components/ui/layout/useRefreshControl';
import { RowFrame } from '@/components/ui/rows/RowFrame';
import { useHistory } from '@/hooks/useHistory';

import { HistoryFooter } from './HistoryFooter';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { buildHistoryRows, type HistoryRow } from './historyRows';
import { MonthHeading } from './MonthHeading';
import { ProBanner } from './ProBanner';
import { PurchaseRow } from './PurchaseRow';
import { useHistoryFilters } from './useHistoryFilters';

function renderRow({ item: row, index }: ListRenderItemInfo<HistoryRow>) {
  if (row.type === 'month')
    return <MonthHeading month={row.month} total={row.total} isFirst={index === 0} />;
  return (
    <RowFrame isFirst={row.isFirst} isLast={row.isLast}>
      <PurchaseRow purchase={row.purchase} />
    </RowFrame>
  );
}

export function HistoryList() {
  const { filters } = useHistoryFilters();
  const history = useHistory(filters);
  const rows = useMemo(() => buildHistoryRows(history.months), [history.months]);
  const refreshControl = useRefreshControl(history.refresh);
  const contentPadding = useContentPadding();

  if (rows.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <HistoryPlaceholder history={history} />
        {history.hiddenCount > 0 && <ProBanner hiddenCount={history.hiddenCount} />}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      // Other filters are another list, which starts at its top.
      key={JSON.stringify(filters)}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new purchase appears at the top, instead of just above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={history.fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
      ListFooterComponent={<HistoryFooter history={history} />}
    />
  );
}
