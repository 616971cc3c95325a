import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/feedback/Banner';
import { getAvoidanceWarnings } from '@/domain/avoidance';
import type { ProductIdentity } from '@/domain/names';
import { useAvoidances } from '@/hooks/usePreferences';
import { useRuntime } from '@/runtime/RuntimeProvider';

const MAX_LISTED_NAMES = 2;

interface EarlierWarningsProps {
  /** Scanned items whose confirmation a later scan has replaced. */
  items: ProductIdentity[];
  onDismiss: () => void;
}

/** Keeps "contains" and "may contain" on screen, however fast the next scan follows. */
export function EarlierWarnings({ items, onDismiss }: EarlierWarningsProps) {
  const { t } = useTranslation();
  const avoidances = useAvoidances();
  const products = useStore(useRuntime().products.store);

  const warnings = items.flatMap(({ name, barcode }) =>
    getAvoidanceWarnings(products[barcode ?? ''] ?? null, avoidances)
      .filter(({ level }) => level !== 'notConfirmed')
      .map(({ allergen, level }) => ({ name, label: t(`allergens.warning.${allergen}.${level}`) })),
  );
  if (warnings.length === 0) return null;

  const allNames = [...new Set(warnings.map(({ name }) => name))];
  const names = allNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const unlistedCount = allNames.length - MAX_LISTED_NAMES;

  return (
    <Banner
      tone="error"
      icon={TriangleAlert}
      title={[...new Set(warnings.map(({ label }) => label))].join(' · ')}
      message={
        unlistedCount > 0 ? t('common.namesAndMore', { names, count: unlistedCount }) : names
      }
      action={{ label: t('scanner.dismissWarning'), onPress: onDismiss }}
    />
  );
}
