import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@/i18n';

import { Button } from '@/components/ui/controls/Button';

import { type ToastOptions, ToastProvider, useToast } from './Toast';
import { ToastOutlet } from './ToastOutlet';

function ToastTrigger({ toast }: { toast: ToastOptions }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

function ToastApp({ toast, screenName }: { toast: ToastOptions; screenName: string }) {
  return (
    <ToastProvider>
      <ToastTrigger toast={toast} />
      <ToastOutlet key={screenName} />
    </ToastProvider>
  );
}

async function renderToast(toast: ToastOptions) {
  await render(<ToastApp toast={toast} screenName="list" />);
  await fireEvent.press(screen.getByText('Show'));
}

const getRecommendedTimeout = jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis);

beforeEach(() => {
  jest.useFakeTimers();
  getRecommendedTimeout.mockImplementation(async (timeoutMs) => timeoutMs);
});
afterEach(() => jest.useRealTimers());

test('Undo runs the callback and dismisses the toast', async () => {
  const onUndo = jest.fn();
  await renderToast({ message: 'Rice deleted', onUndo });

  await fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Rice deleted')).toBeNull();
});

test('a plain toast disappears within five seconds', async () => {
  await renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(5_000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast with Undo stays longer', async () => {
  await renderToast({ message: 'Rice deleted', onUndo: jest.fn() });

  await act(() => jest.advanceTimersByTime(5_000));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a toast stays as long as the accessibility setting asks', async () => {
  getRecommendedTimeout.mockResolvedValue(30_000);
  await renderToast({ message: 'Saved' });

  await act(() => jest.advanceTimersByTime(29_000));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a plain toast stays when another screen opens', async () => {
  const toast = { message: 'Saved' };
  await renderToast(toast);

  await screen.rerender(<ToastApp toast={toast} screenName="checkout" />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast with Undo ends when another screen opens', async () => {
  const toast = { message: 'Rice deleted', onUndo: jest.fn() };
  await renderToast(toast);

  await screen.rerender(<ToastApp toast={toast} screenName="checkout" />);

  expect(screen.queryByText('Rice deleted')).toBeNull();
});

test('a tap on the message dismisses the toast', async () => {
  await renderToast({ message: 'Saved' });

  await fireEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).toBeNull();
});
