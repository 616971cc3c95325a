import { addMonths } from 'date-fns/addMonths';
import { isThisMonth } from 'date-fns/isThisMonth';
import { min } from 'date-fns/min';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { capitalizeName } from '@/domain/names';
import { useDateFormat } from '@/i18n/useDateFormat';

const STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

type CalendarHeaderProps = { month: Date; onChange: (month: Date) => void };

/** Steps by a month or a year, up to the current month. */
export function CalendarHeader({ month, onChange }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();

  function moveByMonths(monthCount: number) {
    const nextMonth = min([addMonths(month, monthCount), new Date()]);
    onChange(nextMonth);
    // VoiceOver has no live regions.
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthWithYear'));
  }

  function renderStep(name: keyof typeof STEPS) {
    const { icon, monthCount } = STEPS[name];
    return (
      <IconButton
        variant="plain"
        icon={icon}
        accessibilityLabel={t(`fields.${name}`)}
        disabled={monthCount > 0 && isThisMonth(month)}
        onPress={() => moveByMonths(monthCount)}
      />
    );
  }

  return (
    <View style={styles.header}>
      {renderStep('previousYear')}
      {renderStep('previousMonth')}
      <View
        accessible
        accessibilityRole="header"
        accessibilityLabel={formatDate(month, 'monthWithYear')}
        style={styles.title}
      >
        <Text
          variant="rowTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE.title}
        >
          {capitalizeName(formatDate(month, 'month'))}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.title}>
          {month.getFullYear()}
        </Text>
      </View>
      {renderStep('nextMonth')}
      {renderStep('nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
});
