import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StoreFields } from '@/components/features/stores/StoreFields';
import { storeFormSchema } from '@/components/features/stores/storeForm';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStoreActions } from '@/hooks/useStores';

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
  const form = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: { name: '', city: '' },
  });

  const saveStore = form.handleSubmit((store) => {
    const result = createStore(store);
    if (!result.ok) return form.setError('name', { message: getErrorMessage(result.code) });
    form.reset();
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
      <StoreFields form={form} autoFocus onSubmit={saveStore} />
    </Sheet>
  );
}
