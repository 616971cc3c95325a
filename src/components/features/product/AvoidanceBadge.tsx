import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

import { WARNING_APPEARANCE } from './allergenAppearance';
import { useAvoidanceWarnings } from './useAvoidanceWarnings';

interface AvoidanceBadgeProps {
  barcode: string | null;
  /** Warns even without a barcode, as for a weighing label. A typed item gets no badge. */
  isScanned?: boolean;
}

/** One pill for each avoided substance that the product is not known to be free of. */
export function AvoidanceBadge({ barcode, isScanned = barcode !== null }: AvoidanceBadgeProps) {
  const { t } = useTranslation();
  const warnings = useAvoidanceWarnings(barcode);
  if (!isScanned) return null;

  return warnings.map(({ allergen, level }) => (
    <Pill
      key={allergen}
      label={t(`allergens.warning.${allergen}.${level}`).toLowerCase()}
      {...WARNING_APPEARANCE[level]}
    />
  ));
}
