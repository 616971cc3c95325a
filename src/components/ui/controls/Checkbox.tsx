import { createStyles } from '@/hooks/useTheme';

import { CheckCircle } from './CheckCircle';
import { Touchable } from './Touchable';

type CheckboxProps = {
  checked: boolean;
  onChange: (checked: boolean) => void;
  accessibilityLabel: string;
};

export function Checkbox({ checked, onChange, accessibilityLabel }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={accessibilityLabel}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckCircle checked={checked} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
