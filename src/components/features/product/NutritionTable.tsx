import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { Text } from '@/components/ui/Text';
import type { Nutriments, Product } from '@/domain/product';
import { useLanguage } from '@/i18n/useLanguage';

import { formatBasis, formatNutrient, getNutrimentUnit } from './formatNutrient';

/** The order of the table printed on Brazilian packages. */
const FIELDS: (keyof Nutriments)[] = [
  'energyKcal',
  'carbohydrates',
  'sugars',
  'addedSugars',
  'protein',
  'fat',
  'satFat',
  'fiber',
  'sodiumMg',
];

export function NutritionTable({ product }: { product: Product }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleKey = product.isPrepared ? 'nutrition.preparedTitle' : 'nutrition.title';
  const rows = FIELDS.flatMap((field) => {
    const amount = product.nutriments[field];
    if (amount === null) return [];
    return { field, value: formatNutrient(amount, getNutrimentUnit(field), language) };
  });

  return (
    <Section title={t(titleKey, { basis: formatBasis(product) })}>
      {rows.length > 0 ? (
        <RowGroup>
          {rows.map(({ field, value }) => (
            <ValueRow key={field} label={t(`nutrition.nutriment.${field}`)} value={value} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text tone="muted">{t('nutrition.empty')}</Text>
        </Card>
      )}
    </Section>
  );
}
