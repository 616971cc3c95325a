import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DateRangeCalendar } from './DateRangeCalendar';

const TODAY = new Date(2024, 2, 15);
const getMarchDay = (day: number) => new Date(2024, 2, day);
const getDayButton = (name: string) => screen.getByRole('button', { name: new RegExp(`${name},`) });

beforeEach(() => jest.useFakeTimers({ now: TODAY }));
afterEach(() => jest.useRealTimers());

async function renderCalendar(range = null) {
  const onChange = jest.fn();
  await render(<DateRangeCalendar range={range} onChange={onChange} />);
  return onChange;
}

test('the second day may precede the first', async () => {
  const onChange = await renderCalendar({ startDate: getMarchDay(10), endDate: null });

  await userEvent.press(getDayButton('March 4'));

  expect(onChange).toHaveBeenCalledWith({ startDate: getMarchDay(4), endDate: getMarchDay(10) });
});

test('a day after a complete range starts a new one', async () => {
  const onChange = await renderCalendar({ startDate: getMarchDay(4), endDate: getMarchDay(10) });

  await userEvent.press(getDayButton('March 12'));

  expect(onChange).toHaveBeenCalledWith({ startDate: getMarchDay(12), endDate: null });
});

test('every day of the range is announced as selected', async () => {
  await renderCalendar({ startDate: getMarchDay(4), endDate: getMarchDay(6) });

  const selectedDays = screen.getAllByRole('button', { selected: true });

  expect(selectedDays.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Monday, March 4, 2024',
    'Tuesday, March 5, 2024',
    'Wednesday, March 6, 2024',
  ]);
});

test('today is the last day that can be chosen', async () => {
  await renderCalendar();

  expect(getDayButton('March 15')).toBeEnabled();
  expect(getDayButton('March 16')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('today can be chosen just after midnight in the week that daylight saving starts', async () => {
  // Cuiabá skipped the first hour of Sunday, 4 November 2018.
  jest.setSystemTime(new Date(2018, 10, 5, 0, 30));

  await renderCalendar();

  expect(getDayButton('November 5')).toBeEnabled();
});

test('a change of month is announced', async () => {
  await renderCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2024');
});

test('a month that spans six weeks shows all its days', async () => {
  await renderCalendar();

  expect(screen.getAllByRole('button', { name: /March/ })).toHaveLength(31);
});

test('it opens on the month in which the range starts', async () => {
  await renderCalendar({ startDate: new Date(2023, 10, 20), endDate: TODAY });

  expect(screen.getByRole('header', { name: 'November 2023' })).toBeOnTheScreen();
});

test.each([
  ['Previous year', 'November 2022'],
  ['Previous month', 'October 2023'],
  ['Next month', 'December 2023'],
  ['Next year', 'March 2024'],
])('%s moves from November 2023 to %s, never past the current month', async (name, expected) => {
  await renderCalendar({ startDate: new Date(2023, 10, 20), endDate: null });

  await userEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('header', { name: expected })).toBeOnTheScreen();
});
