import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { SkeletonRows } from '@/components/ui/feedback/SkeletonRows';
import { Card } from '@/components/ui/layout/Card';

export function ComparisonSkeleton() {
  return (
    <>
      <Card variant="main">
        <Skeleton width="55%" height={10} />
        <Skeleton width="70%" height={26} />
        <Skeleton width="85%" height={14} />
      </Card>
      <SkeletonRows count={2} />
      {[0, 1, 2].map((index) => (
        <Card key={index} variant="main">
          <Skeleton width="45%" height={16} />
          <Skeleton height={12} />
          <Skeleton height={12} />
        </Card>
      ))}
    </>
  );
}
