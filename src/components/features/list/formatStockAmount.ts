import { formatMeasure, formatQuantity, type Measure } from '@/domain/quantity';

/** Returns "2" for a count and "1,5 kg" for a measure, to be read inside a sentence. */
export function formatStockAmount(measure: Measure): string {
  return measure.unit === 'un' ? formatQuantity(measure.quantity) : formatMeasure(measure);
}
