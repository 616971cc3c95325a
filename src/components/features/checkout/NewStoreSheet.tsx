import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStoreActions } from '@/hooks/useStores';

import { storeFormSchema } from './storeForm';

type NewStoreSheetProps = {
  visible: boolean;
  onCreated: (storeId: string) => void;
  onClose: () => void;
};

/** Stays mounted while hidden, so that closing it by accident keeps what was typed. */
export function NewStoreSheet({ visible, onCreated, onClose }: NewStoreSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { createStore } = useStoreActions();
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: { name: '', city: '' },
  });

  const saveStore = handleSubmit((store) => {
    const result = createStore(store);
    if (!result.ok) return setError('name', { message: getErrorMessage(result.code) });
    reset();
    onCreated(result.storeId);
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title={t('checkout.newStore.title')}
      onClose={onClose}
      footer={<Button label={t('checkout.newStore.save')} onPress={saveStore} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('checkout.newStore.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('checkout.newStore.city')}
        autoCapitalize="words"
        textContentType="addressCity"
        returnKeyType="done"
        onSubmitEditing={() => saveStore()}
      />
    </Sheet>
  );
}
