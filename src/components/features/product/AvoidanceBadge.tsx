import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { getAvoidanceWarnings } from '@/domain/avoidance';
import { useAvoidances } from '@/hooks/usePreferences';
import { useCachedProduct } from '@/hooks/useProduct';

import { WARNING_APPEARANCE } from './allergenAppearance';

interface AvoidanceBadgeProps {
  barcode: string | null;
  /** Warns even without a barcode, as for a weighing label. A typed item gets no badge. */
  isScanned?: boolean;
}

/** One pill for each avoided substance. A product that is not cached is "not confirmed". */
export function AvoidanceBadge({ barcode, isScanned = barcode !== null }: AvoidanceBadgeProps) {
  const { t } = useTranslation();
  const avoidances = useAvoidances();
  const product = useCachedProduct(barcode);
  if (!isScanned) return null;

  return getAvoidanceWarnings(product ?? null, avoidances).map(({ allergen, level }) => (
    <Pill
      key={allergen}
      label={t(`allergens.warning.${allergen}.${level}`).toLowerCase()}
      {...WARNING_APPEARANCE[level]}
    />
  ));
}
