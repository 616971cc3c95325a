import { ActivityIndicator } from 'react-native-paper';

import { Row, type RowProps } from '@/components/ui/rows/Row';

type TaskRowProps = Omit<RowProps, 'chevron' | 'trailing' | 'disabled'> & { isBusy: boolean };

/** A row that starts a request, and shows a spinner in place of its chevron until it ends. */
export function TaskRow({ isBusy, ...rowProps }: TaskRowProps) {
  return (
    <Row
      {...rowProps}
      aria-busy={isBusy}
      disabled={isBusy}
      chevron={!isBusy}
      trailing={isBusy && <ActivityIndicator aria-hidden size={18} />}
    />
  );
}
