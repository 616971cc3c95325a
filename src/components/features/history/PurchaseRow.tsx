import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/rows/Row';
import { formatMoney } from '@/domain/money';
import type { HistoryPurchase } from '@/hooks/useHistory';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useDateFormat } from '@/i18n/useDateFormat';

export function PurchaseRow({ purchase }: { purchase: HistoryPurchase }) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const isCompact = useIsCompact();
  const { id, store, purchasedAt, itemCount, total, categoryTotal, source, isPending } = purchase;
  const isReceipt = source === 'receipt';
  // Under a category filter the row shows that category's share, which the month's total adds up.
  const detail = categoryTotal
    ? t('history.shareOfTotal', { total: formatMoney(total) })
    : t('common.itemCount', { count: itemCount });
  return (
    <Row
      chevron={!isCompact}
      icon={isReceipt ? QrCode : ShoppingCart}
      iconTone={isReceipt ? 'accent' : 'brand'}
      accessibilityHint={isReceipt ? t('history.fromReceipt') : undefined}
      title={store.name}
      maxTitleLines={2}
      subtitle={`${formatDate(purchasedAt, 'day')} · ${detail}`}
      badges={isPending && <Pill tone="warning" icon={CloudUpload} label={t('history.pending')} />}
      value={formatMoney(categoryTotal ?? total)}
      onPress={() => router.navigate(`/purchase/${id}`)}
    />
  );
}
