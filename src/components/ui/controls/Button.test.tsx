import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{ disabled: true }, { loading: true }])('ignores a press with %j', async (props) => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
