import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { formatMoney } from '@/domain/money';
import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { formatShare } from './summaryFigures';

/** Fits "100%", so that every track is equally long and the bars compare. */
const SHARE_WIDTH = 34;

export interface BreakdownEntry {
  key: string;
  name: string;
  detail?: string;
  icon: IconComponent;
  tone: Tone;
  total: string;
  onPress: () => void;
}

type BreakdownRowProps = { entry: BreakdownEntry; shareOfLargest: number; shareOfTotal: number };

export function BreakdownRow({ entry, shareOfLargest, shareOfTotal }: BreakdownRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const shareStyle = { minWidth: SHARE_WIDTH * useWindowDimensions().fontScale };
  const amount = (
    <Text variant="rowTitle" tabular>
      {formatMoney(entry.total)}
    </Text>
  );

  return (
    <Touchable
      accessibilityHint={t('summary.openHistory')}
      style={styles.row}
      onPress={entry.onPress}
    >
      {!isCompact && <IconTile icon={entry.icon} tone={entry.tone} />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.fill}>
            {entry.name}
          </Text>
          {!isStacked && amount}
        </View>
        {Boolean(entry.detail) && (
          <Text variant="caption" tone="muted">
            {entry.detail}
          </Text>
        )}
        {isStacked && amount}
        <View style={styles.barLine}>
          <View style={styles.fill}>
            <ProgressBar progress={shareOfLargest} />
          </View>
          <Text variant="pill" tone="muted" align="right" tabular style={shareStyle}>
            {formatShare(shareOfTotal)}
          </Text>
        </View>
      </View>
    </Touchable>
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
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
}));
