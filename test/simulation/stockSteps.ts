import { finishPurchase } from './editSteps';
import type { StepContext } from './stepContext';

const STOCKED_PRODUCT_NAME = 'Stocked product';
/** Large enough that no sequence of steps reaches 0, where a delta would be cut short. */
const INITIAL_QUANTITY = 500;

/** Each phone does this before any sync, so the server has to merge their stock items. */
export function addStockedProduct({
  phone,
  timeMs,
  journal,
}: Pick<StepContext, 'phone' | 'timeMs' | 'journal'>): void {
  const item = { name: STOCKED_PRODUCT_NAME, quantity: `${INITIAL_QUANTITY}` };
  phone.editAt(timeMs, () => phone.runtime.stock.addItem(item));
  journal.stockQuantity += INITIAL_QUANTITY;
}

export function adjustStock({ phone, timeMs, random, journal }: StepContext): void {
  const { id } = random.pickElement(phone.runtime.stock.getItems());
  const delta = random.pickElement([-2, -1, 1, 3]);
  phone.editAt(timeMs, () => phone.runtime.stock.adjustItem(id, `${delta}`));
  journal.stockQuantity += delta;
}

/** The caller must finish the purchase, since the journal already counts it as stock. */
export function putStockedProductInCart({ phone, timeMs, random, journal }: StepContext): void {
  const quantity = 1 + random.pickInteger(9);
  const item = { name: STOCKED_PRODUCT_NAME, quantity: `${quantity}`, pricePaid: '4.99' };
  phone.editAt(timeMs, () => phone.runtime.list.addItem(item));
  journal.stockQuantity += quantity;
}

export function buyStockedProduct(context: StepContext): void {
  putStockedProductInCart(context);
  finishPurchase(context);
}
