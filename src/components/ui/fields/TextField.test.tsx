import { render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

test('an error replaces the hint', async () => {
  await render(<TextField label="City" hint="Optional" error="Too long" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
});

test('a hidden label still names the input for screen readers', async () => {
  await render(<TextField label="Search" hideLabel value="rice" />);

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('rice');
});
