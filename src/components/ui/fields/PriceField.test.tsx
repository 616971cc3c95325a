import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import '@/i18n';

import { PriceField } from './PriceField';

function PriceForm() {
  const { control } = useForm({ defaultValues: { price: '' } });
  return <PriceField control={control} name="price" />;
}

async function renderField() {
  await render(<PriceForm />);
  return screen.getByLabelText('Price per unit');
}

test.each([
  ['5,49', 'R$ 5,49'],
  ['5.49', 'R$ 5,49'],
  ['5', 'R$ 5,00'],
  ['5,5', 'R$ 5,50'],
  [',99', 'R$ 0,99'],
  ['5.499', 'R$ 5,49'],
  ['1.000,00', 'R$ 1.000,00'],
  ['12.345.67', 'R$ 12.345,67'],
  ['5,499', 'R$ 5,49'],
  ['1.234,56', 'R$ 1.234,56'],
  ['9999999,99', 'R$ 99.999,99'],
])('typing %s gives %s', async (text, expected) => {
  const field = await renderField();

  await userEvent.type(field, text);

  expect(field).toHaveDisplayValue(expected);
});

test.each(['R$ 1.234,56', 'R$\u00a01.234,56', ' 1234.56 '])(
  'pasting "%s" is read',
  async (text) => {
    const field = await renderField();

    await userEvent.paste(field, text);

    expect(field).toHaveDisplayValue('R$ 1.234,56');
  },
);

test('a pasted price over the limit is refused, not truncated', async () => {
  const field = await renderField();

  await userEvent.paste(field, '123456,78');

  expect(field).toHaveDisplayValue('');
});

test('the field names the limit when it stops a digit', async () => {
  const field = await renderField();

  await userEvent.type(field, '100000', { skipBlur: true });

  expect(screen.getByText('The highest price is R$ 99.999,99.')).toBeOnTheScreen();
});
