import { useLocalSearchParams } from 'expo-router';

import { ScannerScreen } from '@/components/features/scanner/ScannerScreen';

export default function ScannerRoute() {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <ScannerScreen mode={mode} />;
}
