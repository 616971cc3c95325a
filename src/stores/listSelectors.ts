import { replaceEqualDeep } from '@tanstack/react-query';

import { CATEGORIES } from '@/domain/categories';
import { calculateLineTotal, sumAmounts } from '@/domain/money';
import type { UserData } from '@/services/sync/types';
import type { Category, ListItem } from '@/types/api';

import { memoizeByIdentity } from './memoizeByIdentity';

export type ListSection = 'toBuy' | 'inCart';

export interface ListSummary {
  /** The sum of the line totals in the cart. */
  total: string;
  itemCount: number;
  cartCount: number;
  /** Items in the cart that have no price. */
  unpricedCount: number;
}

/** Grouping by aisle replaces 'toBuy' with one section per category. */
export type SectionName = ListSection | Category;

export interface SectionItemIds {
  section: SectionName;
  itemIds: string[];
}

type ListItems = UserData['listItems'];

const getLineTotal = memoizeByIdentity((item: ListItem) => calculateLineTotal(item));

// Two phones can choose the same position; the id orders such items alike on both.
const sortItems = memoizeByIdentity((items: ListItems) =>
  Object.values(items).sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1)),
);

const groupItems = memoizeByIdentity((items: ListItems) => ({
  toBuy: sortItems(items).filter((item) => !item.inCart),
  inCart: sortItems(items).filter((item) => item.inCart),
}));

const summarizeItems = memoizeByIdentity((items: ListItems): ListSummary => {
  const lineTotals = groupItems(items).inCart.map(getLineTotal);
  return {
    total: sumAmounts(lineTotals),
    itemCount: sortItems(items).length,
    cartCount: lineTotals.length,
    unpricedCount: lineTotals.filter((lineTotal) => lineTotal === null).length,
  };
});

export function selectListItems({ listItems }: UserData, section?: ListSection): ListItem[] {
  return section === undefined ? sortItems(listItems) : groupItems(listItems)[section];
}

export function selectListSummary({ listItems }: UserData): ListSummary {
  return summarizeItems(listItems);
}

function buildSections(items: ListItems, isGroupedByAisle: boolean): SectionItemIds[] {
  const { toBuy, inCart } = groupItems(items);
  const buildSection = (section: SectionName, sectionItems: ListItem[]) => ({
    section,
    itemIds: sectionItems.map(({ id }) => id),
  });
  const toBuySections = isGroupedByAisle
    ? CATEGORIES.map((category) =>
        buildSection(
          category,
          toBuy.filter((item) => item.category === category),
        ),
      )
    : [buildSection('toBuy', toBuy)];
  return [...toBuySections, buildSection('inCart', inCart)].filter(
    ({ itemIds }) => itemIds.length > 0,
  );
}

/** Returns a selector whose result keeps its identity while it is equal. */
export function createSectionsSelector(
  isGroupedByAisle: boolean,
): (data: UserData) => SectionItemIds[] {
  let sections: SectionItemIds[] = [];
  const getSections = memoizeByIdentity((items: ListItems) => {
    sections = replaceEqualDeep(sections, buildSections(items, isGroupedByAisle));
    return sections;
  });
  return ({ listItems }) => getSections(listItems);
}
