import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import History from 'lucide-react-native/icons/history';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineIcon } from '@/components/ui/InlineIcon';
import { Card } from '@/components/ui/layout/Card';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';

const BENEFITS = [
  { name: 'comparison', icon: Scale, tone: 'brand' },
  { name: 'history', icon: History, tone: 'accent' },
  { name: 'summary', icon: ChartColumn, tone: 'warning' },
  { name: 'prices', icon: ChartLine, tone: 'good' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  const isShort = useIsShort();

  // One line each leaves room for both plans.
  if (isShort) {
    return (
      <FadeIn>
        <Card style={styles.card}>
          {BENEFITS.map(({ name, icon, tone }) => (
            <View key={name} style={styles.line}>
              <InlineIcon icon={icon} tone={tone} size={18} />
              <Text variant="chip" style={styles.title}>
                {t(`paywall.benefits.${name}.title`)}
              </Text>
            </View>
          ))}
        </Card>
      </FadeIn>
    );
  }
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

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
