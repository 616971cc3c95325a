import { parseISO } from 'date-fns/parseISO';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { formatMoney } from '@/domain/money';
import { useReferencePrices } from '@/hooks/useReports';
import { useDateFormat } from '@/i18n/useDateFormat';

/** Most products have no reference price, so nothing shows until one has arrived. */
export function ReferencePricesCard({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const report = useReferencePrices(barcode);
  if (report.status !== 'ready' || report.data.prices.length === 0) return null;

  return (
    <Section title={t('prices.referenceTitle')}>
      <RowGroup>
        {report.data.prices.map(({ storeName, storeCity, month, medianPrice }, index) => (
          <Row
            key={index}
            accessible
            icon={Users}
            iconTone="accent"
            title={storeName}
            subtitle={[storeCity, formatDate(parseISO(month), 'shortMonthWithYear')]
              .filter(Boolean)
              .join(' · ')}
            value={formatMoney(medianPrice)}
          />
        ))}
      </RowGroup>
      <Footnote icon={Lock} text={t('prices.referenceNote')} />
    </Section>
  );
}
