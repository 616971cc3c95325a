import { useRouter } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { ProPill } from '@/components/features/paywall/ProPill';
import { Banner } from '@/components/ui/feedback/Banner';
import { CalloutCard } from '@/components/ui/feedback/CalloutCard';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { radii } from '@/constants/theme';
import { usePriceHistory } from '@/hooks/useReports';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

import { PriceHistoryContent } from './PriceHistoryContent';

/** The shopper's own prices for a product or, without Pro, the invitation to it. */
export function PriceHistoryCard({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const report = usePriceHistory(barcode);

  if (report.status === 'locked') {
    return (
      <CalloutCard
        icon={ChartLine}
        title={t('prices.invitationTitle')}
        message={t('prices.invitationMessage')}
        onPress={() => requireSignIn(() => router.push('/paywall'))}
      />
    );
  }
  return (
    <Section title={t('prices.title')} trailing={<ProPill />}>
      {report.status === 'error' ? (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title={t('prices.errorTitle')}
          action={{ label: t('common.retry'), onPress: report.retry }}
        />
      ) : (
        <Card>
          {report.status === 'ready' ? (
            <PriceHistoryContent history={report.data} />
          ) : (
            <>
              <Skeleton height={120} radius={radii.tile} />
              <Skeleton width="70%" height={16} />
            </>
          )}
        </Card>
      )}
    </Section>
  );
}
