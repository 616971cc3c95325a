import { memo } from 'react';
import Sortable from 'react-native-sortables';

import { Section } from '@/components/ui/Section';
import { createStyles } from '@/hooks/useTheme';

type SectionHeaderProps = { title: string; isFirst: boolean };

/** The first header is fixed, so that every dropped row has a section. */
export const SectionHeader = memo(function SectionHeader({ title, isFirst }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <Sortable.Handle
      mode={isFirst ? 'fixed-order' : 'non-draggable'}
      style={[styles.header, !isFirst && styles.following]}
    >
      <Section title={title} />
    </Sortable.Handle>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.sm },
  following: { paddingTop: spacing.md },
}));
