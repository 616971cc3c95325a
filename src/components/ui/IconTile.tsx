import { View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconComponent } from './Icon';
import { useTintStyles } from './toneStyles';

const ICON_SIZES = { regular: 19, large: 32 };

type IconTileProps = { icon: IconComponent; tone?: Tone; size?: keyof typeof ICON_SIZES };

export function IconTile({ icon, tone = 'brand', size = 'regular' }: IconTileProps) {
  const styles = useStyles();
  const tints = useTintStyles();
  return (
    <View style={[styles.tile, styles[size], tints[tone]]}>
      <Icon icon={icon} tone={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 38, height: 38, borderRadius: radii.tile },
  large: { width: 68, height: 68, borderRadius: radii.card },
}));
