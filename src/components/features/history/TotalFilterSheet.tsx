import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/Button';
import { priceFieldSchema } from '@/components/ui/fields/fieldSchemas';
import { PriceField } from '@/components/ui/fields/PriceField';
import { formatPriceText } from '@/components/ui/fields/usePriceInput';
import { Sheet } from '@/components/ui/sheets/Sheet';

import type { FilterSheetProps } from './useHistoryFilters';

function createTotalsSchema(invertedMessage: string) {
  return z
    .object({ minTotal: priceFieldSchema, maxTotal: priceFieldSchema })
    .refine(
      ({ minTotal, maxTotal }) =>
        minTotal === null || maxTotal === null || Big(minTotal).lte(maxTotal),
      {
        path: ['maxTotal'],
        error: invertedMessage,
      },
    );
}

export function TotalFilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTotalsSchema(t('history.filters.invertedTotals'))),
    defaultValues: {
      minTotal: formatPriceText(filters.minTotal ?? null),
      maxTotal: formatPriceText(filters.maxTotal ?? null),
    },
  });
  const applyTotals = handleSubmit(({ minTotal, maxTotal }) =>
    onApply({ minTotal: minTotal ?? undefined, maxTotal: maxTotal ?? undefined }),
  );

  return (
    <Sheet
      visible
      title={t('history.filters.totalTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('history.filters.apply')} onPress={applyTotals} />}
    >
      <PriceField
        autoFocus
        control={control}
        name="minTotal"
        label={t('history.filters.minTotal')}
      />
      <PriceField
        control={control}
        name="maxTotal"
        label={t('history.filters.maxTotal')}
        placeholder={t('history.filters.noLimit')}
        onSubmitEditing={() => applyTotals()}
      />
    </Sheet>
  );
}
