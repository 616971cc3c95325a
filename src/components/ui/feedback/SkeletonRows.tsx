import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/rows/RowGroup';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Skeleton } from './Skeleton';

/** The loading state of a `RowGroup`. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={38} height={38} radius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '72%' : '56%'} />
              <Skeleton width="36%" height={10} />
            </View>
            <Skeleton width={56} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.row,
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
