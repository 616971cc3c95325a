import { View } from 'react-native';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Card } from '@/components/ui/layout/Card';
import { createStyles } from '@/hooks/useTheme';

const BAR_HEIGHTS = [84, 96, 78, 104, 90, 112, 100, 106, 94, 116, 136, 56];

export function SummarySkeleton() {
  const styles = useStyles();
  return (
    <>
      <Card variant="main">
        <Skeleton width="36%" height={12} />
        <Skeleton width="58%" height={26} />
        <Skeleton width="50%" height={12} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="6.5%" height={height} />
          ))}
        </View>
      </Card>
      <SkeletonRows count={5} />
    </>
  );
}

const useStyles = createStyles(() => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
}));
