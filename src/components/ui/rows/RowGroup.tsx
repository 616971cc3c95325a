import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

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
