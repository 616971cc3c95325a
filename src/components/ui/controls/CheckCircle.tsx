import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/hooks/useTheme';

/** The mark alone. `Checkbox` and `ChoiceRow` add the touch target and the accessible state. */
export function CheckCircle({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon icon={Check} tone="onBrand" size={16} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
