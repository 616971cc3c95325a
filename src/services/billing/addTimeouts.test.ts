import { createFakeDevice } from '../../../test/support/fakeDevice';
import { classifyError } from '../errors';
import { addTimeouts } from './addTimeouts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a store that never answers ends in a timeout', async () => {
  const { billing } = createFakeDevice();
  await billing.setBehavior('silent');

  const outcome = addTimeouts(billing).purchase('pro_monthly').catch(classifyError);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('timeout');
});

test('an answer leaves no timer behind', async () => {
  await addTimeouts(createFakeDevice().billing).getProducts();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
