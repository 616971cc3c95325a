import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CalloutCard } from '@/components/ui/feedback/CalloutCard';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { useSession } from '@/hooks/useSession';

import { useStartReceiptImport } from './useStartReceiptImport';

/** Offers to import a receipt code that the camera has seen. */
export function ReceiptOffer({ qrCode }: { qrCode: string }) {
  const { t } = useTranslation();
  const startImport = useStartReceiptImport();
  const isSignedIn = useSession().status === 'signedIn';
  const title = t('receipt.offer.title');

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <FadeIn>
      <CalloutCard
        icon={QrCode}
        title={title}
        message={t(isSignedIn ? 'receipt.offer.message' : 'receipt.offer.signInMessage')}
        onPress={() => startImport(qrCode)}
      />
    </FadeIn>
  );
}
