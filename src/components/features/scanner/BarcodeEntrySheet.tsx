import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { parseBarcode } from '@/domain/barcode';

interface BarcodeEntrySheetProps {
  visible: boolean;
  /** Receives a valid code as it was typed. */
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ visible, onSubmit, onClose }: BarcodeEntrySheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { code: '' } });

  const submitCode = handleSubmit(({ code }) => {
    const parsed = parseBarcode(code);
    if (parsed.kind === 'invalid') {
      setError('code', { message: t(`scanner.manualEntry.errors.${parsed.error}`) });
      return;
    }
    reset();
    onClose();
    onSubmit(code);
  });

  return (
    <Sheet
      visible={visible}
      title={t('scanner.manualEntry.open')}
      onClose={onClose}
      footer={<Button label={t('scanner.manualEntry.submit')} onPress={submitCode} />}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('scanner.manualEntry.label')}
        hint={t('scanner.manualEntry.hint')}
        inputMode="numeric"
        returnKeyType="search"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
    </Sheet>
  );
}
