import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { splitIngredients } from '@/domain/allergens/highlight';
import type { Product } from '@/domain/product';

/** The ingredients as printed, with the words that indicate gluten or lactose emphasized. */
export function IngredientsCard({ product }: { product: Product }) {
  const { t } = useTranslation();

  return (
    <Section title={t('product.ingredients')}>
      <Card>
        {product.ingredientsText === null ? (
          <Text tone="muted">{t('product.noIngredients')}</Text>
        ) : (
          <Text tone="secondary" selectable>
            {splitIngredients(product).map(({ text, allergen }, index) =>
              allergen ? (
                <Text key={index} variant="rowTitle" tone="error">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        )}
      </Card>
    </Section>
  );
}
