import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { spacing } from '@/constants/theme';
import type { HistoryState } from '@/hooks/useHistory';

import { ProBanner } from './ProBanner';
import { RefreshErrorBanner } from './RefreshErrorBanner';

export function HistoryFooter({ history }: { history: HistoryState }) {
  const { t } = useTranslation();
  const { errorCode, hasNextPage, isFetchingNextPage, hiddenCount, fetchNextPage, refresh } =
    history;
  return (
    <View style={styles.footer}>
      {isFetchingNextPage ? (
        <SkeletonRows count={2} />
      ) : (
        <RefreshErrorBanner
          title={t('history.staleTitle')}
          errorCode={errorCode}
          onRetry={hasNextPage ? fetchNextPage : refresh}
        />
      )}
      {!hasNextPage && <ProBanner hiddenCount={hiddenCount} />}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingTop: spacing.md } });
