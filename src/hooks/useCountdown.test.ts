import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts down each second', async () => {
  const { result } = await renderHook(() => useCountdown(45_000));

  await act(() => jest.advanceTimersByTime(3_000));

  expect(result.current).toBe(42);
});

test('counts the time during which timers were paused', async () => {
  const { result } = await renderHook(() => useCountdown(45_000));

  jest.setSystemTime(Date.now() + 60_000);
  await act(() => jest.advanceTimersByTime(1_000));

  expect(result.current).toBe(0);
});
