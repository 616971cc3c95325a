import { View } from 'react-native';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';
import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

export function PurchaseSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Card variant="main">
        <View style={styles.store}>
          <Skeleton width={68} height={68} radius={radii.card} />
          <View style={styles.storeTexts}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
        <Divider />
        <Skeleton width={72} height={12} />
        <Skeleton width="55%" height={36} />
        <Skeleton width={88} height={22} />
      </Card>
      <SkeletonRows count={4} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  store: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  storeTexts: { flex: 1, gap: spacing.sm },
}));
