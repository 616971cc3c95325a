import { AppProviders } from '@/components/features/navigation/AppProviders';
import { RootNavigator } from '@/components/features/navigation/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/features/navigation/CrashScreen';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
