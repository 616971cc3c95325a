import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '@/i18n';

import { Button } from '@/components/ui/controls/Button';

import { SwipeToDelete } from './SwipeToDelete';

async function startSwipe() {
  const openRow = jest.fn();
  await render(
    <GestureHandlerRootView>
      <SwipeToDelete onDelete={jest.fn()}>
        {(isSwiping) => <Button label="Arroz" disabled={isSwiping} onPress={openRow} />}
      </SwipeToDelete>
    </GestureHandlerRootView>,
  );
  const row = screen.getByRole('button', { name: 'Arroz' });
  // The row is disabled during a swipe, and its events would be dropped.
  const swipeable = row.parent;
  await fireEvent(swipeable, 'swipeableOpenStartDrag');
  return { row, swipeable, openRow };
}

test('the end of a swipe does not press the row', async () => {
  const { row, openRow } = await startSwipe();

  await userEvent.press(row);

  expect(openRow).not.toHaveBeenCalled();
});

test.each([
  ['a swipe that springs back', 'swipeableClose'],
  ['a new touch after a swipe that the system cancelled', 'touchStart'],
])('%s enables the row again', async (_name, eventName) => {
  const { row, swipeable } = await startSwipe();

  await fireEvent(swipeable, eventName);

  expect(row).toBeEnabled();
});

test('a swipe reveals the delete label', async () => {
  await startSwipe();

  expect(screen.getByText('Delete', { includeHiddenElements: true })).toBeOnTheScreen();
});
