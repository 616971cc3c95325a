import {
  calculateMonthlyAverage,
  calculateShare,
  formatShare,
  trimLeadingEmptyMonths,
} from './summaryFigures';

function buildMonths(...totals: string[]) {
  return totals.map((total) => ({ total, purchaseCount: total === '0' ? 0 : 1 }));
}

test('the average starts at the first purchase and counts later empty months', () => {
  const months = trimLeadingEmptyMonths(buildMonths('0', '0', '100', '0', '100'));

  expect(calculateMonthlyAverage(months)).toBe('66.67');
});

test('a share of a zero total is 0', () => {
  expect(calculateShare('0.00', '0.00')).toBe(0);
});

test.each([
  [0.284, '28%'],
  [0.002, '<1%'],
  [0, '0%'],
])('formats a share of %d as %s', (share, expected) => {
  expect(formatShare(share)).toBe(expected);
});
