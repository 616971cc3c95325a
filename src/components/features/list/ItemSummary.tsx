import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { describeItem } from './describeItem';
import { useRowActions } from './useRowActions';

type ItemSummaryProps = {
  item: ListItem;
  badges: ReactNode;
  disabled: boolean;
  onPress: () => void;
  onDelete: () => void;
};

/** The name, amount and badges of a row. */
export function ItemSummary({ item, badges, disabled, onPress, onDelete }: ItemSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowActions = useRowActions(item, onDelete);
  return (
    <Touchable
      {...rowActions}
      accessibilityHint={t('list.editHint')}
      disabled={disabled}
      onPress={onPress}
      style={styles.summary}
    >
      <Text variant="rowTitle" tone={item.inCart ? 'muted' : 'text'} numberOfLines={3}>
        {item.name}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" tone="muted" tabular style={styles.amounts}>
          {describeItem(item)}
        </Text>
        {badges}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: {
    justifyContent: 'center',
    minHeight: sizes.row,
    gap: 2,
    paddingVertical: 9,
    borderRadius: spacing.xs,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  amounts: { flexShrink: 1 },
}));
