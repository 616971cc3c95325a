import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ListChecks from 'lucide-react-native/icons/list-checks';

/** In display order. The scan button sits between the two halves. */
export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'navigation.list', icon: ListChecks },
  { routeName: 'account', href: '/account', labelKey: 'navigation.account', icon: CircleUserRound },
] as const;

export type Tab = (typeof TABS)[number];
