import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { ReceiptPreview } from '@/types/api';

export function ReceiptStoreCard({ preview }: { preview: ReceiptPreview }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { store, purchasedAt } = preview;

  return (
    <RowGroup>
      <Row
        accessible
        icon={Store}
        title={store.name}
        subtitle={[store.city, formatDate(purchasedAt, 'dateTime')].filter(Boolean).join('\n')}
        badges={
          <View style={styles.pills}>
            <Pill tone="good" icon={BadgeCheck} label={t('receipt.documentType')} />
            {store.isNew && <Pill tone="accent" label={t('receipt.newStore')} />}
          </View>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', gap: spacing.xs },
});
