import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/feedback/Banner';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { HistoryState } from '@/hooks/useHistory';

import { ProBanner } from './ProBanner';

export function HistoryFooter({ history }: { history: HistoryState }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { errorCode, hasNextPage, isFetchingNextPage, hiddenCount, fetchNextPage, refresh } =
    history;
  return (
    <View style={styles.footer}>
      {isFetchingNextPage && <SkeletonRows count={2} />}
      {errorCode !== null && !isFetchingNextPage && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('history.staleTitle')}
          message={getErrorMessage(errorCode)}
          action={{ label: t('common.retry'), onPress: hasNextPage ? fetchNextPage : refresh }}
        />
      )}
      {!hasNextPage && <ProBanner hiddenCount={hiddenCount} />}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingTop: spacing.md } });
