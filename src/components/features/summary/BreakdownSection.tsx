import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { formatMoney } from '@/domain/money';
import { createStyles } from '@/hooks/useTheme';

import { calculateShare, findLargest, formatShare } from './summaryFigures';

interface BreakdownRow {
  key: string;
  name: string;
  detail?: string;
  icon: IconComponent;
  tone: Tone;
  total: string;
  onPress: () => void;
}

interface BreakdownSectionProps {
  title: string;
  rows: BreakdownRow[];
  /** The sum of the rows' totals. */
  total: string;
}

/** Horizontal bars, each drawn against the largest and labelled with its share of the total. */
export function BreakdownSection({ title, rows, total }: BreakdownSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (rows.length === 0) return null;
  const largestTotal = findLargest(rows).total;

  return (
    <Section title={title}>
      <RowGroup>
        {rows.map((row) => (
          <Touchable
            key={row.key}
            accessibilityHint={t('summary.openHistory')}
            style={styles.row}
            onPress={row.onPress}
          >
            <IconTile icon={row.icon} tone={row.tone} />
            <View style={styles.body}>
              <View style={styles.line}>
                <Text variant="rowTitle" style={styles.fill}>
                  {row.name}
                </Text>
                <Text variant="rowTitle" tabular>
                  {formatMoney(row.total)}
                </Text>
              </View>
              {row.detail && (
                <Text variant="caption" tone="muted">
                  {row.detail}
                </Text>
              )}
              <View style={styles.barLine}>
                <View style={styles.fill}>
                  <ProgressBar progress={calculateShare(row.total, largestTotal)} />
                </View>
                <Text variant="pill" tone="muted" align="right" tabular style={styles.share}>
                  {formatShare(calculateShare(row.total, total))}
                </Text>
              </View>
            </View>
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flexGrow: 1, flexBasis: 96 },
  share: { minWidth: 34 },
}));
