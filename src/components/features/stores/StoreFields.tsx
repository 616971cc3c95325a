import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormTextField } from '@/components/ui/fields/FormTextField';

import type { storeFormSchema } from './storeForm';

type StoreFieldsProps = {
  form: UseFormReturn<z.input<typeof storeFormSchema>, unknown, z.output<typeof storeFormSchema>>;
  autoFocus?: boolean;
  onSubmit: () => void;
};

export function StoreFields({ form, autoFocus, onSubmit }: StoreFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('stores.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormTextField
        control={form.control}
        name="city"
        label={t('stores.city')}
        autoCapitalize="words"
        textContentType="addressCity"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
