import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/feedback/Banner';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { getAvoidanceWarnings } from '@/domain/avoidance';
import type { ProductIdentity } from '@/domain/names';
import type { ProductsByBarcode } from '@/domain/product';
import { useAvoidances } from '@/hooks/usePreferences';
import { useRuntime } from '@/runtime/RuntimeProvider';

const MAX_LISTED_NAMES = 2;

interface EarlierWarningsProps {
  /** Scanned items whose confirmation a later scan has replaced. */
  items: ProductIdentity[];
  /** Receives the barcodes that were warned about. The others may still get a warning. */
  onDismiss: (barcodes: (string | null)[]) => void;
}

/** Keeps "contains" and "may contain" on screen, however fast the next scan follows. */
export function EarlierWarnings({ items, onDismiss }: EarlierWarningsProps) {
  const { t } = useTranslation();
  const avoidances = useAvoidances();
  const { store } = useRuntime().products;

  function getWarnings(products: ProductsByBarcode) {
    return items.flatMap((item) =>
      getAvoidanceWarnings(products[item.barcode ?? ''] ?? null, avoidances)
        .filter(({ level }) => level !== 'notConfirmed')
        .map(({ allergen, level }) => ({
          item,
          label: t(`allergens.warning.${allergen}.${level}`),
        })),
    );
  }

  // A look-up that ends after the next scan has no confirmation to raise the alert.
  const alertLateWarning = useEffectEvent(
    (next: ProductsByBarcode, previous: ProductsByBarcode) => {
      if (getWarnings(next).length <= getWarnings(previous).length) return;
      triggerHaptic('warning');
      AccessibilityInfo.announceForAccessibility(t('scanner.lateWarning'));
    },
  );
  useEffect(() => store.subscribe((next, previous) => alertLateWarning(next, previous)), [store]);

  const warnings = getWarnings(useStore(store));
  if (warnings.length === 0) return null;

  const allNames = [...new Set(warnings.map(({ item }) => item.name))];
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
      action={{
        label: t('scanner.dismissWarning'),
        onPress: () => onDismiss(warnings.map(({ item }) => item.barcode)),
      }}
    />
  );
}
