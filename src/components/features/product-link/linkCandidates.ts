import { normalizeName, type ProductIdentity, splitNameWords } from '@/domain/names';

const MAX_CANDIDATE_COUNT = 8;
/** Receipts abbreviate, so words are compared by their first letters: "FEIJ" and "feijão". */
const WORD_PREFIX_LENGTH = 3;

function getWordPrefixes(text: string): string[] {
  return splitNameWords(text).map((word) => word.slice(0, WORD_PREFIX_LENGTH));
}

/** Keeps the products that contain every word of `query`, the closest to `description` first. */
export function findLinkCandidates<Product extends ProductIdentity>(
  products: readonly Product[],
  description: string,
  query: string,
): Product[] {
  const queryWords = splitNameWords(query);
  const printedPrefixes = new Set(getWordPrefixes(description));
  return products
    .filter(({ name }) => queryWords.every((word) => normalizeName(name).includes(word)))
    .map((product) => ({
      product,
      sharedCount: getWordPrefixes(product.name).filter((prefix) => printedPrefixes.has(prefix))
        .length,
    }))
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ product }) => product);
}
