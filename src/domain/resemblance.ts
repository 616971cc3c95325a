import { splitNameWords, type ProductIdentity } from './names';
import type { Product } from './product';

const FILLER_WORD = /^(de|da|do|em|e|a|o|ao|para|of|kg|g|l|ml|\d.*)$/;
/** "Queijo mussarela" is mussarela, but "Molho de tomate" is not tomate. */
const LEADING_WORD_COUNT = 2;
/** These change what the product is: "leite condensado" is no kind of "leite". */
const DISTINGUISHING_WORDS = ['condensado', 'fermentado', 'sanitaria', 'palha'];

/** Folds Portuguese plurals ("pães", "limões", "ovos") and "zero", as in "zero lactose". */
function getStems(name: string): string[] {
  return splitNameWords(name).map((word) =>
    word === 'zero' ? 'sem' : word.replace(/(oes|aes)$/, 'ao').replace(/(.{3})s$/, '$1'),
  );
}

/** Finds the typed item, still to buy, that `product` most specifically is. */
export function findResemblingItem<Item extends ProductIdentity & { inCart: boolean }>(
  items: readonly Item[],
  product: Pick<Product, 'name' | 'brand'>,
): Item | undefined {
  const nameWords = getStems(product.name ?? '');
  const brandWords = getStems(product.brand ?? '');
  const leadingWords = nameWords
    .filter((word) => !brandWords.includes(word))
    .slice(0, LEADING_WORD_COUNT);
  const identityWords = [...leadingWords, ...brandWords];
  const requiredWords = leadingWords.filter((word) => DISTINGUISHING_WORDS.includes(word));

  const candidates = items
    .filter((item) => item.barcode === null && !item.inCart)
    .map((item) => ({ item, words: getStems(item.name).filter((word) => !FILLER_WORD.test(word)) }))
    .filter(
      ({ words }) =>
        words.some((word) => identityWords.includes(word)) &&
        words.every((word) => nameWords.includes(word) || brandWords.includes(word)) &&
        requiredWords.every((word) => words.includes(word)),
    );
  return candidates.sort((first, second) => second.words.length - first.words.length)[0]?.item;
}
