import { useLocalSearchParams } from 'expo-router';

import { PurchaseScreen } from '@/components/features/purchase/PurchaseScreen';

export default function PurchaseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PurchaseScreen purchaseId={id} />;
}
