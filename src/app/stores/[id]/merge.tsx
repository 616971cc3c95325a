import { useLocalSearchParams } from 'expo-router';

import { MergeStoreScreen } from '@/components/features/stores/MergeStoreScreen';

export default function MergeStoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MergeStoreScreen storeId={id} />;
}
