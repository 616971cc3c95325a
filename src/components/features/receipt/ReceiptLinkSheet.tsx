import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { findReceiptCode } from '@/domain/receiptCode';

const BARE_ACCESS_KEY = /^[0-9A-Z]{44}$/i;

function getLinkError(text: string) {
  if (text.trim() === '') return 'empty';
  // The key is printed beside the QR code, but the tax portal refuses it without the rest.
  return BARE_ACCESS_KEY.test(text.replace(/[\s.-]/g, '')) ? 'accessKey' : 'noLink';
}

interface ReceiptLinkSheetProps {
  visible: boolean;
  onSubmit: (qrCode: string) => void;
  onClose: () => void;
}

export function ReceiptLinkSheet({ visible, onSubmit, onClose }: ReceiptLinkSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: '' } });

  const submitLink = handleSubmit(({ text }) => {
    const qrCode = findReceiptCode(text);
    if (qrCode === null) {
      setError('text', { message: t(`receipt.link.errors.${getLinkError(text)}`) });
      return;
    }
    onClose();
    onSubmit(qrCode);
  });

  return (
    <Sheet
      visible={visible}
      title={t('receipt.link.open')}
      onClose={onClose}
      footer={<Button label={t('receipt.link.submit')} onPress={submitLink} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('receipt.link.label')}
        hint={t('receipt.link.hint')}
        // A single-line input can drop line breaks, which would join the link to the next word.
        multiline
        numberOfLines={3}
        submitBehavior="blurAndSubmit"
        inputMode="url"
        returnKeyType="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submitLink()}
      />
    </Sheet>
  );
}
