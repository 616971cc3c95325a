import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { EditorSheet } from '@/components/ui/sheets/EditorSheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStoreActions, useStores } from '@/hooks/useStores';
import type { Store } from '@/types/api';

import { StoreFields } from './StoreFields';
import { storeFormSchema } from './storeForm';

export function StoreEditorSheet({ store, onClose }: { store: Store; onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { renameStore } = useStoreActions();
  const hasOtherStores = useStores().length > 1;
  const form = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: { name: store.name, city: store.city ?? '' },
  });
  const { isDirty } = form.formState;

  const saveStore = form.handleSubmit((values) => {
    const result = renameStore(store.id, values);
    if (result.ok) onClose();
    else form.setError('name', { message: getErrorMessage(result.code) });
  });

  function openMerge() {
    onClose();
    router.push(`/stores/${store.id}/merge`);
  }

  return (
    <EditorSheet
      title={t('stores.editTitle')}
      isDirty={isDirty}
      onSave={saveStore}
      onClose={onClose}
    >
      <StoreFields form={form} onSubmit={saveStore} />
      {hasOtherStores && (
        <RowGroup>
          <Row
            chevron={!isDirty}
            icon={Merge}
            iconTone={isDirty ? 'neutral' : 'brand'}
            title={t('stores.merge')}
            titleTone={isDirty ? 'muted' : 'text'}
            subtitle={isDirty ? t('stores.saveBeforeMerge') : undefined}
            disabled={isDirty}
            onPress={openMerge}
          />
        </RowGroup>
      )}
    </EditorSheet>
  );
}
