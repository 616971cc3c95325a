import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { cleanName } from '@/domain/names';
import { useListActions, useListName } from '@/hooks/useList';

const MAX_LIST_NAME_LENGTH = 60;

function createNameSchema(message: string) {
  return z.object({
    name: z.string().transform(cleanName).pipe(z.string().max(MAX_LIST_NAME_LENGTH, message)),
  });
}

/** An empty name restores the default title. */
export function RenameListSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { renameList } = useListActions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createNameSchema(t('listMenu.nameTooLong', { maxLength: MAX_LIST_NAME_LENGTH })),
    ),
    defaultValues: { name: useListName() },
  });

  const saveName = handleSubmit(({ name }) => {
    renameList(name);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('listMenu.rename')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('listMenu.nameLabel')}
        placeholder={t('list.title')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
