import { useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';

type ViewProductButtonProps = {
  barcode: string | null;
  /** Saves the editor, and calls `onSaved` unless a field is invalid. */
  saveItem: (onSaved: () => void) => void;
};

/** Leaves an item's editor for its Product sheet. A typed item has none. */
export function ViewProductButton({ barcode, saveItem }: ViewProductButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  if (barcode === null) return null;
  return (
    <Button
      variant="text"
      icon={ScanBarcode}
      label={t('list.editor.viewProduct')}
      onPress={() => saveItem(() => router.push(`/product/${barcode}`))}
    />
  );
}
