import Big from 'big.js';

import { MAX_QUANTITY, type Measure, QUANTITY_DECIMAL_PLACES } from './quantity';

/** Returns what the packs contain: 2 un of 5 kg is 10 kg. Weighed goods have no pack. */
export function applyPackSize(purchasedMeasure: Measure, packSize: Measure | null): Measure {
  if (packSize === null || purchasedMeasure.unit !== 'un')
    return { quantity: purchasedMeasure.quantity, unit: purchasedMeasure.unit };
  const total = new Big(purchasedMeasure.quantity)
    .times(packSize.quantity)
    .round(QUANTITY_DECIMAL_PLACES);
  return { quantity: total.gt(MAX_QUANTITY) ? MAX_QUANTITY : total.toFixed(), unit: packSize.unit };
}
