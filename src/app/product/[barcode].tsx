import { useLocalSearchParams } from 'expo-router';

import { ProductScreen } from '@/components/features/product/ProductScreen';

export default function ProductRoute() {
  const { barcode } = useLocalSearchParams<{ barcode: string }>();
  return <ProductScreen code={barcode} />;
}
