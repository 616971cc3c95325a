import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/layout/Section';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { createStyles } from '@/hooks/useTheme';
import type { SectionName } from '@/stores/listSelectors';

type SectionHeaderProps = { section: SectionName; isFirst: boolean };

export const SectionHeader = memo(function SectionHeader({ section, isFirst }: SectionHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, !isFirst && styles.following]}>
      {section === 'toBuy' || section === 'inCart' ? (
        <Section title={t(`list.sections.${section}`)} />
      ) : (
        <Section title={t(`categories.${section}`)} {...CATEGORY_STYLES[section]} />
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.sm },
  following: { paddingTop: spacing.md },
}));
