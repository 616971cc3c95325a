import { findPeriodPreset, listPeriodPresets } from './periodPresets';

const LATE_EVENING = new Date(2024, 2, 31, 23, 30);

test.each([
  { name: 'last7Days', from: '2024-03-25', to: '2024-03-31' },
  { name: 'last30Days', from: '2024-03-02', to: '2024-03-31' },
  { name: 'thisMonth', from: '2024-03-01', to: '2024-03-31' },
  { name: 'lastMonth', from: '2024-02-01', to: '2024-02-29' },
  { name: 'thisYear', from: '2024-01-01', to: '2024-12-31' },
])('$name runs from $from to $to in local time', (expected) => {
  expect(listPeriodPresets(LATE_EVENING)).toContainEqual(expected);
});

test('a custom period matches no preset', () => {
  expect(findPeriodPreset({ from: '2024-03-01', to: '2024-03-15' }, LATE_EVENING)).toBeUndefined();
});
