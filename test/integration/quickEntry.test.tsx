import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_LIST_ITEMS } from '@/stores/listActions';

import { renderSignedInApp, setOnline } from '../support/renderApp';

async function openList(options = {}) {
  const app = await renderSignedInApp(options);
  const field = await screen.findByLabelText('New item');
  const getItems = () =>
    app.runtime.list.getItems().map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`);
  return { ...app, field, getItems };
}

test('the interpretation shows while typing', async () => {
  const { field } = await openList();

  await fireEvent.changeText(field, '1,5 kg de Tomate');

  expect(screen.getByText('1,5 kg · Tomate')).toBeOnTheScreen();
});

test('Return adds the item and empties the field', async () => {
  const { field, getItems } = await openList();

  await fireEvent.changeText(field, '2x Leite');
  await fireEvent(field, 'submitEditing');

  expect(getItems()).toEqual(['2 un Leite']);
  expect(field).toHaveDisplayValue('');
});

test.each([
  ['2 leite', '2 un Leite'],
  ['2 iogurte NESTLÉ', '2 un Iogurte NESTLÉ'],
  ['2 eSIM', '2 un eSIM'],
])('"%s" is added as "%s"', async (text, expected) => {
  const { field, getItems } = await openList();

  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing');

  expect(getItems()).toEqual([expected]);
});

test('offline, a suggestion ignores accents and keeps the typed quantity', async () => {
  const { device, field, getItems } = await openList();
  await setOnline(device, false);

  await fireEvent.changeText(field, '2 kg acucar');
  await fireEvent.press(screen.getByRole('button', { name: 'Add Açúcar' }));

  expect(getItems()).toEqual(['2 kg Açúcar']);
});

test('a pasted list adds one item per line', async () => {
  const { field, getItems } = await openList();

  await fireEvent.changeText(field, '- 2 Leite\n\n- 500g Queijo\n- Pão');

  expect(getItems()).toEqual(['2 un Leite', '500 g Queijo', '1 un Pão']);
});

test('one Undo removes the whole paste', async () => {
  const { field } = await openList();
  await fireEvent.changeText(field, 'Leite\nQueijo');

  await fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Your list is empty.')).toBeOnTheScreen();
});

test('a paste with a line that is too long stays in the field', async () => {
  const { field, getItems } = await openList();
  const text = `Leite\n${'a'.repeat(121)}`;

  await fireEvent.changeText(field, text);

  expect(screen.getByText(/over 120 characters/)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue(text);
  expect(getItems()).toEqual([]);
});

test('pasted lines that do not fit in the list stay in the field', async () => {
  const { field } = await openList();
  const lines = Array.from({ length: MAX_LIST_ITEMS }, (_, index) => `Item n${index}`);

  await fireEvent.changeText(field, [...lines, 'Leite', 'Queijo'].join('\n'));

  expect(screen.getByText(/limit of 500 items/)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('Leite\nQueijo');
});
