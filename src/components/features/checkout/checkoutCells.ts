import type { ListItem } from '@/types/api';

export type CheckoutSection = 'unpriced' | 'priced';

export type CheckoutCell =
  | { type: 'heading'; key: string; section: CheckoutSection; itemCount: number }
  | { type: CheckoutSection; key: string; item: ListItem; isFirst: boolean; isLast: boolean };

/** Flattens one section into cells of a recycling list. An empty section has none. */
export function buildSectionCells(section: CheckoutSection, items: ListItem[]): CheckoutCell[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', key: section, section, itemCount: items.length },
    ...items.map((item, index) => ({
      type: section,
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}
