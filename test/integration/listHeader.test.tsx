import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Share } from 'react-native';

import { renderSignedInApp, setOnline } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openList() {
  const app = await renderSignedInApp({ prepare: ({ list }) => list.addItem({ name: 'Arroz' }) });
  await screen.findByText('0 of 1 in the cart');
  return app;
}

async function chooseOption(title: string) {
  await fireEvent.press(screen.getByLabelText('List options'));
  await fireEvent.press(screen.getByText(title));
}

test('renaming changes the title', async () => {
  await openList();
  await chooseOption('Rename list');

  await fireEvent.changeText(await screen.findByLabelText('List name'), ' Churrasco ');
  await fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByRole('header', { name: 'Churrasco' })).toBeOnTheScreen();
});

test('sharing hands the list to the share sheet as text', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: null });
  await openList();

  await chooseOption('Share as text');

  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/My list.*\n.*Arroz/) });
});

test('offline, the header counts the edits that wait', async () => {
  const { device } = await openList();
  await setOnline(device, false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByText('1 to send')).toBeOnTheScreen();
});

test('an edit that the server refuses is reported by name', async () => {
  const { runtime } = await openList();

  await act(() => runtime.list.addItem({ name: 'Sal', quantity: '0' }));

  expect(await screen.findByText(/“Sal”: change not saved/)).toBeOnTheScreen();
});

test('the screen stays awake only once the cart has an item', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await openList();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByRole('checkbox'));

  expect(useKeepAwake).toHaveBeenCalled();
});
