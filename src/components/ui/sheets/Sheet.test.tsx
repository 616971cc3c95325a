import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/controls/Button';

import { Sheet } from './Sheet';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function requestClose({ isDirty }) {
  const onClose = jest.fn();
  const footer = <Button label="Save" onPress={jest.fn()} />;
  await render(<Sheet visible title="Edit" footer={footer} isDirty={isDirty} onClose={onClose} />);
  await pressButton('Close');
  return onClose;
}

test('a sheet without changes closes at once', async () => {
  expect(await requestClose({ isDirty: false })).toHaveBeenCalled();
});

test('a sheet with changes closes only after Discard', async () => {
  const onClose = await requestClose({ isDirty: true });
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalled();
});

test("Keep editing brings the sheet's own actions back", async () => {
  await requestClose({ isDirty: true });

  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
