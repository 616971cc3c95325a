import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Candy from 'lucide-react-native/icons/candy';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Milk from 'lucide-react-native/icons/milk';
import Popcorn from 'lucide-react-native/icons/popcorn';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Soup from 'lucide-react-native/icons/soup';

import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

interface ProductIcon {
  icon: IconComponent;
  tone: Tone;
}

/** Specific categories come before the ones that contain them. */
const CATEGORY_ICONS: [tag: string, ProductIcon][] = [
  ['en:breads', { icon: Croissant, tone: 'warning' }],
  ['en:biscuits', { icon: Cookie, tone: 'warning' }],
  ['en:popcorn', { icon: Popcorn, tone: 'warning' }],
  ['en:sweet-snacks', { icon: Candy, tone: 'warning' }],
  ['en:snacks', { icon: Popcorn, tone: 'warning' }],
  ['en:dairies', { icon: Milk, tone: 'accent' }],
  ['en:coffees', { icon: Coffee, tone: 'warning' }],
  ['en:beverages', { icon: CupSoda, tone: 'accent' }],
  ['en:meats', { icon: Beef, tone: 'warning' }],
  ['en:legumes', { icon: Bean, tone: 'brand' }],
  ['en:meals', { icon: Soup, tone: 'brand' }],
];

/** Returns the icon that stands in for a product's photo. */
export function getProductIcon(categoryTags: string[]): ProductIcon {
  const match = CATEGORY_ICONS.find(([tag]) => categoryTags.includes(tag));
  return match?.[1] ?? { icon: ShoppingBasket, tone: 'brand' };
}
