import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import History from 'lucide-react-native/icons/history';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';

const BENEFITS = [
  { name: 'comparison', icon: Scale, tone: 'brand' },
  { name: 'history', icon: History, tone: 'accent' },
  { name: 'summary', icon: ChartColumn, tone: 'warning' },
  { name: 'prices', icon: ChartLine, tone: 'good' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <Row
            key={name}
            accessible
            icon={icon}
            iconTone={tone}
            title={t(`paywall.benefits.${name}.title`)}
            subtitle={t(`paywall.benefits.${name}.message`)}
          />
        ))}
      </RowGroup>
    </FadeIn>
  );
}
