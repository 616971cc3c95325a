import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Beef from 'lucide-react-native/icons/beef';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Milk from 'lucide-react-native/icons/milk';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';

import type { Category } from '@/types/api';

import type { Tone } from './colors';

/** The name of each category is the string `categories.CATEGORY`. */
export const CATEGORY_STYLES: Record<Category, { icon: LucideIcon; tone: Tone }> = {
  produce: { icon: Apple, tone: 'good' },
  meat: { icon: Beef, tone: 'error' },
  dairy: { icon: Milk, tone: 'accent' },
  bakery: { icon: Croissant, tone: 'warning' },
  pantry: { icon: Wheat, tone: 'warning' },
  snacks: { icon: Cookie, tone: 'error' },
  frozen: { icon: Snowflake, tone: 'accent' },
  beverages: { icon: CupSoda, tone: 'brand' },
  cleaning: { icon: SprayCan, tone: 'good' },
  personal_care: { icon: ShowerHead, tone: 'accent' },
  pet: { icon: PawPrint, tone: 'brand' },
  other: { icon: ShoppingBasket, tone: 'neutral' },
};
