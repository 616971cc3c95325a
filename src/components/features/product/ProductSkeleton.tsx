import { View } from 'react-native';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { RING_SIZE } from './ScoreRing';

export function ProductSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Card variant="main">
        <View style={styles.row}>
          <Skeleton width={68} height={68} radius={radii.card} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={11} />
            <Skeleton width="85%" height={18} />
          </View>
        </View>
        <Divider />
        <View style={styles.row}>
          <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={22} />
            <Skeleton width="80%" height={16} />
            <Skeleton width="65%" height={14} />
          </View>
        </View>
      </Card>
      <SkeletonRows count={4} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
}));
