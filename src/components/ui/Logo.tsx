import type { LucideProps } from 'lucide-react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';

/** The app's mark. It takes an icon's props, so it fits wherever an icon does. */
export function Logo({ color, size }: LucideProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="8 8 84 84">
      <Path d={LOGO_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
