import { CheckCircle } from '@/components/ui/controls/CheckCircle';

import { Row, type RowProps } from './Row';

type ChoiceRowProps = Omit<RowProps, 'role' | 'trailing' | 'chevron'> & {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function ChoiceRow({ selected, role = 'radio', ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      {...rowProps}
      accessibilityRole={role}
      aria-checked={selected}
      trailing={<CheckCircle checked={selected} />}
    />
  );
}
