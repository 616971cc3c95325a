import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

/** In display order. The scan button sits between the two halves. */
export const TABS = [
  { routeName: 'index', labelKey: 'navigation.list', icon: ListChecks },
  { routeName: 'stock', labelKey: 'navigation.stock', icon: Package },
  { routeName: 'history', labelKey: 'navigation.history', icon: ReceiptText },
  { routeName: 'account', labelKey: 'navigation.account', icon: CircleUserRound },
] as const;

export type Tab = (typeof TABS)[number];
