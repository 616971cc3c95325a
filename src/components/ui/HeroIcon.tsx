import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconComponent } from './Icon';
import { useTintStyles } from './toneStyles';

const ICON_SIZES = { small: 32, regular: 42, large: 56 };

type HeroIconProps = { icon: IconComponent; tone?: Tone; size?: keyof typeof ICON_SIZES };

/** The emblem above a full-screen message. Only the brand tone gets the gradient. */
export function HeroIcon({ icon, tone = 'brand', size = 'regular' }: HeroIconProps) {
  const styles = useStyles();
  const tints = useTintStyles();
  const isBrand = tone === 'brand';
  const Tile = isBrand ? BrandGradient : View;
  return (
    <View style={[styles.halo, styles[`${size}Halo`], tints[tone]]}>
      <Tile style={[styles.tile, styles[size]]}>
        <Icon icon={icon} tone={isBrand ? 'onBrand' : tone} size={ICON_SIZES[size]} />
      </Tile>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: { alignSelf: 'center', padding: 13 },
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
  smallHalo: { padding: 10, borderRadius: 31 },
  small: { width: 64, height: 64, borderRadius: 21 },
  regularHalo: { borderRadius: 40 },
  regular: { width: 84, height: 84, borderRadius: 27 },
  largeHalo: { borderRadius: 49 },
  large: { width: 112, height: 112, borderRadius: 36 },
}));
