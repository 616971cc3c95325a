import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { PriceField } from '@/components/ui/PriceField';
import { QuantityField } from '@/components/ui/QuantityField';
import { Sheet } from '@/components/ui/Sheet';
import { UnitField } from '@/components/ui/UnitField';
import { useListActions } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

import { getItemFormValues, itemFormSchema } from './itemForm';
import { useDeleteItem } from './useDeleteItem';

export function ItemEditorSheet({ item, onClose }: { item: ListItem; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const deleteItem = useDeleteItem();
  const { updateItem, setPrice } = useListActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getItemFormValues(item),
  });
  const unit = useWatch({ control, name: 'unit' });

  const saveItem = handleSubmit(({ pricePaid, ...changes }) => {
    updateItem(item.id, changes);
    if (pricePaid !== item.pricePaid) setPrice(item.id, pricePaid);
    onClose();
  });

  function removeItem() {
    onClose();
    deleteItem(item);
  }

  function openProduct() {
    onClose();
    router.push(`/product/${item.barcode}`);
  }

  return (
    <Sheet
      visible
      title={t('list.editor.title')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <IconButton
            icon={Trash}
            tone="error"
            accessibilityLabel={t('common.delete')}
            onPress={removeItem}
          />
          <Button label={t('common.save')} onPress={saveItem} style={styles.save} />
        </View>
      }
    >
      <FormTextField control={control} name="name" label={t('fields.name')} />
      <QuantityField control={control} name="quantity" unit={unit} />
      <UnitField control={control} name="unit" />
      <PriceField
        control={control}
        name="pricePaid"
        unit={unit}
        onSubmitEditing={() => saveItem()}
      />
      {item.barcode !== null && (
        <Button
          variant="text"
          icon={ScanBarcode}
          label={t('list.editor.viewProduct')}
          onPress={openProduct}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  save: { flex: 1 },
}));
