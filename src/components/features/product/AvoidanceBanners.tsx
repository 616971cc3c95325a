import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import { type AvoidanceWarning, getAvoidanceWarnings } from '@/domain/avoidance';
import { ALLERGENS, type Product } from '@/domain/product';
import { useAvoidances } from '@/hooks/usePreferences';

import { WARNING_APPEARANCE } from './allergenAppearance';

function getMessageKey({ allergen, level, hasConflict }: AvoidanceWarning) {
  if (hasConflict) return 'allergens.conflict';
  if (level === 'notConfirmed') return 'allergens.notConfirmed';
  return `allergens.avoided.${allergen}` as const;
}

export function AvoidanceBanners({ product }: { product: Product | null }) {
  const { t } = useTranslation();
  const avoidances = useAvoidances();

  const warnings = getAvoidanceWarnings(product, avoidances);
  const confirmed = warnings.filter(({ level }) => level !== 'notConfirmed');
  const unconfirmed = warnings.filter(({ level }) => level === 'notConfirmed');

  if (unconfirmed.length === ALLERGENS.length) {
    return (
      <Banner
        title={t('allergens.warning.noneConfirmed')}
        message={t('allergens.notConfirmed')}
        {...WARNING_APPEARANCE.notConfirmed}
      />
    );
  }
  return [...confirmed, ...unconfirmed].map((warning) => (
    <Banner
      key={warning.allergen}
      title={t(`allergens.warning.${warning.allergen}.${warning.level}`)}
      message={t(getMessageKey(warning))}
      {...WARNING_APPEARANCE[warning.level]}
    />
  ));
}
