import { Children, type ReactNode } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { Divider } from '@/components/ui/layout/Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <Card variant="flush">
      {rows.flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={`divider-${index}`} inset />, row],
      )}
    </Card>
  );
}
