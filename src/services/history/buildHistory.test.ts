import type { HistoryPage, Purchase, PurchaseSummary } from '@/types/api';

import { buildHistory } from './buildHistory';

const store = { id: 'store', name: 'Mercado Buriti', city: null, cnpj: null };

function buildRow(id: string, day: number, total: string): PurchaseSummary {
  const purchasedAt = `2027-01-${day}T15:00:00Z`;
  return {
    id,
    store,
    purchasedAt,
    month: '2027-01',
    source: 'manual',
    total,
    categoryTotal: null,
    itemCount: 1,
  };
}

const newer = buildRow('newer', 15, '10.00');
const older = buildRow('older', 12, '20.00');
const pending: Purchase = { ...buildRow('pending', 20, '5.50'), items: [] };

/** January totals 100,00, of which 70,00 is on a page that is not loaded. */
const firstPage: HistoryPage = {
  purchases: [newer, older],
  months: [{ month: '2027-01', total: '100.00', purchaseCount: 3 }],
  hiddenCount: 0,
  nextCursor: 'cursor',
};

function buildTestHistory({
  filters = {},
  addedPurchases = [] as Purchase[],
  deletedIds = [] as string[],
  lockedId = '',
}) {
  return buildHistory([firstPage], {
    filters,
    pendingChanges: { addedPurchases, deletedIds },
    isLocked: ({ id }) => id === lockedId,
    resolveStore: (cachedStore) => cachedStore,
  });
}

test("a month's total includes pages that are not loaded", () => {
  expect(buildTestHistory({}).months).toMatchObject([{ total: '100.00' }]);
});

test('a pending purchase is marked and counted in its month', () => {
  expect(buildTestHistory({ addedPurchases: [pending] }).months).toMatchObject([
    { total: '105.50', purchases: [{ id: 'pending', isPending: true }, newer, older] },
  ]);
});

test('a pending purchase can start a new month', () => {
  const addedPurchases = [{ ...pending, purchasedAt: '2027-02-10T15:00:00Z' }];

  expect(buildTestHistory({ addedPurchases }).months).toMatchObject([
    { month: '2027-02', total: '5.50' },
    { month: '2027-01', total: '100.00' },
  ]);
});

test('a pending purchase that the server already lists counts once', () => {
  const addedPurchases = [{ ...newer, items: [] }];

  expect(buildTestHistory({ addedPurchases }).months).toMatchObject([{ total: '100.00' }]);
});

test.each([
  { storeIds: ['other'] },
  { from: '2027-01-22' },
  { to: '2027-01-18' },
  { category: 'dairy' },
  { minTotal: '5.51' },
  { maxTotal: '5.49' },
])('the filter %j leaves a pending purchase out', (filters) => {
  expect(
    buildTestHistory({ filters, addedPurchases: [pending] }).months[0]?.purchases,
  ).toHaveLength(2);
});

test('a deleted purchase leaves the rows and the total', () => {
  expect(buildTestHistory({ deletedIds: ['older'] }).months).toMatchObject([
    { total: '80.00', purchases: [newer] },
  ]);
});

test('a locked purchase is hidden, with everything older', () => {
  expect(buildTestHistory({ lockedId: 'older' })).toMatchObject({
    months: [{ total: '10.00', purchases: [newer] }],
    hiddenCount: 1,
    hasNextPage: false,
  });
});

test("under a category filter, a pending purchase adds only that category's share", () => {
  const items = [
    { category: 'dairy', lineTotal: '2.00' },
    { category: 'pantry', lineTotal: '3.50' },
  ] as Purchase['items'];

  const history = buildTestHistory({
    filters: { category: 'dairy' },
    addedPurchases: [{ ...pending, items }],
  });

  expect(history.months).toMatchObject([{ total: '102.00' }]);
});
