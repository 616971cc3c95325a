import { useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient } from '@/components/ui/BrandGradient';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/hooks/useTheme';

export function ScanButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <BrandGradient style={styles.circle}>
        <Touchable
          accessibilityLabel={t('navigation.scan')}
          onPress={() => router.navigate('/scanner?mode=product')}
          style={styles.circle}
        >
          <Icon icon={ScanBarcode} tone="onBrand" size={26} />
        </Touchable>
      </BrandGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  ring: {
    alignSelf: 'flex-start',
    marginTop: -10,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
