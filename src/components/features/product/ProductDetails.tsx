import { PriceHistoryCard } from '@/components/features/prices/PriceHistoryCard';
import { ReferencePricesCard } from '@/components/features/prices/ReferencePricesCard';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import type { Product } from '@/domain/product';

import { AllergenCards } from './AllergenCards';
import { AvoidanceBanners } from './AvoidanceBanners';
import { AvoidanceQuestion } from './AvoidanceQuestion';
import { HighInCard } from './HighInCard';
import { IngredientsCard } from './IngredientsCard';
import { NutritionTable } from './NutritionTable';
import { ProductCredit } from './ProductCredit';
import { ProductHero } from './ProductHero';

export function ProductDetails({ product }: { product: Product }) {
  return (
    <>
      <AvoidanceQuestion />
      <AvoidanceBanners product={product} />
      <FadeIn>
        <ProductHero product={product} />
      </FadeIn>
      <FadeIn index={1}>
        <AllergenCards product={product} />
      </FadeIn>
      <FadeIn index={2}>
        <HighInCard product={product} />
      </FadeIn>
      <NutritionTable product={product} />
      <IngredientsCard product={product} />
      <PriceHistoryCard barcode={product.barcode} />
      <ReferencePricesCard barcode={product.barcode} />
      <ProductCredit barcode={product.barcode} />
    </>
  );
}
