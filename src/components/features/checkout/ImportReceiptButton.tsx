import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';

/** The main action of an empty state that a first purchase would fill. */
export function ImportReceiptButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      icon={QrCode}
      label={t('checkout.importReceipt')}
      onPress={() => router.navigate('/receipt/scan')}
    />
  );
}
