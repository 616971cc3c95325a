import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

import { Icon, type IconProps } from './Icon';

/** An icon on a line of text, which grows with the system's text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_FONT_SCALE.icon)} />;
}
