import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ViewProductButton } from '@/components/features/list/ViewProductButton';
import {
  itemNameFieldSchema,
  measureFields,
  parseMeasureFields,
} from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { UnitField } from '@/components/ui/fields/UnitField';
import { EditorSheet } from '@/components/ui/sheets/EditorSheet';
import { formatQuantity } from '@/domain/quantity';
import { useDeferredNaming } from '@/hooks/useDeferredNaming';
import { useStockActions } from '@/hooks/useStock';
import type { StockItem } from '@/types/api';

import { useStockItemActions } from './useStockItemActions';

const formSchema = z
  .object({ name: itemNameFieldSchema, ...measureFields })
  .transform((values, context) => parseMeasureFields(values, context, { allowZero: true }));

export function StockEditorSheet({ item, onClose }: { item: StockItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { updateItem } = useStockActions();
  const { deleteItem } = useStockItemActions(item);
  useDeferredNaming(item.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: item.name, quantity: formatQuantity(item.quantity), unit: item.unit },
  });
  const selectedUnit = useWatch({ control, name: 'unit' });
  const { isDirty, dirtyFields } = formState;

  function saveItem(onSaved?: () => void) {
    void handleSubmit(({ name, quantity, unit }) => {
      // A rename must not restate the quantity, which a checkout may have raised meanwhile.
      updateItem(item.id, {
        ...(dirtyFields.name && { name }),
        ...((dirtyFields.quantity || dirtyFields.unit) && { quantity, unit }),
      });
      onClose();
      onSaved?.();
    })();
  }

  function removeItem() {
    onClose();
    deleteItem();
  }

  return (
    <EditorSheet
      title={t('stock.editorTitle')}
      isDirty={isDirty}
      onSave={() => saveItem()}
      onDelete={removeItem}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('fields.name')} />
      <QuantityField
        control={control}
        name="quantity"
        unit={selectedUnit}
        allowZero
        onSubmitEditing={() => saveItem()}
      />
      <UnitField control={control} name="unit" />
      <ViewProductButton barcode={item.barcode} saveItem={saveItem} />
    </EditorSheet>
  );
}
