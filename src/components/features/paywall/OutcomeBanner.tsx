import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import type { Tone } from '@/constants/colors';
import type { SubscriptionOutcome } from '@/hooks/useSubscription';

const TONES: Record<Exclude<SubscriptionOutcome, 'subscribed'>, Tone> = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  notConfirmed: 'accent',
  offline: 'warning',
  timedOut: 'warning',
  linkedToAnotherAccount: 'warning',
  failed: 'error',
};

/** Explains a purchase or restore that did not end in Pro. */
export function OutcomeBanner({ outcome }: { outcome: SubscriptionOutcome | null }) {
  const { t } = useTranslation();
  if (outcome === null || outcome === 'subscribed') return null;
  const tone = TONES[outcome];
  return (
    <Banner
      tone={tone}
      icon={tone === 'warning' || tone === 'error' ? CircleAlert : Info}
      title={t(`paywall.outcomes.${outcome}.title`)}
      message={t(`paywall.outcomes.${outcome}.message`)}
    />
  );
}
