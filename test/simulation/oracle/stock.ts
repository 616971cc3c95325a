import type { Journal } from '../journal';
import type { Outcome } from '../outcome';

/** Every plus, minus and purchase on either phone counts exactly once, in one stock item. */
export function* checkStock({ snapshot }: Outcome, journal: Journal): Generator<string> {
  const quantities = (snapshot.stock ?? []).map(({ quantity }) => quantity).join();
  if (quantities !== `${journal.stockQuantity}`) {
    yield `Wrong stock: the quantities are [${quantities}]; expected [${journal.stockQuantity}]`;
  }
}
