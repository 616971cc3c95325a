import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/Button';
import { itemNameFieldSchema } from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ErrorCode } from '@/services/errors';

const formSchema = z.object({ name: itemNameFieldSchema });

interface NameItemSheetProps {
  title: string;
  message?: string;
  submitLabel?: string;
  barcode: string | null;
  /** Returns why the item cannot be added, which keeps the sheet open with what was typed. */
  getRefusalCode?: (name: string) => ErrorCode | null;
  onSubmit: (name: string) => void;
  /** Also called before `onSubmit`, which may navigate. */
  onClose: () => void;
}

/** Asks for the name of a scanned item that has none. */
export function NameItemSheet({
  title,
  message,
  submitLabel,
  barcode,
  getRefusalCode,
  onSubmit,
  onClose,
}: NameItemSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });

  const submitName = handleSubmit(({ name }) => {
    const code = getRefusalCode?.(name);
    if (code) return setError('name', { message: getErrorMessage(code) });
    onClose();
    onSubmit(name);
  });

  return (
    <Sheet
      visible
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel ?? t('product.confirmAdd')} onPress={submitName} />}
    >
      {message && <Text tone="secondary">{message}</Text>}
      <FormTextField
        control={control}
        name="name"
        label={t('product.nameLabel')}
        hint={barcode ? t('product.barcode', { barcode }) : undefined}
        returnKeyType="done"
        autoFocus
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
