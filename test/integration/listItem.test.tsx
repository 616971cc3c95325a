import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

const CHEESE = { name: 'Queijo', quantity: '347', unit: 'g' };

function renderList(...items) {
  return renderSignedInApp({ prepare: ({ list }) => list.addItems(items) });
}

async function runAccessibilityAction(itemName, actionName) {
  const row = await screen.findByRole('button', { name: new RegExp(`^${itemName}`) });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

const getRowNames = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

test.each([
  ['Café', 'moveUp', ['Arroz', 'Café', 'Feijão']],
  ['Feijão', 'moveUp', ['Feijão', 'Arroz', 'Café']],
  ['Arroz', 'moveUp', ['Arroz', 'Feijão', 'Café']],
  ['Arroz', 'moveDown', ['Feijão', 'Arroz', 'Café']],
  ['Feijão', 'delete', ['Arroz', 'Café']],
])('a screen reader on %s runs %s', async (itemName, actionName, expectedNames) => {
  await renderList({ name: 'Arroz' }, { name: 'Feijão' }, { name: 'Café' });

  await runAccessibilityAction(itemName, actionName);

  expect(getRowNames()).toEqual(expectedNames);
});

test('a screen reader hears the new position of a moved row', async () => {
  await renderList({ name: 'Arroz' }, { name: 'Feijão' }, { name: 'Café' });

  await runAccessibilityAction('Arroz', 'moveDown');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Position 2 of 3');
});

test('a screen reader moves a row past the items of the other section', async () => {
  await renderList({ name: 'Arroz' }, { name: 'Leite', inCart: true }, { name: 'Café' });

  await runAccessibilityAction('Arroz', 'moveDown');

  expect(getRowNames()).toEqual(['Café', 'Arroz', 'Leite']);
});

test('a priced row shows the unit that its price refers to', async () => {
  await renderList({ ...CHEESE, pricePaid: '40.00' });

  expect(await screen.findByText('/kg', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a scale label's total is kept exactly", async () => {
  const { runtime } = await renderList({ name: 'Picanha', quantity: '3.347', unit: 'kg' });
  await pressButton(/^Picanha/);

  await userEvent.press(screen.getByRole('radio', { name: 'Label total' }));
  await replaceText('Label total', '200,00');
  await pressButton('Save');

  expect(await screen.findByText('3,347 kg · R$ 200,00')).toBeOnTheScreen();
  expect(runtime.list.getItems()).toMatchObject([{ pricePaid: '59.76', inCart: true }]);
});

test("correcting the weight keeps the label's total", async () => {
  await renderList({ ...CHEESE, pricePaid: '40.00', lineTotal: '13.88' });
  await pressButton(/^Queijo/);

  await replaceText('Quantity', '374');
  await pressButton('Save');

  expect(await screen.findByText('374 g · R$ 13,88')).toBeOnTheScreen();
});

test('the editor shows the line total while the price is typed', async () => {
  await renderList(CHEESE);
  await pressButton(/^Queijo/);

  await replaceText('Price per kg', '40');

  expect(screen.getByText('Item total: R$ 13,88')).toBeOnTheScreen();
});

test('closing the editor with changes asks before discarding them', async () => {
  await renderList(CHEESE);
  await pressButton(/^Queijo/);
  await replaceText('Name', 'Queijo minas');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Queijo minas');
});

test('a row says how many are in stock', async () => {
  const { runtime } = await renderList({ name: 'Arroz' });

  await act(() => runtime.stock.addItem({ name: 'arroz', quantity: '2' }));

  expect(await screen.findByText('you have 2')).toBeOnTheScreen();
});
