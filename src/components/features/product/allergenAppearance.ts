import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Milk from 'lucide-react-native/icons/milk';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wheat from 'lucide-react-native/icons/wheat';

import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { AvoidanceWarning } from '@/domain/avoidance';
import type { Allergen } from '@/domain/product';

export const ALLERGEN_ICONS: Record<Allergen, IconComponent> = { gluten: Wheat, lactose: Milk };

export const WARNING_APPEARANCE: Record<
  AvoidanceWarning['level'],
  { tone: Tone; icon: IconComponent }
> = {
  contains: { tone: 'error', icon: TriangleAlert },
  mayContain: { tone: 'error', icon: TriangleAlert },
  notConfirmed: { tone: 'warning', icon: CircleAlert },
};
