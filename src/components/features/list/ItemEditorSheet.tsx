import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/fields/FormTextField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { UnitField } from '@/components/ui/fields/UnitField';
import { EditorSheet } from '@/components/ui/sheets/EditorSheet';
import { useDeferredNaming } from '@/hooks/useDeferredNaming';
import { useListActions } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

import { getItemChanges, getItemFormValues, itemFormSchema } from './itemForm';
import { ItemPriceFields } from './ItemPriceFields';
import { useDeleteItem } from './useDeleteItem';
import { ViewProductButton } from './ViewProductButton';

export function ItemEditorSheet({ item, onClose }: { item: ListItem; onClose: () => void }) {
  const { t } = useTranslation();
  const deleteItem = useDeleteItem();
  const { updateItem } = useListActions();
  useDeferredNaming(item.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getItemFormValues(item),
  });
  const unit = useWatch({ control, name: 'unit' });

  function saveItem(onSaved?: () => void) {
    void handleSubmit((editedItem) => {
      updateItem(item.id, getItemChanges(item, editedItem));
      onClose();
      onSaved?.();
    })();
  }

  function removeItem() {
    onClose();
    deleteItem(item);
  }

  return (
    <EditorSheet
      title={t('list.editor.title')}
      isDirty={formState.isDirty}
      onSave={() => saveItem()}
      onDelete={removeItem}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('fields.name')} />
      <QuantityField control={control} name="quantity" unit={unit} />
      <UnitField control={control} name="unit" />
      <ItemPriceFields control={control} onSubmit={() => saveItem()} />
      <ViewProductButton barcode={item.barcode} saveItem={saveItem} />
    </EditorSheet>
  );
}
