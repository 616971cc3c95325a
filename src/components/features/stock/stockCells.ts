import { normalizeName, splitNameWords } from '@/domain/names';
import type { StockItem } from '@/types/api';

const SECTIONS = ['ranOut', 'atHome'] as const;

export type StockSection = (typeof SECTIONS)[number];

export type StockCell =
  | { kind: 'header'; key: StockSection }
  | {
      kind: 'item';
      key: string;
      item: StockItem;
      section: StockSection;
      isFirst: boolean;
      isLast: boolean;
    };

export function getStockSection(item: StockItem): StockSection {
  return Number(item.quantity) === 0 ? 'ranOut' : 'atHome';
}

/** Keeps the items whose name contains every word of `query`, ignoring case and accents. */
export function filterStockItems(items: StockItem[], query: string): StockItem[] {
  const queryWords = splitNameWords(query);
  if (queryWords.length === 0) return items;
  return items.filter((item) => {
    const name = normalizeName(item.name);
    return queryWords.every((word) => name.includes(word));
  });
}

/** `heldSections` overrides the section of an item, by id. An empty section has no header. */
export function buildStockCells(
  items: StockItem[],
  heldSections: Record<string, StockSection>,
): StockCell[] {
  return SECTIONS.flatMap((section): StockCell[] => {
    const rows = items.filter(
      (item) => (heldSections[item.id] ?? getStockSection(item)) === section,
    );
    if (rows.length === 0) return [];
    return [
      { kind: 'header', key: section },
      ...rows.map((item, index) => ({
        kind: 'item' as const,
        key: item.id,
        item,
        section,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}
