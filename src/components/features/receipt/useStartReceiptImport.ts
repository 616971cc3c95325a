import { useRouter } from 'expo-router';

import { useReceiptImportActions } from '@/hooks/useReceiptImport';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

/** Returns a function that replaces the current scanner with the import, after sign-in if needed. */
export function useStartReceiptImport(): (qrCode: string) => void {
  const router = useRouter();
  const requireSignIn = useRequireSignIn();
  const { start } = useReceiptImportActions();

  return (qrCode) =>
    requireSignIn(() => {
      // The code can contain the shopper's CPF, so it stays out of the route's parameters.
      start(qrCode);
      router.replace('/receipt/import');
    });
}
